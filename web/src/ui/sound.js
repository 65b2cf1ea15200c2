import { useSyncExternalStore } from 'react';

const ALARM_TONE = { frequenciesHz: [880, 660, 880, 660], volume: 0.9 };
const MESSAGE_TONE = { frequenciesHz: [784, 1047], volume: 0.3 };
const BEEP_DURATION_S = 0.22;
const CYCLE_DURATION_S = 1.8;
// A new AudioContext is briefly 'suspended' even if autoplay is allowed, so 'blocked' is reported
// only after this timeout.
const START_TIMEOUT_MS = 500;

const stateListeners = new Set();
let audioContext = null;
let soundState = 'blocked';
let isMessageTonePlaying = false;

function setSoundState(nextState) {
  soundState = nextState;
  stateListeners.forEach((notifyListener) => notifyListener());
}

function updateSoundState() {
  setSoundState(audioContext.state === 'running' ? 'on' : 'blocked');
}

/** Creates the audio context. Before a gesture, the browser may keep it suspended. */
export function initializeSound() {
  // Safari mutes Web Audio with the silent switch, unless the session is for playback.
  if (navigator.audioSession) {
    navigator.audioSession.type = 'playback';
  }
  audioContext = new AudioContext();
  audioContext.addEventListener('statechange', updateSoundState);
  setSoundState('starting');
  setTimeout(updateSoundState, START_TIMEOUT_MS);
}

function enableSound() {
  if (!audioContext) {
    initializeSound();
  }
  audioContext.resume();
}

/** Browsers allow sound only after a gesture, and may suspend it again in the background. */
export function enableSoundOnGesture() {
  for (const eventName of ['click', 'keyup']) {
    window.addEventListener(eventName, enableSound, { capture: true });
  }
}

function createToneBuffer({ frequenciesHz, volume }) {
  const { sampleRate } = audioContext;
  const buffer = audioContext.createBuffer(1, CYCLE_DURATION_S * sampleRate, sampleRate);
  const sampleCount = Math.floor(BEEP_DURATION_S * sampleRate);
  frequenciesHz.forEach((frequencyHz, beepIndex) => {
    const samples = Float32Array.from({ length: sampleCount }, (_, index) => {
      // `envelope` fades each beep in and out, which prevents an audible click.
      const envelope = Math.min(1, 8 * Math.sin((Math.PI * index) / sampleCount));
      return volume * envelope * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate);
    });
    buffer.copyToChannel(samples, 0, beepIndex * sampleCount);
  });
  return buffer;
}

function startTone(tone, { loop }) {
  const source = new AudioBufferSourceNode(audioContext, { buffer: createToneBuffer(tone), loop });
  source.connect(audioContext.destination);
  source.start();
  return source;
}

/** Returns a function that stops the alarm. It loops without timers, which background tabs delay. */
export function startAlarmSound() {
  const source = startTone(ALARM_TONE, { loop: true });
  return () => source.stop();
}

export function playTestTone() {
  startTone(ALARM_TONE, { loop: false });
}

/** Plays one tone at a time: in a surge, overlapping ones would clip and mask the alarm. */
export function playMessageTone() {
  // A suspended context would play the tone at the next gesture.
  if (soundState === 'on' && !isMessageTonePlaying) {
    isMessageTonePlaying = true;
    startTone(MESSAGE_TONE, { loop: false }).addEventListener('ended', () => {
      isMessageTonePlaying = false;
    });
  }
}

function subscribeToState(listener) {
  stateListeners.add(listener);
  return () => stateListeners.delete(listener);
}

/** Returns 'starting', 'on' or 'blocked'. */
export function useSoundState() {
  return useSyncExternalStore(subscribeToState, () => soundState);
}
