import { Typography } from '@mui/material';
import { messageSchema } from '@quadlight/common/schemas/messages.js';
import { formatCount } from '@quadlight/common/text.js';
import { useState } from 'react';

import { sendRequest } from '../../ui/request.js';
import { createId } from '../api/createId.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { GroupMessageField } from '../chats/GroupMessageField.jsx';
import { FormDialog } from '../components/dialogs/FormDialog.jsx';
import { useToast } from '../components/status/Toast.jsx';
import { groupByBuilding } from '../helpRequests/helpRequestOrder.js';
import { canReceiveGroupMessage } from '../helpRequests/helpRequestRules.js';
import { HELP_REQUESTS_PATH } from '../helpRequests/helpRequestText.js';

/**
 * Returns `sendGroupMessage(helpRequestIds, message)`, which resolves to the number of recipients.
 * A retry repeats each earlier batch under its own id, without those who have left the group, and
 * sends a new batch to whoever joined since.
 */
function useGroupMessage() {
  const [batchesByBody] = useState(() => new Map());

  return async (helpRequestIds, { body, translations }) => {
    const batches = batchesByBody.get(body) ?? [];
    const batchedIds = new Set(batches.flatMap((batch) => batch.helpRequestIds));
    const newIds = helpRequestIds.filter((id) => !batchedIds.has(id));
    if (newIds.length > 0) {
      batches.push({ id: createId(), helpRequestIds: newIds, body, translations });
    }
    batchesByBody.set(body, batches);
    const currentIds = new Set(helpRequestIds);
    const currentBatches = batches
      .map((batch) => ({
        ...batch,
        helpRequestIds: batch.helpRequestIds.filter((id) => currentIds.has(id)),
      }))
      .filter((batch) => batch.helpRequestIds.length > 0);
    const results = await Promise.all(
      currentBatches.map((batch) =>
        sendRequest(`${HELP_REQUESTS_PATH}/messages`, { method: 'POST', body: batch })
      )
    );
    return results.reduce((sum, { sentCount }) => sum + sentCount, 0);
  };
}

function listRecipientIds(helpRequests, groupId) {
  const group = groupByBuilding(helpRequests.filter(canReceiveGroupMessage)).find(
    ({ id }) => id === groupId
  );
  return group?.helpRequests.map(({ id }) => id) ?? [];
}

/** The recipients follow the live `helpRequests`, since people move while the message is typed. */
export function GroupMessageDialog({ group, helpRequests, onClose }) {
  const helpRequestIds = listRecipientIds(helpRequests, group.id);
  const sendGroupMessage = useGroupMessage();
  const [preset, setPreset] = useState(null);
  const showToast = useToast();
  const mutation = useApiMutation(async ({ body }) => {
    const message = body === preset?.body ? preset : { body };
    const sentCount = await sendGroupMessage(helpRequestIds, message);
    showToast(`Message sent to ${formatCount(sentCount, 'phone')}.`);
  });

  return (
    <FormDialog
      title={`Message everyone: ${group.name}`}
      submitLabel={`Send to ${formatCount(helpRequestIds.length, 'phone')}`}
      isSubmitDisabled={helpRequestIds.length === 0}
      schema={messageSchema}
      defaultValues={{ body: '' }}
      onSubmit={mutation.mutateAsync}
      onClose={onClose}>
      <Typography sx={{ mb: 1 }}>
        {helpRequestIds.length > 0
          ? 'Each person gets it in their own conversation. It does not acknowledge their requests.'
          : 'Nobody here has an open request any more.'}
      </Typography>
      <GroupMessageField preset={preset} onPresetSelect={setPreset} />
    </FormDialog>
  );
}
