import { Button, Stack } from '@mui/material';
import { formatCoordinates } from '@quadlight/common/geometry.js';
import { campusChangesSchema } from '@quadlight/common/schemas/directory.js';

import { DeleteCampusDialog } from './DeleteCampusDialog.jsx';
import { GeocodesSection } from './GeocodesSection.jsx';
import { createCampusNameSchema } from './campusNameSchema.js';
import { mailingListsSchema } from './mailingLists.js';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { useSchemaForm } from '../../components/forms/useSchemaForm.js';
import { Columns } from '../../components/layout/Columns.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { CoordinatesField, coordinatesSchema } from '../components/CoordinatesField.jsx';
import { PageForm } from '../components/PageForm.jsx';

const ZOOM_OPTIONS = [
  { value: 18, label: 'A few buildings' },
  { value: 17, label: 'A small campus' },
  { value: 16, label: 'A large campus' },
  { value: 15, label: 'A very large campus' },
];

// The API accepts any zoom, so a stored one may be outside the list.
function listZoomOptions(zoom) {
  const isListed = ZOOM_OPTIONS.some(({ value }) => value === zoom);
  return isListed ? ZOOM_OPTIONS : [...ZOOM_OPTIONS, { value: zoom, label: 'A custom area' }];
}

export function CampusDetails({ campus, otherCampuses }) {
  const [dialog, openDialog] = useDialog();
  const schema = campusChangesSchema.pick({ zoom: true, geocodes: true }).extend({
    name: createCampusNameSchema(otherCampuses),
    position: coordinatesSchema,
    mailingLists: mailingListsSchema,
  });
  const form = useSchemaForm(schema, {
    name: campus.name,
    position: formatCoordinates(campus),
    zoom: campus.zoom,
    mailingLists: campus.mailingLists.join('\n'),
    geocodes: campus.geocodes,
  });
  const saveCampus = useSaveRecord({
    path: '/staff/campuses',
    recordId: campus.id,
    refreshPaths: ['/staff/campuses'],
    successMessage: 'Campus saved',
  });

  return (
    <>
      <PageForm
        form={form}
        onSubmit={({ position, ...values }) => saveCampus({ ...values, ...position })}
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
          </Stack>
        </Columns>
      </PageForm>
      {dialog}
    </>
  );
}
