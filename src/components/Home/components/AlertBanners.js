import { selectBannerThreads } from '@quadlight/common/alerts.js';
import { useAtomValue } from 'jotai';
import { useWindowDimensions } from 'react-native';

import { relevantThreadsAtom } from '../../../state/alerts/selectors.js';
import { AlertBanner } from '../../Alerts/AlertBanner.js';
import { useNow } from '../../hooks/useNow.js';

const EXPANDED_BANNER_MIN_WINDOW_HEIGHT = 640;

export function AlertBanners() {
  const { height, fontScale } = useWindowDimensions();
  const now = useNow();
  const threads = selectBannerThreads(useAtomValue(relevantThreadsAtom), now);
  // Otherwise the banners would push the Emergency button and Call Police out of view.
  const isExpanded =
    threads.length === 1 && height / fontScale >= EXPANDED_BANNER_MIN_WINDOW_HEIGHT;

  return threads.map((thread) => (
    <AlertBanner key={thread.id} alert={thread.current} now={now} isExpanded={isExpanded} />
  ));
}
