import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice.js';
import { reconcileTracker } from '../../state/tracking/actions.js';
import { trackingProblemAtom } from '../../state/tracking/selectors.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { usePermissionFix } from '../hooks/usePermissionFix.js';
import { useRetryAction } from '../hooks/useRetryAction.js';
import { useServices } from '../hooks/useServices.js';

/** Shows the current `trackingProblemAtom` value, if any, with the action that resolves it. */
export function TrackingNotice() {
  const { t } = useTranslation();
  const { location } = useServices();
  const problem = useAtomValue(trackingProblemAtom);
  const permissionAction = usePermissionFix('location');
  const retryAction = useRetryAction(reconcileTracker);
  const actionsByProblem = {
    disabled: { label: t('common.openSettings'), onPress: () => location.openSettings() },
    denied: permissionAction,
    failed: retryAction,
    approximate: permissionAction,
  };
  const title = problem && t(`tracking.problems.${problem}.title`);
  useAnnouncement(title);

  return (
    problem && (
      <Notice
        tone="warning"
        icon={problem === 'approximate' ? 'map-marker-question' : 'map-marker-off'}
        title={title}
        message={t(`tracking.problems.${problem}.message`)}
        actions={[actionsByProblem[problem]]}
      />
    )
  );
}
