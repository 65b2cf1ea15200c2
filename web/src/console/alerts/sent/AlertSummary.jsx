import { useCampusName } from '../../api/directory.js';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { describeAudience, SEVERITIES } from '../alertLabels.js';

export function AlertSummary({ alert }) {
  const getCampusName = useCampusName();
  const { formatRecentTime } = useTimeFormat();
  return [
    SEVERITIES[alert.severity].label,
    describeAudience(alert, getCampusName),
    `sent ${formatRecentTime(alert.sentAt)}`,
  ].join(' · ');
}
