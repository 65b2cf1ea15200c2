export function createFakeHaptics() {
  const haptics = {
    /** The `kind` of each `playFeedback` call. */
    playedFeedback: [],
    isVibrating: false,

    playFeedback(kind) {
      haptics.playedFeedback.push(kind);
    },
    startVibration() {
      haptics.isVibrating = true;
    },
    stopVibration() {
      haptics.isVibrating = false;
    },

    resetProcessState: () => haptics.stopVibration(),
  };
  return haptics;
}
