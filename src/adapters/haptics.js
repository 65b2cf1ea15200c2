import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

const FEEDBACK_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

const RING_PATTERN_MS = [0, 1000, 1000];

export const haptics = {
  playFeedback(kind) {
    // A phone without a haptic engine must not fail the action that the feedback accompanies.
    FEEDBACK_PLAYERS[kind]().catch(() => {});
  },
  /** Vibrates like an incoming call until `stopVibration`. */
  startVibration: () => Vibration.vibrate(RING_PATTERN_MS, true),
  stopVibration: () => Vibration.cancel(),
};
