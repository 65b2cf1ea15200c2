import { SECOND_MS } from '@quadlight/common/time.js';
import { useAtomValue } from 'jotai';

import { isNetworkOnlineAtom } from '../../state/connection/atoms.js';
import { getHelpStatus, isRequestActive } from '../../state/help/rules.js';
import { isHelpContactLostAtom, isSubmissionQueuedAtom } from '../../state/help/selectors.js';
import { useNow } from '../hooks/useNow.js';

// `needsAlternative` marks the statuses in which the member should not rely on dispatch alone.
const PRESENTATIONS = {
  sending: { icon: 'send', tone: 'info' },
  unreachable: { icon: 'cloud-off-outline', tone: 'warning', needsAlternative: true },
  failed: { icon: 'alert-circle', tone: 'warning', needsAlternative: true },
  waiting: { icon: 'timer-sand', tone: 'info' },
  noConsole: { icon: 'account-off', tone: 'warning', needsAlternative: true },
  unanswered: { icon: 'clock-alert', tone: 'warning', needsAlternative: true },
  acknowledged: { icon: 'account-check', tone: 'success' },
  cancelling: { icon: 'clock-outline', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  resolved: { icon: 'check-circle', tone: 'neutral' },
};

/** Returns `{status, icon, tone, isOutdated, needsAlternative}` for `request`. */
export function useHelpStatus(request) {
  const now = useNow(SECOND_MS);
  const isQueued = useAtomValue(isSubmissionQueuedAtom);
  const isOnline = useAtomValue(isNetworkOnlineAtom);
  const isContactLost = useAtomValue(isHelpContactLostAtom);
  const status = getHelpStatus(request, { now, isQueued, isOnline });
  const isOutdated = isContactLost && isRequestActive(request) && request.record !== null;
  const { icon, tone, needsAlternative = isOutdated } = PRESENTATIONS[status];

  return { status, icon, tone, isOutdated, needsAlternative };
}
