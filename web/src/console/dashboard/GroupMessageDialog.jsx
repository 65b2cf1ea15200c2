import { Typography } from '@mui/material';
import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { MESSAGE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { messageSchema } from '@quadlight/common/schemas/messages.js';

import { sendRequest } from '../../ui/request.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { FormDialog } from '../components/FormDialog.jsx';
import { FormTextField } from '../components/FormTextField.jsx';
import { useToast } from '../components/Toast.jsx';
import { formatCount } from '../components/countFormat.js';
import { useContentId } from '../components/useContentId.js';
import { HELP_REQUESTS_PATH } from '../helpRequests/helpRequestText.js';

export function GroupMessageDialog({ group, onClose }) {
  const helpRequestIds = group.helpRequests.filter(isHelpRequestOpen).map(({ id }) => id);
  const getMessageId = useContentId();
  const showToast = useToast();

  const mutation = useApiMutation(async ({ body }) => {
    const { sentCount } = await sendRequest(`${HELP_REQUESTS_PATH}/messages`, {
      method: 'POST',
      body: { id: getMessageId(body), helpRequestIds, body },
    });
    showToast(`Message sent to ${formatCount(sentCount, 'phone')}.`);
  });

  return (
    <FormDialog
      title={`Message everyone: ${group.name}`}
      submitLabel={`Send to ${formatCount(helpRequestIds.length, 'phone')}`}
      schema={messageSchema}
      defaultValues={{ body: '' }}
      onSubmit={mutation.mutateAsync}
      onClose={onClose}>
      <Typography sx={{ mb: 1 }}>
        Each person gets it in their own conversation. It does not acknowledge their requests.
      </Typography>
      <FormTextField
        name="body"
        label="Message"
        maxLength={MESSAGE_MAX_LENGTH}
        multiline
        minRows={3}
        autoFocus
      />
    </FormDialog>
  );
}
