import { useSyncExternalStore } from 'react';

const BEEP_FREQUENCIES_HZ = [880, 660, 880, 660];
const BEEP_DURATION_S = 0.22;
const CYCLE_DURATION_S = 1.8;
const VOLUME = 0.6;
// A context that is allowed to play is also suspended for a moment after its creation.
const START_TIMEOUT_MS = 500;

const audioContext = new AudioContext();
const stateListeners = new Set();
let soundState = 'starting';

function updateSoundState() {
  soundState = audioContext.state === 'running' ? 'on' : 'blocked';
  stateListeners.forEach((notifyListener) => notifyListener());
}

/** Browsers allow sound only after a gesture, so every gesture tries to turn it on. */
export function initializeSound() {
  audioContext.addEventListener('statechange', updateSoundState);
  setTimeout(updateSoundState, START_TIMEOUT_MS);
  for (const eventName of ['click', 'keyup']) {
    window.addEventListener(eventName, () => audioContext.resume(), { capture: true });
  }
}

function createToneBuffer() {
  const { sampleRate } = audioContext;
  const buffer = audioContext.createBuffer(1, CYCLE_DURATION_S * sampleRate, sampleRate);
  const sampleCount = Math.floor(BEEP_DURATION_S * sampleRate);
  BEEP_FREQUENCIES_HZ.forEach((frequencyHz, beepIndex) => {
    const samples = Float32Array.from({ length: sampleCount }, (_, index) => {
      // The fade at each end prevents a click.
      const envelope = Math.min(1, 8 * Math.sin((Math.PI * index) / sampleCount));
      return VOLUME * envelope * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate);
    });
    buffer.copyToChannel(samples, 0, beepIndex * sampleCount);
  });
  return buffer;
}

function startTone({ loop }) {
  const source = new AudioBufferSourceNode(audioContext, { buffer: createToneBuffer(), loop });
  source.connect(audioContext.destination);
  source.start();
  return source;
}

/** Returns a function that stops the alarm. It loops without timers, which background tabs delay. */
export function startAlarmSound() {
  const source = startTone({ loop: true });
  return () => source.stop();
}

export function playTestTone() {
  startTone({ loop: false });
}

function subscribeToState(listener) {
  stateListeners.add(listener);
  return () => stateListeners.delete(listener);
}

/** Returns 'starting', 'on' or 'blocked'. */
export function useSoundState() {
  return useSyncExternalStore(subscribeToState, () => soundState);
}
