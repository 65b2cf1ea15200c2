import { FormHelperText } from '@mui/material';
import { integrationSchema } from '@quadlight/common/schemas/directory.js';
import { useController } from 'react-hook-form';

import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { CampusCheckboxes } from '../../components/forms/CampusCheckboxes.jsx';
import { ChoiceGroup } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';

function DefaultCampusesField() {
  const { value, onChange } = useController({ name: 'defaultCampusIds' }).field;

  return (
    <ChoiceGroup label="Default campuses">
      <CampusCheckboxes selectedIds={value} onChange={onChange} />
      <FormHelperText sx={{ width: '100%' }}>
        For messages that name no area, such as a fire panel’s.
      </FormHelperText>
    </ChoiceGroup>
  );
}

export function NewIntegrationDialog({ onCreated, onClose }) {
  const creation = useApiMutation(
    (body) => sendRequest('/staff/integrations', { method: 'POST', body }).then(onCreated),
    { refreshPaths: ['/staff/integrations'] }
  );
  return (
    <FormDialog
      title="New key"
      schema={integrationSchema}
      defaultValues={{ name: '', defaultCampusIds: [] }}
      submitLabel="Create key"
      onSubmit={creation.mutateAsync}
      onClose={onClose}>
      <FormTextField
        name="name"
        label="Name of the system"
        helperText="Dispatchers see this on each of its messages."
        autoComplete="off"
        autoFocus
      />
      <DefaultCampusesField />
    </FormDialog>
  );
}
