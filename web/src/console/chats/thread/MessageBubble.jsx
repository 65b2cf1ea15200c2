import { Box, Button, Stack, Typography } from '@mui/material';
import { memo } from 'react';

import { UserText } from '../../components/text/UserText.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

const BUBBLE_COLORS = {
  user: { bgcolor: 'primary.container' },
  staff: { bgcolor: 'primary.main', color: 'primary.contrastText' },
  failed: { bgcolor: 'error.container' },
};

function Bubble({ variant, body, caption, children }) {
  const alignment = variant === 'user' ? 'start' : 'end';
  return (
    <Stack
      component="article"
      spacing={0.25}
      sx={{ maxWidth: '85%', alignSelf: alignment, alignItems: alignment }}>
      <Box sx={{ px: 1.75, py: 1, borderRadius: 4, ...BUBBLE_COLORS[variant] }}>
        <UserText>{body}</UserText>
      </Box>
      <Typography variant="caption" color={variant === 'failed' ? 'error' : 'textSecondary'}>
        {caption}
        {children}
      </Typography>
    </Stack>
  );
}

export const MessageBubble = memo(function MessageBubble({ message, memberName }) {
  const { sender, staffName, body, sentAt, readAt } = message;
  const time = useTimeFormat().formatRecentTime(sentAt);
  const phrases =
    sender === 'staff' ? [staffName, time, readAt ? 'Read' : 'Sent'] : [memberName, time];
  return <Bubble variant={sender} body={body} caption={phrases.join(' · ')} />;
});

export function OutgoingBubble({ message, onRetry, onDiscard }) {
  const { body, status } = message;
  if (status !== 'error') {
    return (
      <Bubble variant="staff" body={body} caption={status === 'success' ? 'Sent' : 'Sending…'} />
    );
  }
  return (
    <Bubble variant="failed" body={body} caption="Not sent ">
      <Button size="small" onClick={() => onDiscard(message)}>
        Discard
      </Button>
      <Button size="small" onClick={() => onRetry(message)}>
        Retry
      </Button>
    </Bubble>
  );
}
