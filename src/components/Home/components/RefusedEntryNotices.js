import { useAtomValue } from 'jotai';

import { RefusedEntryNotice } from './RefusedEntryNotice.js';
import { refusedEntriesAtom } from '../../../state/outbox/selectors.js';

export function RefusedEntryNotices() {
  const entries = useAtomValue(refusedEntriesAtom);
  return entries.map((entry) => <RefusedEntryNotice key={entry.id} entry={entry} />);
}
