import { campusSchema } from '@quadlight/common/schemas/directory.js';
import { useNavigate } from 'react-router';

import { createCampusId } from './campusId.js';
import { createCampusNameSchema } from './campusNameSchema.js';
import { sendRequest } from '../../../ui/request.js';
import { queryClient } from '../../api/queryClient.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { CoordinatesField, coordinatesSchema } from '../components/CoordinatesField.jsx';

const DEFAULT_ZOOM = 17;

export function NewCampusDialog({ campuses, onClose }) {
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
      <FormTextField
        name="policePhone"
        label="Police phone number"
        type="tel"
        helperText="“Call College Police” dials this from a mobile phone, so include the area code."
      />
      <CoordinatesField label="Center of the campus" />
    </FormDialog>
  );
}
