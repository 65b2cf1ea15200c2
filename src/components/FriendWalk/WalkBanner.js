import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { PHASE_APPEARANCES } from './appearances.js';
import { useIsDue } from './useIsDue.js';
import { trackingProblemAtom } from '../../state/tracking/selectors.js';
import {
  getCheckInDelayMs,
  getInvitationRemainingMs,
  getSignalLossDelayMs,
} from '../../state/walks/rules.js';
import {
  drivingPromptAtom,
  isWalkEndPendingAtom,
  walkPhaseAtom,
  watcherNameAtom,
  watcherStatusAtom,
} from '../../state/walks/selectors.js';
import { ListRow } from '../ui/ListRow.js';

const HIDDEN_PHASES = ['setup', 'arrived', 'cancelled'];

function BannerRow({ titleKey = 'walk.title', descriptionKey, ...appearance }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const watcherName = useAtomValue(watcherNameAtom);
  return (
    <ListRow
      title={t(titleKey)}
      description={t(descriptionKey, { watcherName })}
      onPress={() => navigation.navigate('FriendWalk')}
      {...appearance}
    />
  );
}

function ActiveBannerRow() {
  const trackingProblem = useAtomValue(trackingProblemAtom);
  const watcherStatus = useAtomValue(watcherStatusAtom);
  const isDrivingPromptOpen = useAtomValue(drivingPromptAtom) === 'open';
  const isCheckInDue = useIsDue(getCheckInDelayMs);
  const isSignalLost = useIsDue(getSignalLossDelayMs);
  const warningKey = [
    isCheckInDue && 'walk.checkIn.title',
    trackingProblem && `tracking.problems.${trackingProblem}.title`,
    isSignalLost && 'walk.signalLoss.title',
    isDrivingPromptOpen && 'walk.driving.title',
  ].find(Boolean);

  return (
    <BannerRow
      icon={warningKey ? 'alert' : 'walk'}
      tone={warningKey ? 'warning' : 'info'}
      titleKey="walk.active.title"
      descriptionKey={warningKey ?? `walk.watcher.${watcherStatus}`}
    />
  );
}

function InvitedBannerRow() {
  const phase = useIsDue(getInvitationRemainingMs) ? 'expired' : 'invited';
  return <BannerRow descriptionKey={`walk.${phase}.title`} {...PHASE_APPEARANCES[phase]} />;
}

/** Links Home to the walk if its phase is not in `HIDDEN_PHASES` or its ending is still unsent. */
export function WalkBanner() {
  const phase = useAtomValue(walkPhaseAtom);
  const isEndPending = useAtomValue(isWalkEndPendingAtom);

  if (phase === 'active') {
    return <ActiveBannerRow />;
  }
  if (phase === 'invited') {
    return <InvitedBannerRow />;
  }
  if (isEndPending && phase !== 'setup') {
    return <BannerRow icon="clock-outline" tone="warning" descriptionKey="walk.endPending.title" />;
  }
  return (
    !HIDDEN_PHASES.includes(phase) && (
      <BannerRow descriptionKey={`walk.${phase}.title`} {...PHASE_APPEARANCES[phase]} />
    )
  );
}
