import { useAlarms } from '../alarm/AlarmProvider.jsx';
import { useSocket } from '../live/SocketProvider.jsx';
import { useQueue } from '../live/useQueue.js';

function useTitle(pageTitle) {
  const { alarms, summary } = useAlarms();
  const { connectionState } = useSocket();
  const { counts } = useQueue();

  if (alarms.length > 0) {
    return `ALARM: ${summary}`;
  }
  if (connectionState === 'disconnected') {
    return 'NOT CONNECTED';
  }
  return counts.unreadMessages > 0 ? `(${counts.unreadMessages} unread) ${pageTitle}` : pageTitle;
}

export function DocumentTitle({ pageTitle }) {
  return <title>{`${useTitle(pageTitle)} · Quadlight`}</title>;
}
