import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { createTaskQueue } from './support/taskQueue.js';
import { resolveOrNull } from './support/timeout.js';
import ringtoneSource from '../../assets/sounds/ringtone.wav';
import sirenSource from '../../assets/sounds/siren.wav';

const VOLUME_TIMEOUT_MS = 1000;

async function startLoop(source) {
  // On iOS `playsInSilentMode` defaults to false, although the documentation says otherwise.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  const player = createAudioPlayer(source);
  player.loop = true;
  player.play();
  return player;
}

function releasePlayer(player) {
  player.pause();
  player.remove();
  player.release();
}

/** Returns the function that restores the volume. A VolumeManager error is ignored. */
async function maximizeVolume() {
  const previousSetting = await resolveOrNull(VolumeManager.getVolume(), VOLUME_TIMEOUT_MS);
  await resolveOrNull(VolumeManager.setVolume(1), VOLUME_TIMEOUT_MS);
  return () =>
    previousSetting &&
    resolveOrNull(VolumeManager.setVolume(previousSetting.volume), VOLUME_TIMEOUT_MS);
}

function resumePlayer(player) {
  try {
    player.play();
  } catch {
    // iOS refuses to play during a phone call.
  }
}

function watchPauses(player, onPauseChange) {
  return player.addListener('playbackStatusUpdate', ({ isLoaded, isBuffering, playing }) => {
    const isPaused = isLoaded && !isBuffering && !playing;
    onPauseChange?.(isPaused);
    // Only iOS pauses when headphones are unplugged, as they may be in a struggle. Android pauses
    // for a call and resumes after it, and its `play` would sound over the call.
    if (isPaused && Platform.OS === 'ios') {
      resumePlayer(player);
    }
  });
}

async function playSiren({ title, onPauseChange } = {}) {
  const player = await startLoop(sirenSource);
  const subscription = watchPauses(player, onPauseChange);
  // Without lock screen controls, Android ends background playback after about 3 minutes.
  player.setActiveForLockScreen(true, { title });
  const restoreVolume = await maximizeVolume();

  return async () => {
    subscription.remove();
    player.clearLockScreenControls();
    releasePlayer(player);
    await restoreVolume();
  };
}

async function playRingtone() {
  const player = await startLoop(ringtoneSource);
  return () => releasePlayer(player);
}

/** `playSound` resolves to the function that stops it. A stop waits for a start in progress. */
function createSoundControls(playSound) {
  const enqueueTask = createTaskQueue();
  let stopPlayback = null;
  return {
    startSound: (options) =>
      enqueueTask(async () => {
        stopPlayback ??= await playSound(options);
      }),
    stopSound: () =>
      enqueueTask(async () => {
        await stopPlayback?.();
        stopPlayback = null;
      }),
  };
}

export function createAudio() {
  const siren = createSoundControls(playSiren);
  const ringtone = createSoundControls(playRingtone);
  return {
    /** Takes `{title, onPauseChange(isPaused)}`. The lock screen shows `title`. */
    startSiren: siren.startSound,
    stopSiren: siren.stopSound,
    startRingtone: ringtone.startSound,
    stopRingtone: ringtone.stopSound,
  };
}
