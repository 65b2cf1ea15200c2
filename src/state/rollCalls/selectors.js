import { selectActiveThreads } from '@quadlight/common/alerts.js';
import { atom } from 'jotai';

import { expiryCheckCountAtom, rollCallsAtom } from './atoms.js';
import { alertThreadsAtom, relevantThreadsAtom } from '../alerts/selectors.js';
import { CHAT_KEY } from '../chat/atoms.js';
import { selectUnreadReplies } from '../chat/selectors.js';
import { selectOutboxEntries } from '../outbox/selectors.js';
import { proximityAtom } from '../position/selectors.js';

export const checkInEntriesAtom = selectOutboxEntries('checkIn');
export const unreadChatRepliesAtom = selectUnreadReplies(CHAT_KEY);

/** The threads of the live and drill emergencies in progress, most urgent first. */
export const activeIncidentsAtom = atom((get) => {
  get(expiryCheckCountAtom);
  return selectActiveThreads(get(alertThreadsAtom), Date.now()).filter(
    ({ current }) => current.severity === 'emergency' && current.mode !== 'test'
  );
});

/** The roll calls of active incidents that concern this phone, each with its `thread`. */
export const activeRollCallsAtom = atom((get) =>
  get(activeIncidentsAtom)
    .map((thread) => ({ ...get(rollCallsAtom)[thread.id], thread }))
    .filter(
      ({ askedAt, answer, thread }) =>
        answer || (askedAt && get(relevantThreadsAtom).includes(thread))
    )
);

/** The member's sheltering answer in an active incident, if there is one. */
export const shelteringAnswerAtom = atom(
  (get) => get(activeRollCallsAtom).find(({ answer }) => answer?.status === 'sheltering')?.answer
);

/** The room of the sheltering answer, or '' if it has none or the phone is at another building. */
export const shelterRoomAtom = atom((get) => {
  const { buildingId, room } = get(shelteringAnswerAtom) ?? {};
  if (!room) {
    return '';
  }
  const proximity = get(proximityAtom);
  const hasMoved = buildingId && proximity?.buildingId && proximity.buildingId !== buildingId;
  return hasMoved ? '' : room;
});

/** The roll calls whose sheltering answer keeps the phone quiet. */
export const quietRollCallsAtom = atom((get) =>
  get(activeRollCallsAtom).filter(
    ({ answer, isQuietEnded }) => answer?.status === 'sheltering' && !isQuietEnded
  )
);
