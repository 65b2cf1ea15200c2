import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { WalkNotice } from './WalkNotice.js';
import { confirmCall } from '../../../state/calls/actions.js';
import { policeContactAtom } from '../../../state/calls/selectors.js';
import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import { composeEndMessage, dismissEndedWalk } from '../../../state/walks/actions.js';
import {
  isWalkEndPendingAtom,
  walkPhaseAtom,
  watcherNameAtom,
} from '../../../state/walks/selectors.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { PHASE_APPEARANCES } from '../appearances.js';
import { useWalkText } from '../useWalkText.js';

// The first name in each list is the primary button.
const BUTTON_NAMES_BY_PHASE = {
  arrived: ['done', 'newWalk'],
  cancelled: ['done', 'newWalk'],
  declined: ['otherFriend', 'safetyTimer', 'done'],
  expired: ['otherFriend', 'safetyTimer', 'done'],
  contactLost: ['callPolice', 'messageWatcher', 'done'],
  missing: ['newWalk', 'done'],
};

export function EndedWalk() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const phase = useAtomValue(walkPhaseAtom);
  const watcherName = useAtomValue(watcherNameAtom);
  const isPending = useAtomValue(isWalkEndPendingAtom);
  const isDisconnected = useAtomValue(isDisconnectedAtom);
  const { title, message } = useWalkText(phase);
  useAnnouncement(title);

  const pressHandlers = {
    done: () => navigation.goBack(),
    newWalk: () => dismissEndedWalk(store),
    otherFriend: () => dismissEndedWalk(store),
    safetyTimer: () => navigation.navigate('SafetyTimer'),
    callPolice: () => confirmCall(store, store.get(policeContactAtom)),
    messageWatcher: () => composeEndMessage(store),
  };

  function getButtonProps(name) {
    const labelKey = name === 'safetyTimer' ? 'safetyTimer.offer' : `walk.endButtons.${name}`;
    return { label: t(labelKey, { watcherName }), onPress: pressHandlers[name] };
  }

  return (
    <Screen title={t('walk.title')}>
      <EmptyState
        title={title}
        message={isPending ? t('walk.endPending.status', { watcherName }) : message}
        {...PHASE_APPEARANCES[phase]}
      />
      {isPending && isDisconnected && (
        <WalkNotice
          icon="cloud-off-outline"
          textName="endPending"
          actions={[getButtonProps('messageWatcher')]}
        />
      )}
      {BUTTON_NAMES_BY_PHASE[phase].map((name, index) => (
        <Button
          key={name}
          variant={index === 0 ? 'filled' : 'outlined'}
          {...getButtonProps(name)}
        />
      ))}
    </Screen>
  );
}
