export function createFakeAudio() {
  let pauseListener = null;

  const audio = {
    isSirenPlaying: false,
    isRingtonePlaying: false,

    async startSiren({ onPauseChange } = {}) {
      pauseListener = onPauseChange;
      audio.isSirenPlaying = true;
    },
    async stopSiren() {
      pauseListener = null;
      audio.isSirenPlaying = false;
    },
    async startRingtone() {
      audio.isRingtonePlaying = true;
    },
    async stopRingtone() {
      audio.isRingtonePlaying = false;
    },

    /** A call pauses the siren, and its end resumes it. */
    setCallActive(isActive) {
      if (pauseListener) {
        audio.isSirenPlaying = !isActive;
        pauseListener(isActive);
      }
    },
    resetProcessState() {
      pauseListener = null;
      Object.assign(audio, { isSirenPlaying: false, isRingtonePlaying: false });
    },
  };
  return audio;
}
