import { selectActiveThreads } from '@quadlight/common/alerts.js';
import { useAtomValue } from 'jotai';

import { remoteThreadsAtom } from '../../state/alerts/selectors.js';
import { useNow } from '../hooks/useNow.js';
import { usePositionWatch } from '../hooks/usePositionWatch.js';

/** Keeps the local campus current on every screen while another campus has an alert to show. */
export function OtherCampusWatch() {
  const activeThreads = selectActiveThreads(useAtomValue(remoteThreadsAtom), useNow());
  usePositionWatch(activeThreads.length > 0);
  return null;
}
