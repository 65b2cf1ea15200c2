import { mdiSend } from '@mdi/js';
import { IconButton, Stack, TextField } from '@mui/material';
import { messageBodySchema } from '@quadlight/common/schemas/messages.js';

import { useTypingReporter } from './useTyping.js';
import { useStoredState } from '../../components/forms/useStoredState.js';
import { Icon } from '../../components/icons/Icon.jsx';
import { describeIssue } from '../../components/status/errorMessages.js';

export function ReplyForm({ conversationId, onSend }) {
  const [text, setText] = useStoredState(`reply:${conversationId}`, '');
  const reportTyping = useTypingReporter(conversationId);
  const { data: body, error } = messageBodySchema.safeParse(text);
  const errorMessage = error && text.trim() && describeIssue(error.issues[0]);

  function changeText(nextText) {
    setText(nextText);
    reportTyping(nextText !== '');
  }

  function submitReply(event) {
    event.preventDefault();
    if (body) {
      onSend(body);
      changeText('');
    }
  }

  function handleKeyDown(event) {
    if (event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing) {
      submitReply(event);
    }
  }

  return (
    <Stack
      component="form"
      direction="row"
      spacing={0.5}
      onSubmit={submitReply}
      sx={{ alignItems: 'start' }}>
      <TextField
        label="Reply"
        value={text}
        onChange={(event) => changeText(event.target.value)}
        onKeyDown={handleKeyDown}
        error={Boolean(errorMessage)}
        helperText={errorMessage}
        multiline
        maxRows={5}
      />
      <IconButton
        type="submit"
        size="large"
        color="primary"
        aria-label="Send"
        disabled={!body}
        sx={{ mt: 0.5 }}>
        <Icon path={mdiSend} />
      </IconButton>
    </Stack>
  );
}
