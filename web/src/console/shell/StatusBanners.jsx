import { Alert, Button } from '@mui/material';
import { formatCount } from '@quadlight/common/text.js';
import { createPath, useLocation, useNavigate, useSearchParams } from 'react-router';

import { playTestTone, useSoundState } from '../../ui/sound.js';
import { hasReplyFailed, useReplyOutbox } from '../chats/thread/ReplyOutbox.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';
import { useSocket } from '../live/SocketProvider.jsx';
import { useQueue } from '../live/useQueue.js';
import { useServerStatus } from '../live/useServerStatus.js';

function Banner({ severity = 'warning', title, actionLabel, onAction, onDiscard, children }) {
  const action = actionLabel && (
    <>
      {onDiscard && (
        <Button size="small" color="inherit" onClick={onDiscard}>
          Discard
        </Button>
      )}
      <Button size="small" variant="outlined" color="inherit" onClick={onAction}>
        {actionLabel}
      </Button>
    </>
  );
  return (
    <Alert severity={severity} action={action} sx={{ borderRadius: 0, px: { sm: 3 } }}>
      <strong>{title}</strong> {children}
    </Alert>
  );
}

/** An acknowledged request sounds no alarm, so this shows its unread messages on every page. */
export function MessageBanner() {
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const unreadRequests = useQueue()
    .helpRequests.filter(
      ({ id, unreadCount }) => unreadCount > 0 && id !== searchParams.get('request')
    )
    .sort(compareHelpRequests);

  if (unreadRequests.length === 0) {
    return null;
  }
  return (
    <Banner
      title={`Unread messages in ${formatCount(unreadRequests.length, 'help request')}`}
      actionLabel="Read"
      onAction={() => navigate(`/?request=${unreadRequests[0].id}`)}
    />
  );
}

/** Shows the oldest failed reply of the conversations that are not on screen. */
export function FailedReplyBanner() {
  const navigate = useNavigate();
  const path = createPath(useLocation());
  const { replies, removeReply } = useReplyOutbox();
  const failedReplies = replies.filter((reply) => hasReplyFailed(reply) && reply.path !== path);
  const [reply] = failedReplies;

  if (!reply) {
    return null;
  }
  const subject = failedReplies.length > 1 ? `${failedReplies.length} replies were` : 'A reply was';
  return (
    <Banner
      severity="error"
      title={`${subject} not sent.`}
      actionLabel="Show reply"
      onAction={() => navigate(reply.path)}
      // A deleted conversation has no thread in which to discard its reply.
      onDiscard={reply.isStopped && (() => removeReply(reply.id))}>
      {!reply.isStopped && 'The console keeps trying.'}
      <UserText variant="body2" maxLineCount={1}>
        {reply.body}
      </UserText>
    </Banner>
  );
}

export function StatusBanners() {
  const { connectionState, checkConnection } = useSocket();
  const soundState = useSoundState();
  const { data: status, isError, refetch } = useServerStatus();

  return (
    <>
      {connectionState === 'disconnected' && (
        <Banner
          severity="error"
          title="The connection to the server is down."
          actionLabel="Reconnect"
          onAction={checkConnection}>
          You may be missing help requests. The console keeps trying.
        </Banner>
      )}
      {connectionState === 'connected' && isError && (
        <Banner
          severity="error"
          title="The server is not answering."
          actionLabel="Try again"
          onAction={() => refetch()}>
          What you see may be out of date.
        </Banner>
      )}
      {soundState === 'blocked' && (
        <Banner title="Sound is blocked." actionLabel="Turn on sound" onAction={playTestTone}>
          Your browser plays no alarm until you click on this page.
        </Banner>
      )}
      {status?.isPushFailing && (
        <Banner title="Push notifications are failing.">
          Alerts may reach only open apps and mailing lists. Tell your administrator.
        </Banner>
      )}
      {status?.failingFeedNames.length > 0 && (
        <Banner title={`Warnings from ${status.failingFeedNames.join(', ')} may not be arriving.`}>
          The feed has failed for over 5 minutes. Tell your administrator.
        </Banner>
      )}
      {status?.unreachableDutyDeviceLabels.length > 0 && (
        <Banner
          title={`${formatCount(status.unreachableDutyDeviceLabels.length, 'duty phone')} cannot be reached.`}>
          No page gets to {status.unreachableDutyDeviceLabels.join(', ')}. An administrator can see
          why under Paging.
        </Banner>
      )}
      {status?.isMailFailing && (
        <Banner title="Email is failing.">
          Mailing lists and the duty mailbox may get nothing. Tell your administrator.
        </Banner>
      )}
    </>
  );
}
