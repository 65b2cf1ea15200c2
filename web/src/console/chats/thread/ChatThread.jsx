import { mdiSend } from '@mdi/js';
import { Box, Button, IconButton, Stack, TextField, Typography } from '@mui/material';
import { messageBodySchema } from '@quadlight/common/schemas/messages.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { memo, useRef } from 'react';

import { PresetMenu } from './PresetMenu.jsx';
import { ReadReceipt } from './ReadReceipt.jsx';
import { getReplyDraftName, hasReplyFailed, useReplyOutbox } from './ReplyOutbox.jsx';
import { getReplyInputId } from './ReplyShortcut.jsx';
import { useMessages } from './useMessages.js';
import { useIsMemberTyping, useTypingReporter } from './useTyping.js';
import { useStoredState } from '../../components/forms/useStoredState.js';
import { Icon } from '../../components/icons/Icon.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { describeIssue } from '../../components/status/errorMessages.js';
import { UserText } from '../../components/text/UserText.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

const BUBBLE_COLORS = {
  user: { bgcolor: 'primary.container' },
  staff: { bgcolor: 'primary.main', color: 'primary.contrastText' },
  failed: { bgcolor: 'error.container' },
};

// A reversed column stays scrolled to its newest message until the user scrolls up.
const LOG_STYLE = {
  display: 'flex',
  flexDirection: 'column-reverse',
  flex: { xs: 'none', lg: '1 1 0' },
  maxHeight: { xs: '45dvh', lg: 'none' },
  p: 2,
  overflowY: 'auto',
  '&:focus-visible': { outlineOffset: -3 },
};

const PRESET_ROW_STYLE = {
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  mt: -1,
  mb: 1,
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

const MessageBubble = memo(function MessageBubble({ message, memberName, children }) {
  const { sender, staffName, body, sentAt, readAt } = message;
  const time = useTimeFormat().formatRecentTime(sentAt);
  const phrases =
    sender === 'staff' ? [staffName, time, readAt ? 'Read' : 'Sent'] : [memberName, time];
  return (
    <Bubble variant={sender} body={body} caption={phrases.join(' · ')}>
      {children}
    </Bubble>
  );
});

function OutgoingBubble({ reply }) {
  const { removeReply, retryReply } = useReplyOutbox();
  const { id, body, isStopped } = reply;
  if (!hasReplyFailed(reply)) {
    return <Bubble variant="staff" body={body} caption="Sending…" />;
  }
  return (
    <Bubble
      variant="failed"
      body={body}
      caption={isStopped ? 'Not sent ' : 'Not sent yet. Retrying… '}>
      <Button size="small" onClick={() => removeReply(id)}>
        Discard
      </Button>
      {isStopped && (
        <Button size="small" onClick={() => retryReply(id)}>
          Retry
        </Button>
      )}
    </Bubble>
  );
}

function ReplyForm({ conversationId, language, hint, onSend }) {
  const [text, setText] = useStoredState(getReplyDraftName(conversationId), '');
  const reportTyping = useTypingReporter(conversationId);
  const { data: body, error } = messageBodySchema.safeParse(text);
  const errorMessage = error && text.trim() && describeIssue(error.issues[0]);

  function changeText(nextText) {
    setText(nextText);
    reportTyping(nextText !== '');
  }

  function insertPreset(preset) {
    const presetText = applyTranslation(preset, language).body;
    if (!text.includes(presetText)) {
      changeText(`${text.trimEnd()} ${presetText}`.trimStart());
    }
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
    <>
      <Stack direction="row" sx={PRESET_ROW_STYLE}>
        <PresetMenu language={language} onSelect={insertPreset} />
        {language === 'es' && <Notice>Their app is in Spanish</Notice>}
      </Stack>
      <Stack
        component="form"
        direction="row"
        spacing={0.5}
        onSubmit={submitReply}
        sx={{ alignItems: 'start' }}>
        <TextField
          id={getReplyInputId(conversationId)}
          label="Reply"
          value={text}
          onChange={(event) => changeText(event.target.value)}
          onKeyDown={handleKeyDown}
          error={Boolean(errorMessage)}
          helperText={errorMessage || hint}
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
    </>
  );
}

function Notice({ children }) {
  return (
    <Typography variant="body2" color="textSecondary">
      {children}
    </Typography>
  );
}

/** The messages of a chat or a help request. Give it a new `key` for another `conversationId`. */
export function ChatThread({
  conversationId,
  memberName,
  memberLanguage,
  readOnlyReason,
  replyHint,
}) {
  const { query, outgoingMessages, sendMessage } = useMessages(conversationId);
  const isMemberTyping = useIsMemberTyping(conversationId);
  const logRef = useRef(null);
  const firstUnreadMessage = query.data?.find(({ sender, readAt }) => sender === 'user' && !readAt);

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
                <MessageBubble key={message.id} message={message} memberName={memberName}>
                  {message === firstUnreadMessage && (
                    <ReadReceipt
                      messageId={message.id}
                      messageCount={messages.length}
                      logRef={logRef}
                    />
                  )}
                </MessageBubble>
              ))
            }
          </QueryResult>
          {!query.isPending &&
            outgoingMessages.map((reply) => <OutgoingBubble key={reply.id} reply={reply} />)}
          {isMemberTyping && <Notice>{memberName} is typing…</Notice>}
        </Stack>
      </Box>
      <Box sx={{ p: 1.5, borderTop: 1, borderColor: 'divider' }}>
        {readOnlyReason ? (
          <Notice>{readOnlyReason}</Notice>
        ) : (
          <ReplyForm
            conversationId={conversationId}
            language={memberLanguage}
            hint={replyHint}
            onSend={sendReply}
          />
        )}
      </Box>
    </>
  );
}
