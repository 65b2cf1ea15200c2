import { selectBannerThreads } from '@quadlight/common/alerts.js';
import { useAtomValue } from 'jotai';

import { relevantThreadsAtom } from '../../../state/alerts/selectors.js';
import { AlertBanner } from '../../Alerts/AlertBanner.js';
import { useNow } from '../../hooks/useNow.js';

export function AlertBanners() {
  const threads = useAtomValue(relevantThreadsAtom);
  const now = useNow();

  // Only the first banner shows its body, so that the Emergency button stays in view.
  return selectBannerThreads(threads, now).map((thread, index) => (
    <AlertBanner key={thread.id} alert={thread.current} now={now} hasBody={index === 0} />
  ));
}
