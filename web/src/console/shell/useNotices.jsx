import { formatCount } from '@quadlight/common/text.js';
import { createPath, useLocation, useNavigate, useSearchParams } from 'react-router';

import { playTestTone, useSoundState } from '../../ui/sound.js';
import { hasReplyFailed, useReplyOutbox } from '../chats/thread/ReplyOutbox.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';
import { useRequestPathResolver } from '../incidents/incidentLocation.js';
import { useIncidentReminder } from '../incidents/useIncidentReminder.js';
import { useSocket } from '../live/SocketProvider.jsx';
import { useConnectionState } from '../live/useConnectionState.js';
import { useQueue } from '../live/useQueue.js';
import { useServerStatus } from '../live/useServerStatus.js';

const SOUND_NOTICE = {
  id: 'sound',
  title: 'Sound is blocked.',
  details: 'Your browser plays no alarm until you click on this page.',
  actionLabel: 'Turn on sound',
  onAction: playTestTone,
};
const PUSH_NOTICE = {
  id: 'push',
  title: 'Push notifications are failing.',
  details: 'Alerts may reach only open apps and mailing lists. Tell your administrator.',
};
const MAIL_NOTICE = {
  id: 'mail',
  title: 'Email is failing.',
  details: 'Mailing lists and the duty mailbox may get nothing. Tell your administrator.',
};

function useConnectionNotice() {
  const connectionState = useConnectionState();
  const { checkConnection } = useSocket();
  const { refetch } = useServerStatus();

  if (connectionState === 'disconnected') {
    return {
      id: 'socket',
      severity: 'error',
      title: 'The connection to the server is down.',
      details: 'You may be missing help requests. The console keeps trying.',
      actionLabel: 'Reconnect',
      onAction: checkConnection,
    };
  }
  if (connectionState === 'unavailable') {
    return {
      id: 'server',
      severity: 'error',
      title: 'The server is not answering.',
      details: 'You may be missing help requests, and what you see may be out of date.',
      actionLabel: 'Try again',
      onAction: () => refetch(),
    };
  }
  return null;
}

/** Describes the oldest failed reply of the conversations that are not on screen. */
function useFailedReplyNotice() {
  const navigate = useNavigate();
  const path = createPath(useLocation());
  const { replies, removeReply } = useReplyOutbox();
  const failedReplies = replies.filter((reply) => hasReplyFailed(reply) && reply.path !== path);
  const [reply] = failedReplies;

  if (!reply) {
    return null;
  }
  const subject = failedReplies.length > 1 ? `${failedReplies.length} replies were` : 'A reply was';
  return {
    id: 'failedReply',
    severity: 'error',
    title: `${subject} not sent.`,
    details: (
      <>
        {!reply.isStopped && 'The console keeps trying.'}
        <UserText variant="body2" maxLineCount={1}>
          {reply.body}
        </UserText>
      </>
    ),
    actionLabel: 'Show reply',
    onAction: () => navigate(reply.path),
    // A deleted conversation has no thread in which to discard its reply.
    onDiscard: reply.isStopped && (() => removeReply(reply.id)),
  };
}

/** An acknowledged request sounds no alarm, so its unread messages get a notice on every page. */
function useUnreadNotice() {
  const navigate = useNavigate();
  const resolvePath = useRequestPathResolver();
  const selectedId = useSearchParams()[0].get('request');
  const unreadRequests = useQueue()
    .helpRequests.filter(({ id, unreadCount }) => unreadCount > 0 && id !== selectedId)
    .sort(compareHelpRequests);

  if (unreadRequests.length === 0) {
    return null;
  }
  return {
    id: 'unread',
    title: `Unread messages in ${formatCount(unreadRequests.length, 'help request')}`,
    actionLabel: 'Read',
    onAction: () => navigate(resolvePath(`/?request=${unreadRequests[0].id}`)),
  };
}

function createFeedNotice({ failingFeedNames }) {
  return {
    id: 'feeds',
    title: `Warnings from ${failingFeedNames.join(', ')} may not be arriving.`,
    details: 'The feed has failed for over 5 minutes. Tell your administrator.',
  };
}

function createDutyDeviceNotice({ unreachableDutyDeviceLabels: labels }) {
  return {
    id: 'dutyDevices',
    title: `${formatCount(labels.length, 'duty phone')} cannot be reached.`,
    details: `No page gets to ${labels.join(', ')}. An administrator can see why under Paging.`,
  };
}

/** Returns what every page must tell the dispatcher besides the alarm, most important first. */
export function useNotices() {
  const status = useServerStatus().data;
  return [
    useConnectionNotice(),
    useFailedReplyNotice(),
    useIncidentReminder(),
    useSoundState() === 'blocked' && SOUND_NOTICE,
    useUnreadNotice(),
    status?.isPushFailing && PUSH_NOTICE,
    status?.failingFeedNames.length > 0 && createFeedNotice(status),
    status?.unreachableDutyDeviceLabels.length > 0 && createDutyDeviceNotice(status),
    status?.isMailFailing && MAIL_NOTICE,
  ].filter(Boolean);
}
