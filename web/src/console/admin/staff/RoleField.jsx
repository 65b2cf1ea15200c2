import { STAFF_ROLE_STYLES } from './staffRoles.js';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { listOptions } from '../../components/forms/selectOptions.js';

export function RoleField() {
  return (
    <FormTextField
      name="role"
      label="Role"
      options={listOptions(STAFF_ROLE_STYLES)}
      helperText="Dispatchers send alerts and answer people. Administrators also manage campuses, staff and settings."
    />
  );
}
