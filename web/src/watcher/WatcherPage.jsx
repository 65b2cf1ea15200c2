import {
  mdiAlert,
  mdiCheckBold,
  mdiClockOutline,
  mdiClose,
  mdiEye,
  mdiEyeOff,
  mdiLinkOff,
  mdiWalk,
  mdiWifiOff,
} from '@mdi/js';
import { useSyncExternalStore } from 'react';

import { ActiveWalk } from './components/ActiveWalk.jsx';
import { CallPoliceLink } from './components/CallPoliceLink.jsx';
import { Invitation } from './components/Invitation.jsx';
import { SoundChip } from './components/SoundChip.jsx';
import { WatchingForm } from './components/WatchingForm.jsx';
import { useLanguage } from '../ui/page/LanguageProvider.jsx';
import { LoadingPage } from '../ui/page/LoadingPage.jsx';
import { MessageLayout } from '../ui/page/MessageLayout.jsx';
import { Notice } from '../ui/page/Notice.jsx';
import { useWakeLock } from '../ui/page/useWakeLock.js';

const OUTCOMES = {
  arrived: { icon: mdiCheckBold, tone: 'success' },
  cancelled: { icon: mdiClose, tone: 'info', hasPoliceLink: true },
  declined: { icon: mdiClose, tone: 'info' },
  expired: { icon: mdiClockOutline, tone: 'info', hasPoliceLink: true },
  contactLost: { icon: mdiAlert, tone: 'emergency', hasPoliceLink: true },
  unknown: { icon: mdiLinkOff, tone: 'warning' },
};

function WaitingForStart({ name, isOffline, watchingForm }) {
  const { text } = useLanguage();
  return (
    <MessageLayout
      icon={mdiEye}
      title={text.waiting.title}
      body={text.waiting.body(name)}
      actions={watchingForm}>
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
  const { addListener, getSnapshot, refreshWalk, answerInvitation, saveWatcherLeft } = walkStore;
  const { walk, isOffline, clockOffsetMs } = useSyncExternalStore(addListener, getSnapshot);
  const { text } = useLanguage();
  const isAccepted = walk?.state === 'accepted' || walk?.state === 'active';
  useWakeLock(isAccepted && !walk.hasWatcherLeft);

  if (!walk) {
    return <LoadingPage icon={mdiWalk} isOffline={isOffline} onRetry={refreshWalk} />;
  }
  const name = walk.walkerName || text.unnamedWalker;
  const watchingForm = <WatchingForm hasLeft={walk.hasWatcherLeft} onSave={saveWatcherLeft} />;
  if (isAccepted && walk.hasWatcherLeft) {
    const { leftTitle, leftBody } = text.watching;
    return (
      <MessageLayout
        icon={mdiEyeOff}
        title={leftTitle}
        body={leftBody(name)}
        actions={watchingForm}
      />
    );
  }
  const walkProps = { walk, name, isOffline, watchingForm };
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
