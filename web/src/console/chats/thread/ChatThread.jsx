import { Box, Stack, Typography } from '@mui/material';
import { useRef } from 'react';

import { MessageBubble, OutgoingBubble } from './MessageBubble.jsx';
import { ReplyForm } from './ReplyForm.jsx';
import { useMessages } from './useMessages.js';
import { useReadReceipt } from './useReadReceipt.js';
import { useIsMemberTyping } from './useTyping.js';
import { QueryResult } from '../../components/status/QueryResult.jsx';

// A reversed column stays scrolled to its newest message until the user scrolls up.
const LOG_STYLE = {
  display: 'flex',
  flexDirection: 'column-reverse',
  flex: { xs: '0 0 45dvh', lg: '1 1 0' },
  p: 2,
  overflowY: 'auto',
  '&:focus-visible': { outlineOffset: -3 },
};

function Notice({ children }) {
  return (
    <Typography variant="body2" color="textSecondary">
      {children}
    </Typography>
  );
}

/** The messages of a chat or a help request. Give it a new `key` for another `conversationId`. */
export function ChatThread({ conversationId, memberName, readOnlyReason }) {
  const { query, outgoingMessages, sendMessage, retryMessage, discardMessage } =
    useMessages(conversationId);
  const isMemberTyping = useIsMemberTyping(conversationId);
  const logRef = useRef(null);
  useReadReceipt(logRef, query.data);

  function sendReply(body) {
    sendMessage(body);
    logRef.current.scrollTo({ top: 0 });
  }

  return (
    <>
      <Box ref={logRef} role="log" aria-label="Messages" tabIndex={0} sx={LOG_STYLE}>
        <Stack spacing={1.5}>
          <QueryResult
            query={query}
            empty={outgoingMessages.length === 0 && <Notice>No messages yet.</Notice>}>
            {(messages) =>
              messages.map((message) => (
                <MessageBubble key={message.id} message={message} memberName={memberName} />
              ))
            }
          </QueryResult>
          {!query.isPending &&
            outgoingMessages.map((message) => (
              <OutgoingBubble
                key={message.id}
                message={message}
                onRetry={retryMessage}
                onDiscard={discardMessage}
              />
            ))}
          {isMemberTyping && <Notice>{memberName} is typing…</Notice>}
        </Stack>
      </Box>
      <Box sx={{ p: 1.5, borderTop: 1, borderColor: 'divider' }}>
        {readOnlyReason ? (
          <Notice>{readOnlyReason}</Notice>
        ) : (
          <ReplyForm conversationId={conversationId} onSend={sendReply} />
        )}
      </Box>
    </>
  );
}
