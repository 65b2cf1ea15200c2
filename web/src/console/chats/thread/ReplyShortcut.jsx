import { Button } from '@mui/material';

export function getReplyInputId(conversationId) {
  return `reply-${conversationId}`;
}

/** Focuses the reply field of a ChatThread, which a narrow screen shows far below the record. */
export function ReplyShortcut({ conversationId }) {
  return (
    <Button
      variant="outlined"
      onClick={() => document.getElementById(getReplyInputId(conversationId))?.focus()}
      sx={{ display: { lg: 'none' } }}>
      Reply
    </Button>
  );
}
