import { useAlarms } from '../alarm/AlarmProvider.jsx';
import { useSocket } from '../live/SocketProvider.jsx';

export function DocumentTitle({ pageTitle }) {
  const { alarms, summary } = useAlarms();
  const idleTitle = useSocket().connectionState === 'disconnected' ? 'NOT CONNECTED' : pageTitle;
  return <title>{`${alarms.length > 0 ? `ALARM: ${summary}` : idleTitle} · Quadlight`}</title>;
}
