import { MINUTE_MS } from '@quadlight/common/time.js';
import { WALK_EXTENSION_MS } from '@quadlight/common/walks.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { WalkNotice } from './WalkNotice.js';
import { closeDrivingPrompt, endWalk, extendWalk } from '../../../state/actions/walkProgress.js';
import { getCheckInDelayMs, getSignalLossDelayMs } from '../../../state/rules/walks.js';
import { drivingPromptAtom, isWalkFlaggedAtom } from '../../../state/selectors/walks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { ConnectionNotice } from '../../ui/ConnectionNotice.js';
import { TrackingNotice } from '../../ui/TrackingNotice.js';
import { useIsDue } from '../useIsDue.js';

function CheckInPrompt() {
  const { t } = useTranslation();
  const isDue = useIsDue(getCheckInDelayMs);
  const [runExtendWalk, isLoading] = useAsyncAction(extendWalk);
  const label = t('walk.checkIn.extend', { minuteCount: WALK_EXTENSION_MS / MINUTE_MS });
  const actions = [{ label, isLoading, onPress: () => runExtendWalk() }];
  return isDue && <WalkNotice icon="clock-alert" textName="checkIn" actions={actions} />;
}

function DrivingPrompt() {
  const { t } = useTranslation();
  const store = useStore();
  const isOpen = useAtomValue(drivingPromptAtom) === 'open';
  const actions = [
    { label: t('walk.driving.confirm'), onPress: () => endWalk(store, 'arrive') },
    { label: t('walk.driving.deny'), onPress: () => closeDrivingPrompt(store) },
  ];
  return isOpen && <WalkNotice icon="car" textName="driving" actions={actions} />;
}

function SignalNotice() {
  const { t } = useTranslation();
  return useIsDue(getSignalLossDelayMs) ? (
    <WalkNotice icon="signal-off" textName="signalLoss" />
  ) : (
    <ConnectionNotice message={t('walk.active.offline')} />
  );
}

/** None of these is modal, so that a question never covers Call Police. */
export function WalkWarnings() {
  const isFlagged = useAtomValue(isWalkFlaggedAtom);
  return (
    <>
      <CheckInPrompt />
      <DrivingPrompt />
      <TrackingNotice />
      {isFlagged && <WalkNotice icon="flag" textName="flagged" />}
      <SignalNotice />
    </>
  );
}
