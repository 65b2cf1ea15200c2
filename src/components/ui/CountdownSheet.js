import { SECOND_MS } from '@quadlight/common/time.js';
import { useStore } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet.js';
import { Text } from './Text.js';
import { playHaptic } from '../../state/quiet/actions.js';
import { createStylesHook } from '../../styles/theme.js';

const COUNTDOWN_SECONDS = 3;

/** Returns the seconds left and calls `onComplete` once at zero. Unmounting cancels it. */
function useCountdown(durationSeconds, onComplete) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    let elapsedSeconds = 0;
    const interval = setInterval(() => {
      elapsedSeconds += 1;
      setRemainingSeconds(durationSeconds - elapsedSeconds);
      if (elapsedSeconds >= durationSeconds) {
        clearInterval(interval);
        handleComplete();
      }
    }, SECOND_MS);
    return () => clearInterval(interval);
  }, [durationSeconds]);

  return remainingSeconds;
}

/**
 * Counts down from its mount and then calls `onComplete`, which the `skipLabel` button does at once.
 * Both `onComplete` and `onCancel` must unmount it. A stray touch on the backdrop does not cancel.
 */
export function CountdownSheet({ title, message, skipLabel, skipIcon, onComplete, onCancel }) {
  const { t } = useTranslation();
  const store = useStore();
  const styles = useStyles();
  const remainingSeconds = useCountdown(COUNTDOWN_SECONDS, onComplete);

  useEffect(() => {
    playHaptic(store, 'impact');
  }, [store, remainingSeconds]);

  return (
    <ConfirmSheet
      title={title}
      isDismissable={false}
      action={{ label: skipLabel, icon: skipIcon, tone: 'emergency', onPress: () => onComplete() }}
      onCancel={onCancel}>
      <View
        accessible
        role="timer"
        aria-live="assertive"
        aria-label={t('common.secondsLeft', { count: remainingSeconds })}
        style={styles.ring}>
        <Text variant="displayLarge" color="emergency" allowFontScaling={false}>
          {remainingSeconds}
        </Text>
      </View>
      <Text isCentered>{message}</Text>
    </ConfirmSheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 120,
    height: 120,
    borderRadius: 60,
    borderWidth: 6,
    borderColor: colors.emergency,
    backgroundColor: colors.emergencyContainer,
  },
}));
