import { Alert, Typography } from '@mui/material';
import { useNavigate } from 'react-router';
import * as z from 'zod';

import { sendRequest } from '../../../ui/request.js';
import { createUrl } from '../../api/queryClient.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { formatCount } from '../../components/text/countFormat.js';

export function DeleteCampusDialog({ campus, otherCampuses, onClose }) {
  const navigate = useNavigate();
  const isOnlyCampus = otherCampuses.length === 0;
  const schema = z.object({
    moveTo: z.string().refine((campusId) => isOnlyCampus || campusId, 'Choose a campus.'),
  });
  const deletion = useApiMutation(
    (parameters) =>
      sendRequest(createUrl(['/staff/campuses', campus.id, parameters]), { method: 'DELETE' }),
    { refreshPaths: ['/staff/campuses'], successMessage: 'Campus deleted' }
  );

  async function deleteCampus(parameters) {
    await deletion.mutateAsync(parameters);
    navigate('/campuses', { replace: true });
  }

  return (
    <FormDialog
      title={`Delete ${campus.name}?`}
      schema={schema}
      defaultValues={{ moveTo: '' }}
      submitLabel="Delete campus"
      submitColor="error"
      onSubmit={deleteCampus}
      onClose={onClose}>
      <Typography>
        Its map and contacts are deleted for good. It is the campus of{' '}
        <strong>{formatCount(campus.deviceCount, 'phone')}</strong>.
      </Typography>
      {isOnlyCampus ? (
        <Alert severity="warning">
          This is the only campus. If phones or records belong to it, add another campus first to
          take them over.
        </Alert>
      ) : (
        <FormTextField
          name="moveTo"
          label="Move its phones and records to"
          helperText="Those phones will get that campus’s alerts and call its police."
          options={otherCampuses.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </FormDialog>
  );
}
