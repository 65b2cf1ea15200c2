import {
  mdiAlert,
  mdiCheckBold,
  mdiClockOutline,
  mdiClose,
  mdiEye,
  mdiLinkOff,
  mdiWalk,
  mdiWifiOff,
} from '@mdi/js';
import { useEffect, useSyncExternalStore } from 'react';

import { ActiveWalk } from './components/ActiveWalk.jsx';
import { CallPoliceLink } from './components/CallPoliceLink.jsx';
import { Invitation } from './components/Invitation.jsx';
import { Notice } from './components/Notice.jsx';
import { SoundChip } from './components/SoundChip.jsx';
import { useLanguage } from '../ui/page/LanguageProvider.jsx';
import { MessageLayout } from '../ui/page/MessageLayout.jsx';

const OUTCOMES = {
  arrived: { icon: mdiCheckBold, tone: 'success' },
  cancelled: { icon: mdiClose, tone: 'info', hasPoliceLink: true },
  declined: { icon: mdiClose, tone: 'info' },
  expired: { icon: mdiClockOutline, tone: 'info', hasPoliceLink: true },
  contactLost: { icon: mdiAlert, tone: 'emergency', hasPoliceLink: true },
  unknown: { icon: mdiLinkOff, tone: 'warning' },
};

/** Keeps the screen on while `isEnabled`, because a locked phone suspends the page and its alarm. */
function useWakeLock(isEnabled) {
  useEffect(() => {
    if (!isEnabled || !navigator.wakeLock) {
      return undefined;
    }
    let lockPromise;
    // The browser releases the lock of a hidden page, and refuses one on a low battery.
    function requestLock() {
      lockPromise = navigator.wakeLock.request('screen').catch(() => null);
    }
    requestLock();
    document.addEventListener('visibilitychange', requestLock);
    return () => {
      document.removeEventListener('visibilitychange', requestLock);
      lockPromise.then((lock) => lock?.release());
    };
  }, [isEnabled]);
}

function LoadingWalk({ isOffline, onRetry }) {
  const { text } = useLanguage();
  if (!isOffline) {
    return <MessageLayout icon={mdiWalk} title={text.loading.title} />;
  }
  return (
    <MessageLayout
      icon={mdiWifiOff}
      tone="warning"
      title={text.loading.failedTitle}
      body={text.loading.failedBody}
      actions={
        <button type="button" className="button button-primary" onClick={onRetry}>
          {text.loading.retry}
        </button>
      }
    />
  );
}

function WaitingForStart({ name, isOffline }) {
  const { text } = useLanguage();
  return (
    <MessageLayout icon={mdiEye} title={text.waiting.title} body={text.waiting.body(name)}>
      <SoundChip />
      {isOffline && <Notice icon={mdiWifiOff} {...text.offline} />}
    </MessageLayout>
  );
}

function EndedWalk({ walk: { state, isContactLost, policePhone } }) {
  const { text } = useLanguage();
  const outcome = isContactLost ? 'contactLost' : state;
  const { icon, tone, hasPoliceLink } = OUTCOMES[outcome];
  return (
    <MessageLayout
      icon={icon}
      tone={tone}
      {...text.ended[outcome]}
      actions={hasPoliceLink && <CallPoliceLink phone={policePhone} isUrgent={isContactLost} />}
    />
  );
}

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
