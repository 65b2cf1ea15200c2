import { QUIET_HELP_KINDS } from '@quadlight/common/helpRequestKinds.js';
import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

export const HELP_CONVERSATION_KEY = 'help';

/**
 * The device's help request, or null. An ended one is kept until the member dismisses it. Each
 * `submitHelpRequest` creates a submission, which the server merges into an open request.
 *
 * - `kind`: a key of HELP_KIND_TRAITS.
 * - `submissionId`, `requestedAt`: the latest submission's id, and its time on the phone's clock.
 * - `details`, `isCancelled`: what the member chose, whether or not it has been delivered.
 * - `record`: the server's newest HelpRequest, with the phone's time `receivedAt`. It is null until
 *   the server has confirmed the latest submission.
 */
export const helpRequestAtom = createStoredAtom('helpRequest', null);

export const hasSilentRequestAtom = atom((get) =>
  QUIET_HELP_KINDS.includes(get(helpRequestAtom)?.kind)
);

export const helpProfileAtom = createStoredAtom('helpProfile', {
  name: '',
  callbackPhone: '',
  accessNeeds: '',
});

export const isHelpCountdownActiveAtom = atom(false);

export const helpSyncStatusAtom = atom('pending');
