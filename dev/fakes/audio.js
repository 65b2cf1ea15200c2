export function createFakeAudio() {
  const audio = {
    isSirenPlaying: false,
    isRingtonePlaying: false,

    async startSiren() {
      audio.isSirenPlaying = true;
    },
    async stopSiren() {
      audio.isSirenPlaying = false;
    },
    async startRingtone() {
      audio.isRingtonePlaying = true;
    },
    async stopRingtone() {
      audio.isRingtonePlaying = false;
    },

    resetProcessState() {
      Object.assign(audio, { isSirenPlaying: false, isRingtonePlaying: false });
    },
  };
  return audio;
}
