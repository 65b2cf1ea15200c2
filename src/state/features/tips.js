import { watchLinkedEntries } from '../actions/anonymousDelay.js';
import { recoverDraftPhoto } from '../actions/tipDraft.js';
import { deleteEntryPhoto, recordSentTip, refreshTips, sendTipEntry } from '../actions/tips.js';
import { sentTipsAtom } from '../atoms/tips.js';

export const tipsFeature = {
  subscribe: (store) => [watchLinkedEntries(store)],
  onLaunch: recoverDraftPhoto,
  onResync(store) {
    // Most phones have sent no tip, and all of them reconnect at once after an outage.
    if (store.get(sentTipsAtom).length > 0) {
      refreshTips(store);
    }
  },
  frames: { 'tip:updated': refreshTips },
  outboxTypes: {
    tip: {
      send: sendTipEntry,
      onSent: recordSentTip,
      onDiscard: deleteEntryPhoto,
      reviewScreen: 'MyTips',
    },
  },
};
