import { Alert, Box, Typography } from '@mui/material';
import { formatCount } from '@quadlight/common/text.js';
import { useNavigate } from 'react-router';
import * as z from 'zod';

import { sendRequest } from '../../../ui/request.js';
import { createUrl } from '../../api/queryClient.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';

function MovedItemList({ campus: { deviceCount, mailingLists, geocodes } }) {
  return (
    <div>
      <Typography>These move to the campus that you choose:</Typography>
      <Box component="ul" sx={{ my: 1, pl: 3 }}>
        <li>{formatCount(deviceCount, 'phone')}, and its tips, chats, walks and help requests</li>
        <li>
          {formatCount(mailingLists.length, 'mailing list')} and{' '}
          {formatCount(geocodes.length, 'geocode')}
        </li>
        <li>Integrations that have it as a default, and their drafts</li>
      </Box>
    </div>
  );
}

export function DeleteCampusDialog({ campus, otherCampuses, onClose }) {
  const navigate = useNavigate();
  const isOnlyCampus = otherCampuses.length === 0;
  const schema = z.object({
    moveTo: z.string().refine((campusId) => isOnlyCampus || campusId, 'Choose a campus.'),
  });
  const deleteMutation = useApiMutation(
    (parameters) =>
      sendRequest(createUrl(['/staff/campuses', campus.id, parameters]), { method: 'DELETE' }),
    { refreshPaths: ['/staff/campuses'], successMessage: 'Campus deleted' }
  );

  async function deleteCampus(parameters) {
    await deleteMutation.mutateAsync(parameters);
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
        Its map and contacts are deleted for good. Its past alerts keep its name.
      </Typography>
      {!isOnlyCampus && <MovedItemList campus={campus} />}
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
