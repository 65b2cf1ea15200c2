import { mdiClose } from '@mdi/js';
import { Button, Stack, Typography } from '@mui/material';
import { formatCoordinates } from '@quadlight/common/geometry.js';
import { campusChangesSchema } from '@quadlight/common/schemas/directory.js';
import { useFieldArray } from 'react-hook-form';

import { DeleteCampusDialog } from './DeleteCampusDialog.jsx';
import { createCampusNameSchema } from './campusNameSchema.js';
import { mailingListsSchema } from './mailingLists.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { useSchemaForm } from '../../components/forms/useSchemaForm.js';
import { Columns } from '../../components/layout/Columns.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { CoordinatesField, coordinatesSchema } from '../components/CoordinatesField.jsx';
import { HoursSection } from '../components/HoursSection.jsx';
import { ListError } from '../components/ListError.jsx';
import { PageForm } from '../components/PageForm.jsx';

const ZOOM_OPTIONS = [
  { value: 18, label: 'A few buildings' },
  { value: 17, label: 'A small campus' },
  { value: 16, label: 'A large campus' },
  { value: 15, label: 'A very large campus' },
];

function GeocodesSection() {
  const { fields, append, remove } = useFieldArray({ name: 'geocodes' });

  function addGeocode() {
    append({ valueName: 'SAME', value: '' }, { focusName: `geocodes.${fields.length}.value` });
  }

  return (
    <Section
      title="Geocodes"
      actions={
        <AddButton variant="outlined" size="small" onClick={addGeocode}>
          Add geocode
        </AddButton>
      }>
      <Typography variant="body2" color="textSecondary">
        Weather and public agencies often name an area by a code instead of a shape. Add the codes
        that cover this campus, so that their messages reach dispatch: for example SAME 006067 for a
        county, or UGC CAZ017 for a forecast zone.
      </Typography>
      {fields.map((field, index) => (
        <Stack
          key={field.id}
          role="group"
          aria-label={`Geocode ${index + 1}`}
          direction="row"
          spacing={1}
          sx={{ alignItems: 'flex-start', maxWidth: 480 }}>
          <FormTextField name={`geocodes.${index}.valueName`} label="System" size="small" />
          <FormTextField name={`geocodes.${index}.value`} label="Code" size="small" />
          <IconAction
            icon={mdiClose}
            label="Remove"
            subject={`geocode ${index + 1}`}
            onClick={() => remove(index)}
          />
        </Stack>
      ))}
      <ListError name="geocodes" />
    </Section>
  );
}

// The API accepts any zoom, so a stored one may be outside the list.
function listZoomOptions(zoom) {
  const isListed = ZOOM_OPTIONS.some(({ value }) => value === zoom);
  return isListed ? ZOOM_OPTIONS : [...ZOOM_OPTIONS, { value: zoom, label: 'A custom area' }];
}

function getFormValues(campus) {
  return {
    name: campus.name,
    position: formatCoordinates(campus),
    zoom: campus.zoom,
    mailingLists: campus.mailingLists.join('\n'),
    geocodes: campus.geocodes,
    escortHours: campus.escortHours,
  };
}

export function CampusDetails({ campus, otherCampuses }) {
  const [dialog, openDialog] = useDialog();
  const schema = campusChangesSchema
    .pick({ zoom: true, geocodes: true, escortHours: true })
    .extend({
      name: createCampusNameSchema(otherCampuses),
      position: coordinatesSchema,
      mailingLists: mailingListsSchema,
    });
  const form = useSchemaForm(schema, getFormValues(campus));
  const saveCampus = useSaveRecord({
    path: '/staff/campuses',
    record: campus,
    refreshPaths: ['/staff/campuses'],
    successMessage: 'Campus saved',
  });

  async function submitValues({ position, ...values }) {
    // The field's text is rounded, so sending an unedited `position` would move the center.
    const isMoved = formatCoordinates(position) !== form.formState.defaultValues.position;
    return getFormValues(await saveCampus({ ...values, ...(isMoved && position) }));
  }

  return (
    <>
      <PageForm
        form={form}
        onSubmit={submitValues}
        actions={
          <Button
            color="error"
            size="small"
            onClick={() => openDialog(DeleteCampusDialog, { campus, otherCampuses })}>
            Delete campus
          </Button>
        }>
        <Columns sx={{ alignItems: 'start' }}>
          <Section title="Name and place">
            <FormTextField name="name" label="Campus name" autoComplete="off" />
            <FormTextField
              name="zoom"
              label="The map opens on"
              options={listZoomOptions(campus.zoom)}
            />
            <CoordinatesField label="Center of the campus" />
          </Section>
          <Stack spacing={2}>
            <Section title="Alerts by email">
              <FormTextField
                name="mailingLists"
                label="Mailing lists"
                multiline
                minRows={2}
                helperText="One address a line. Each gets every alert and drill for this campus."
              />
            </Section>
            <GeocodesSection />
            <HoursSection name="escortHours" title="Escort hours">
              During these hours, except on the district’s closed dates, people can ask for an
              escort in the app. With no hours, the app offers none on this campus.
            </HoursSection>
          </Stack>
        </Columns>
      </PageForm>
      {dialog}
    </>
  );
}
