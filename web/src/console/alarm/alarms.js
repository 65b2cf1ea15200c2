import { formatCount } from '../components/text/countFormat.js';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';

function isAlarming(record) {
  return record.isAlarming;
}

/** Returns the alarms of `queue`, most urgent first. `key` changes when a record alarms again. */
export function listAlarms({ helpRequests, walks, capDrafts }) {
  return [
    ...helpRequests
      .filter(isAlarming)
      .sort(compareHelpRequests)
      .map(({ id, alarmedAt }) => ({
        key: `${id}:${alarmedAt}`,
        noun: 'help request',
        path: `/?request=${id}`,
      })),
    ...walks.filter(isAlarming).map(({ id, flaggedAt }) => ({
      key: `${id}:${flaggedAt}`,
      noun: 'flagged walk',
      path: `/?walk=${id}`,
    })),
    ...capDrafts.filter(isAlarming).map(({ id, receivedAt }) => ({
      key: `${id}:${receivedAt}`,
      noun: 'incoming alert',
      path: `/alerts/drafts/${id}`,
    })),
  ];
}

/** Returns, for example, "2 help requests and 1 flagged walk". */
export function summarizeAlarms(alarms) {
  const phrases = Array.from(new Set(alarms.map(({ noun }) => noun)), (noun) =>
    formatCount(alarms.filter((alarm) => alarm.noun === noun).length, noun)
  );
  return new Intl.ListFormat('en').format(phrases);
}
