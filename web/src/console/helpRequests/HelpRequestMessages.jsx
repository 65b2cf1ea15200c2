import { Typography } from '@mui/material';

import { ChatThread } from '../chats/thread/ChatThread.jsx';
import { ColumnCard } from '../components/layout/Sheet.jsx';

function getReadOnlyReason(helpRequest) {
  if (helpRequest.isDeviceDeleted) {
    return 'The app’s data was deleted on this phone, so it gets no messages.';
  }
  return helpRequest.state === 'resolved' ? 'This request has ended.' : null;
}

export function HelpRequestMessages({ helpRequest }) {
  return (
    <ColumnCard>
      <Typography variant="h2" sx={{ px: 2, py: 1.5, borderBottom: 1, borderColor: 'divider' }}>
        Messages
      </Typography>
      <ChatThread
        key={helpRequest.conversationId}
        conversationId={helpRequest.conversationId}
        memberName={helpRequest.name || 'Member'}
        memberLanguage={helpRequest.memberLanguage}
        readOnlyReason={getReadOnlyReason(helpRequest)}
        replyHint={helpRequest.closedAt && 'This request is closed, so they cannot answer.'}
      />
    </ColumnCard>
  );
}
