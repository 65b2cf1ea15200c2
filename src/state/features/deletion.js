import { interruptDeletionIfUrgent, resumeDeletion } from '../actions/deletion.js';
import { isHelpCountdownActiveAtom } from '../atoms/help.js';
import { newestUrgentEntryIdAtom } from '../selectors/deletion.js';

export const deletionFeature = {
  subscribe: (store) => [
    store.sub(isHelpCountdownActiveAtom, () => interruptDeletionIfUrgent(store)),
    store.sub(newestUrgentEntryIdAtom, () => interruptDeletionIfUrgent(store)),
  ],
  // A half-erased phone may no longer be onboarded, and then has no resync.
  onLaunch: resumeDeletion,
  onResync: resumeDeletion,
};
