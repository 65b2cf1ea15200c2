import { Typography } from '@mui/material';
import { MESSAGE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { messageSchema } from '@quadlight/common/schemas/messages.js';
import { formatCount } from '@quadlight/common/text.js';
import { useState } from 'react';

import { sendRequest } from '../../ui/request.js';
import { createId } from '../api/createId.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { FormDialog } from '../components/dialogs/FormDialog.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';
import { useToast } from '../components/status/Toast.jsx';
import { canReceiveMessages } from '../helpRequests/helpRequestRules.js';
import { HELP_REQUESTS_PATH } from '../helpRequests/helpRequestText.js';

/**
 * Returns `sendGroupMessage(helpRequestIds, body)`, which resolves to the number of recipients. A
 * retry repeats each earlier batch under its own id, and sends a new batch to whoever joined since.
 */
function useGroupMessage() {
  const [batchesByBody] = useState(() => new Map());

  return async (helpRequestIds, body) => {
    const batches = batchesByBody.get(body) ?? [];
    const batchedIds = new Set(batches.flatMap((batch) => batch.helpRequestIds));
    const newIds = helpRequestIds.filter((id) => !batchedIds.has(id));
    if (newIds.length > 0) {
      batches.push({ id: createId(), helpRequestIds: newIds, body });
    }
    batchesByBody.set(body, batches);
    const results = await Promise.all(
      batches.map((batch) =>
        sendRequest(`${HELP_REQUESTS_PATH}/messages`, { method: 'POST', body: batch })
      )
    );
    return results.reduce((sum, { sentCount }) => sum + sentCount, 0);
  };
}

export function GroupMessageDialog({ group, onClose }) {
  const helpRequestIds = group.helpRequests.filter(canReceiveMessages).map(({ id }) => id);
  const sendGroupMessage = useGroupMessage();
  const showToast = useToast();
  const mutation = useApiMutation(async ({ body }) => {
    const sentCount = await sendGroupMessage(helpRequestIds, body);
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
