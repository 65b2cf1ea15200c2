import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { AcceptedWalk } from './components/AcceptedWalk.js';
import { ActiveWalk } from './components/ActiveWalk.js';
import { EndedWalk } from './components/EndedWalk.js';
import { InvitationForm } from './components/InvitationForm.js';
import { PendingInvitation } from './components/PendingInvitation.js';
import { dismissConfirmedEnding } from '../../state/walks/actions.js';
import { walkPhaseAtom } from '../../state/walks/selectors.js';
import { refreshWalk } from '../../state/walks/sync.js';

const COMPONENTS_BY_PHASE = {
  setup: InvitationForm,
  invited: PendingInvitation,
  accepted: AcceptedWalk,
  active: ActiveWalk,
};

/** All walk phases share one route, so that Back cannot open a finished phase. */
export function FriendWalkScreen() {
  const store = useStore();
  const PhaseComponent = COMPONENTS_BY_PHASE[useAtomValue(walkPhaseAtom)] ?? EndedWalk;

  useEffect(() => {
    // After a reinstall or a lost response, the server may have an open walk that is not stored
    // here.
    refreshWalk(store);
    return () => dismissConfirmedEnding(store);
  }, [store]);

  return <PhaseComponent />;
}
