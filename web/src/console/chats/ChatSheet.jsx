import { Button, Typography } from '@mui/material';

import { ROLE_LABELS, useChatTitle } from './ChatRow.jsx';
import { ChatThread } from './thread/ChatThread.jsx';
import { CONVERSATIONS_PATH } from './thread/useMessages.js';
import { sendRequest } from '../../ui/request.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { SheetActions } from '../components/layout/Sheet.jsx';

export function ChatSheet({ conversation }) {
  const { id, memberRole } = conversation;
  const isOpen = conversation.status === 'open';
  const statusMutation = useApiMutation(
    (status) => sendRequest(`${CONVERSATIONS_PATH}/${id}`, { method: 'PATCH', body: { status } }),
    { refreshPaths: [CONVERSATIONS_PATH], hasErrorToast: true }
  );

  return (
    <>
      <SheetActions>
        <Typography variant="subtitle1" sx={{ flexGrow: 1 }}>
          {useChatTitle(conversation)}
        </Typography>
        <Button
          variant="outlined"
          loading={statusMutation.isPending}
          onClick={() => statusMutation.mutate(isOpen ? 'closed' : 'open')}>
          {isOpen ? 'Close chat' : 'Reopen chat'}
        </Button>
      </SheetActions>
      <ChatThread
        conversationId={id}
        memberName={ROLE_LABELS[memberRole]}
        readOnlyReason={isOpen ? null : 'This chat is closed. Reopen it to reply.'}
      />
    </>
  );
}
