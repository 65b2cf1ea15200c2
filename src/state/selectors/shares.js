import { selectOutboxEntries, selectPendingCount } from './outbox.js';

function selectShareOutbox(type) {
  return { entriesAtom: selectOutboxEntries(type), pendingCountAtom: selectPendingCount(type) };
}

/** The ShareEvents that the server has not confirmed, by their type. */
export const SHARE_OUTBOXES = {
  shareMap: selectShareOutbox('shareMap'),
  imOk: selectShareOutbox('imOk'),
};
