import { getElapsedMs, HOUR_MS } from '@quadlight/common/time.js';

import { FollowUpDialog } from './FollowUpDialog.jsx';
import { createFollowUpText, listAllClearTemplates } from './followUpText.js';
import { getServerNow } from '../../live/serverClock.js';
import { useTemplates } from '../templates/useTemplates.js';

export function PrefilledFollowUpDialog({ alert, kind, onClose }) {
  const templatesQuery = useTemplates();
  const { expiresAt } = alert.followUps.at(-1) ?? alert;
  // An update defaults to the alert's `expiresAt`, but to at least an hour, so that people can read
  // it.
  const isEndingSoon = getElapsedMs(getServerNow(), expiresAt) < HOUR_MS;

  if (kind === 'allClear' && !templatesQuery.isFetched) {
    return null;
  }
  const templates = kind === 'allClear' ? listAllClearTemplates(alert, templatesQuery.data) : [];
  return (
    <FollowUpDialog
      alert={alert}
      kind={kind}
      text={templates[0] ?? createFollowUpText(alert, kind)}
      templates={templates}
      expiresAt={alert.status === 'active' ? expiresAt : null}
      initialExpiry={isEndingSoon ? HOUR_MS : expiresAt}
      path={`/staff/alerts/${alert.id}/updates`}
      onClose={onClose}
    />
  );
}
