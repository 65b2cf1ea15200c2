import { MINUTE_MS } from '@quadlight/common/time.js';
import { WALK_EXTENSION_MS } from '@quadlight/common/walks.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WalkNotice } from './WalkNotice.js';
import { WatcherLeftNotice } from './WatcherLeftNotice.js';
import { trackingProblemAtom } from '../../../state/tracking/selectors.js';
import { closeDrivingPrompt, endWalk, extendWalk } from '../../../state/walks/actions.js';
import { getCheckInDelayMs, getSignalLossDelayMs } from '../../../state/walks/rules.js';
import { drivingPromptAtom, walkFlagStatusAtom } from '../../../state/walks/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../../ui/Button.js';
import { ConnectionNotice } from '../../ui/ConnectionNotice.js';
import { TrackingNotice } from '../../ui/TrackingNotice.js';
import { useIsDue } from '../useIsDue.js';

function CheckInPrompt() {
  const { t } = useTranslation();
  const isDue = useIsDue(getCheckInDelayMs);
  const isFlagClosed = useAtomValue(walkFlagStatusAtom) === 'flagClosed';
  const [runExtendWalk, isLoading] = useAsyncAction(extendWalk);
  return (
    isDue && (
      <WalkNotice textName={isFlagClosed ? 'checkInWithWatcher' : 'checkIn'}>
        <Button
          tone="warning"
          icon="clock-plus"
          label={t('walk.checkIn.extend', { minuteCount: WALK_EXTENSION_MS / MINUTE_MS })}
          isLoading={isLoading}
          onPress={() => runExtendWalk()}
          style={styles.extendButton}
        />
      </WalkNotice>
    )
  );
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
  const hasTrackingProblem = useAtomValue(trackingProblemAtom) !== null;
  const isSignalLost = useIsDue(getSignalLossDelayMs);

  if (isSignalLost) {
    return <WalkNotice icon="signal-off" textName="signalLoss" />;
  }
  return !hasTrackingProblem && <ConnectionNotice message={t('walk.active.offline')} />;
}

/** The warnings render inline, because a modal would cover the Call Police button. */
export function WalkWarnings() {
  const flagStatus = useAtomValue(walkFlagStatusAtom);
  return (
    <>
      <CheckInPrompt />
      <DrivingPrompt />
      <WatcherLeftNotice />
      <TrackingNotice />
      {flagStatus && <WalkNotice icon="flag" textName={flagStatus} />}
      <SignalNotice />
    </>
  );
}

const styles = StyleSheet.create({
  extendButton: { marginTop: SPACING.sm },
});
