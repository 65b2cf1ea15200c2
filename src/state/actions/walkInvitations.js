import { openComposer } from './composers.js';
import { getDeviceApi } from './credentials.js';
import { showToast } from './feedback.js';
import { saveEnteredRecipient } from './recipients.js';
import { receiveWalk, refreshWalk, sendWalkAction } from './walkSync.js';
import { postWalk } from '../../api/walks.js';
import { getServices } from '../atoms/services.js';
import { walkAtom, walkerNameAtom } from '../atoms/walks.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { isWalkEndPending } from '../rules/walks.js';
import { i18nAtom } from '../selectors/language.js';

function composeToWatcher(store, textKey) {
  const { t } = store.get(i18nAtom);
  const { channel, watcherValue, walkerName, url } = store.get(walkAtom);
  const subject = t(`${textKey}.subject`, { walkerName });
  const body = t(`${textKey}.body`, { walkerName, url });
  return openComposer(store, { channel, value: watcherValue }, { subject, body });
}

/** Opens the composer with the link. Only the watcher's answer shows that it was sent. */
export function composeInvitation(store) {
  return composeToWatcher(store, 'walk.invitation');
}

/** For an ending that the server could not pass on. SMS needs no data connection. */
export function composeEndMessage(store) {
  return composeToWatcher(store, 'walk.endMessage');
}

export async function copyWalkLink(store) {
  await getServices(store).clipboard.copyText(store.get(walkAtom).url);
  showToast(store, 'walk.invitation.copied');
}

/** The server allows one open walk, so the previous one must end there first. */
async function sendPendingEnd(store) {
  const walk = store.get(walkAtom);
  if (isWalkEndPending(walk)) {
    await sendWalkAction(store, { walkId: walk.id, actionName: walk.endEvent });
  }
}

/** After a lost response the server already has a walk, which the phone adopts. */
async function createOrAdoptWalk(store, invitation) {
  try {
    await receiveWalk(store, await postWalk(getDeviceApi(store), invitation));
  } catch (error) {
    const isAdopted = error.code === 'walk_already_open' && (await refreshWalk(store));
    if (!isAdopted) {
      throw error;
    }
  }
}

/** Creates a walk and opens the composer. Rejects with an ApiError. */
export async function inviteWatcher(store, { walkerName, recipient }) {
  const { name: watcherName, channel, value: watcherValue } = recipient;
  const id = getServices(store).createId();
  await saveStoredValue(store, walkerNameAtom, walkerName);
  await saveEnteredRecipient(store, recipient);
  await sendPendingEnd(store);
  await createOrAdoptWalk(store, { id, walkerName, watcherName, channel, watcherValue });

  if (store.get(walkAtom).watcherValue === watcherValue) {
    await composeInvitation(store);
  } else {
    showToast(store, 'errors.walk_already_open');
  }
}
