import { FollowUpDialog } from './FollowUpDialog.jsx';
import { createFollowUpText } from './followUpText.js';
import { useTemplates } from '../templates/useTemplates.js';

export function PrefilledFollowUpDialog({ alert, kind, onClose }) {
  const templatesQuery = useTemplates();

  if (kind === 'allClear' && !templatesQuery.isFetched) {
    return null;
  }
  return (
    <FollowUpDialog
      alert={alert}
      kind={kind}
      text={createFollowUpText(alert, kind, templatesQuery.data)}
      expiresAt={alert.status === 'active' ? (alert.followUps.at(-1) ?? alert).expiresAt : null}
      path={`/staff/alerts/${alert.id}/updates`}
      onClose={onClose}
    />
  );
}
