import { useAlarms } from '../alarm/AlarmProvider.jsx';

export function DocumentTitle({ pageTitle }) {
  const { alarms, summary } = useAlarms();
  return <title>{`${alarms.length > 0 ? `ALARM: ${summary}` : pageTitle} · Quadlight`}</title>;
}
