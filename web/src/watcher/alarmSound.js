const BEEP_FREQUENCIES_HZ = [988, 784, 988, 784];
const BEEP_DURATION_S = 0.18;
const BEEP_INTERVAL_S = 0.24;
const VOLUME = 0.4;

const audioEvents = new EventTarget();
let audioContext = null;

function announceAudioState() {
  audioEvents.dispatchEvent(new Event('change'));
}

function enableAudio() {
  // Safari mutes Web Audio with the silent switch, unless the session is for playback.
  if (navigator.audioSession) {
    navigator.audioSession.type = 'playback';
  }
  audioContext ??= new AudioContext();
  audioContext.onstatechange = announceAudioState;
  audioContext.resume().then(announceAudioState);
}

/** Browsers start audio only during a user gesture, and may suspend it again in the background. */
export function enableAudioOnClick() {
  document.addEventListener('click', enableAudio);
}

export function isAudioEnabled() {
  return audioContext?.state === 'running';
}

export function subscribeToAudioState(onChange) {
  audioEvents.addEventListener('change', onChange);
  return () => audioEvents.removeEventListener('change', onChange);
}

export function playAlarm() {
  const gain = new GainNode(audioContext, { gain: VOLUME });
  gain.connect(audioContext.destination);
  BEEP_FREQUENCIES_HZ.forEach((frequency, index) => {
    const oscillator = new OscillatorNode(audioContext, { type: 'square', frequency });
    const startTimeS = audioContext.currentTime + index * BEEP_INTERVAL_S;
    oscillator.connect(gain);
    oscillator.start(startTimeS);
    oscillator.stop(startTimeS + BEEP_DURATION_S);
  });
  navigator.vibrate?.([400, 150, 400]);
}
