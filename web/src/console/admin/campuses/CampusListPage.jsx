import { mdiChevronRight, mdiSchool } from '@mdi/js';
import { campusSchema } from '@quadlight/common/schemas/directory.js';
import { formatCount } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';
import { useNavigate } from 'react-router';

import { createCampusId } from './campusId.js';
import { createCampusNameSchema } from './campusNameSchema.js';
import { sendRequest } from '../../../ui/request.js';
import { queryClient } from '../../api/queryClient.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { Icon } from '../../components/icons/Icon.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { CoordinatesField, coordinatesSchema } from '../components/CoordinatesField.jsx';
import { PhoneField } from '../components/PhoneField.jsx';

const DEFAULT_ZOOM = 17;

function NewCampusDialog({ campuses, onClose }) {
  const navigate = useNavigate();
  const schema = campusSchema
    .pick({ policePhone: true })
    .extend({ name: createCampusNameSchema(campuses), position: coordinatesSchema });

  async function createCampus({ name, policePhone, position }) {
    const existingIds = campuses.map((campus) => campus.id);
    const id = createCampusId(name, existingIds);
    const body = { id, name, policePhone, ...position, zoom: DEFAULT_ZOOM };
    await sendRequest('/staff/campuses', { method: 'POST', body });
    await queryClient.refetchQueries({ queryKey: ['/staff/campuses'] });
    navigate(`/campuses/${id}/import`);
  }

  return (
    <FormDialog
      title="Add a campus"
      schema={schema}
      defaultValues={{ name: '', policePhone: '', position: '' }}
      submitLabel="Add campus"
      onSubmit={createCampus}
      onClose={onClose}>
      <FormTextField name="name" label="Campus name" autoComplete="off" autoFocus />
      <PhoneField
        name="policePhone"
        label="Police phone number"
        helperText="“Call College Police” dials this from a mobile phone, so include the area code."
      />
      <CoordinatesField label="Center of the campus" />
    </FormDialog>
  );
}

export function CampusListPage() {
  const campusesQuery = useQuery({ queryKey: ['/staff/campuses'] });
  const [dialog, openDialog] = useDialog();

  const addButton = (
    <AddButton
      disabled={!campusesQuery.data}
      onClick={() => openDialog(NewCampusDialog, { campuses: campusesQuery.data })}>
      Add campus
    </AddButton>
  );
  const emptyState = (
    <EmptyState
      icon={mdiSchool}
      title="No campuses yet"
      description="Add one with its name, police number and coordinates. People can then choose it in the app."
    />
  );

  return (
    <Page title="Campuses" actions={addButton}>
      <QueryResult query={campusesQuery} empty={emptyState}>
        {(campuses) => (
          <RowList label="Campuses">
            {campuses.map(({ id, name, deviceCount, mailingLists }) => (
              <ListRow
                key={id}
                to={`/campuses/${id}`}
                icon={mdiSchool}
                title={name}
                subtitle={`${formatCount(deviceCount, 'phone')} · ${formatCount(mailingLists.length, 'mailing list')}`}
                trailing={<Icon path={mdiChevronRight} />}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
      {dialog}
    </Page>
  );
}
