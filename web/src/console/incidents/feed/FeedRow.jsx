import { Box, Button, Link, Stack, Typography } from '@mui/material';
import { SECOND_MS } from '@quadlight/common/time.js';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Link as RouterLink } from 'react-router';

import { ChatThread } from '../../chats/thread/ChatThread.jsx';
import { getReplyInputId } from '../../chats/thread/ReplyShortcut.jsx';
import { useIsOnScreen } from '../../chats/thread/useIsOnScreen.js';
import { StatusChip } from '../../components/status/StatusChip.jsx';
import { UserText } from '../../components/text/UserText.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { usePanelPath } from '../incidentLocation.js';

// A row that only passes through the view in a surge has not been read.
const READ_DELAY_MS = 3 * SECOND_MS;
const MIN_VISIBLE_RATIO = 0.9;

// An entry without a `label` here has its `title` on the chip.
const CHIPS_BY_TYPE = {
  helpRequest: { label: 'Help request', tone: 'error' },
  helpMessage: { label: 'Help request', tone: 'error' },
  responder: { label: 'Officer', tone: 'success' },
  chatMessage: { tone: 'info' },
  tip: { label: 'Tip', tone: 'warning' },
  alert: { tone: 'info' },
  rollCall: { tone: 'info' },
};
const HURT_CHIP = { label: 'Hurt', tone: 'error', isFilled: true };

const ROW_STYLE = {
  pl: 1.25,
  pr: 1.75,
  py: 0.75,
  borderLeft: 4,
  borderBottom: 1,
  borderBottomColor: 'divider',
};
const ACTION_STYLE = { flexShrink: 0, minWidth: 56, minHeight: 28, mr: -1, px: 1, py: 0 };
const THREAD_STYLE = {
  height: { lg: 250 },
  borderBottom: 1,
  borderColor: 'divider',
  bgcolor: 'background.default',
};

function getChip({ type, title, isHurt, isTimeCoarse }) {
  if (isHurt && (type === 'helpRequest' || type === 'helpMessage')) {
    return HURT_CHIP;
  }
  return { label: title, ...CHIPS_BY_TYPE[type], ...(isTimeCoarse && { label: 'Anonymous tip' }) };
}

function getText({ eventType, title, body }) {
  return eventType ? [title, body].filter(Boolean).join(': ') : body;
}

function ReadTimer({ elementRef, onRead }) {
  const isOnScreen = useIsOnScreen(elementRef, MIN_VISIBLE_RATIO);
  const reportRead = useEffectEvent(onRead);
  useEffect(() => {
    const timer = isOnScreen && setTimeout(() => reportRead(), READ_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOnScreen]);
  return null;
}

function InlineThread({ entry: { conversationId, memberLanguage, canReply } }) {
  const threadRef = useRef(null);
  useEffect(() => {
    document.getElementById(getReplyInputId(conversationId))?.focus({ preventScroll: true });
    threadRef.current.scrollIntoView({ block: 'nearest' });
  }, [conversationId]);

  return (
    <Stack ref={threadRef} sx={THREAD_STYLE}>
      <ChatThread
        conversationId={conversationId}
        memberName="Member"
        memberLanguage={memberLanguage}
        readOnlyReason={canReply ? null : 'This request has ended.'}
      />
    </Stack>
  );
}

function Source({ entry, onOpen }) {
  const { id, type, helpRequestId, staffName, place, room } = entry;
  const getPanelPath = usePanelPath();
  const selection = type === 'tip' ? { tip: id } : helpRequestId && { request: helpRequestId };
  const text = [place, room, staffName].filter(Boolean).join(' · ');
  return (
    <Typography variant="body2" color="textSecondary" noWrap title={text} sx={{ flex: 1 }}>
      {selection ? (
        <Link component={RouterLink} to={getPanelPath(selection)} color="inherit" onClick={onOpen}>
          {text}
        </Link>
      ) : (
        text
      )}
    </Typography>
  );
}

export const FeedRow = memo(function FeedRow({ entry, isUnread, isReplying, onReply, onRead }) {
  const { id, type, createdAt, isTimeCoarse, conversationId, canReply } = entry;
  const { formatTime, formatExactTime } = useTimeFormat();
  const rowRef = useRef(null);
  // A change of weight would wrap the text differently, and move the rows below.
  const [isBold] = useState(isUnread);

  return (
    <>
      <Box
        ref={rowRef}
        component="article"
        aria-label={isUnread ? 'Unread' : undefined}
        sx={{ ...ROW_STYLE, borderLeftColor: isUnread ? 'info.main' : 'transparent' }}>
        <Stack direction="row" spacing={1} sx={{ alignItems: 'center' }}>
          <StatusChip {...getChip(entry)} />
          <Source entry={entry} onOpen={() => isUnread && type === 'tip' && onRead(entry)} />
          <Typography
            component="time"
            dateTime={createdAt}
            variant="body2"
            color="textSecondary"
            sx={{ flexShrink: 0 }}>
            {isTimeCoarse ? `after ${formatTime(createdAt)}` : formatExactTime(createdAt)}
          </Typography>
        </Stack>
        <Stack direction="row" spacing={1} sx={{ alignItems: 'start' }}>
          <Box
            sx={{ flex: 1, minWidth: 0, pt: 0.25, '&& > *': { fontWeight: isBold ? 700 : 400 } }}>
            <UserText maxLineCount={type === 'alert' ? 2 : 0}>{getText(entry)}</UserText>
          </Box>
          {conversationId && (
            <Button
              size="small"
              color="info"
              aria-expanded={isReplying}
              disabled={!canReply && !isReplying}
              onClick={() => onReply(isReplying ? null : id)}
              sx={ACTION_STYLE}>
              {isReplying ? 'Close' : 'Reply'}
            </Button>
          )}
          {isTimeCoarse && (
            <Button
              size="small"
              color="info"
              onClick={() => onRead(entry)}
              sx={[ACTION_STYLE, !isUnread && { visibility: 'hidden' }]}>
              Mark read
            </Button>
          )}
        </Stack>
      </Box>
      {isUnread && !isTimeCoarse && <ReadTimer elementRef={rowRef} onRead={() => onRead(entry)} />}
      {isReplying && <InlineThread entry={entry} />}
    </>
  );
});
