import { useSyncExternalStore } from 'react';

import { ActiveWalk } from './components/ActiveWalk.jsx';
import { EndedWalk } from './components/EndedWalk.jsx';
import { Invitation } from './components/Invitation.jsx';
import { LoadingWalk } from './components/LoadingWalk.jsx';
import { WaitingForStart } from './components/WaitingForStart.jsx';
import { useWakeLock } from './useWakeLock.js';
import { useLanguage } from '../ui/page/LanguageProvider.jsx';

export function WatcherPage({ walkStore }) {
  const { addListener, getSnapshot, refreshWalk, answerInvitation } = walkStore;
  const { walk, isOffline, clockOffsetMs } = useSyncExternalStore(addListener, getSnapshot);
  const { text } = useLanguage();
  useWakeLock(walk?.state === 'accepted' || walk?.state === 'active');

  if (!walk) {
    return <LoadingWalk isOffline={isOffline} onRetry={refreshWalk} />;
  }
  const walkProps = { walk, name: walk.walkerName || text.unnamedWalker, isOffline };
  switch (walk.state) {
    case 'invited':
      return <Invitation {...walkProps} onAnswer={answerInvitation} />;
    case 'accepted':
      return <WaitingForStart {...walkProps} />;
    case 'active':
      return <ActiveWalk {...walkProps} clockOffsetMs={clockOffsetMs} onRefresh={refreshWalk} />;
    default:
      return <EndedWalk walk={walk} />;
  }
}
