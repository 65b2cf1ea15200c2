import { selectBannerThreads } from '@quadlight/common/alerts.js';
import { useAtomValue } from 'jotai';

import { relevantThreadsAtom } from '../../../state/alerts/selectors.js';
import { AlertBanner } from '../../Alerts/AlertBanner.js';
import { useIsShortWindow } from '../../hooks/useIsCompact.js';
import { useNow } from '../../hooks/useNow.js';

export function AlertBanners({ excludedAlertId }) {
  const isShortWindow = useIsShortWindow();
  const now = useNow();
  const threads = selectBannerThreads(useAtomValue(relevantThreadsAtom), now);
  // Otherwise the banners would push the Emergency button and Call Police out of view.
  const isExpanded = threads.length === 1 && !isShortWindow;

  return threads
    .filter((thread) => thread.current.id !== excludedAlertId)
    .map((thread) => (
      <AlertBanner key={thread.id} alert={thread.current} now={now} isExpanded={isExpanded} />
    ));
}
