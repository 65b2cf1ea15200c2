import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { createAudio } from '../../../src/adapters/audio.js';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: { getVolume: jest.fn(), setVolume: jest.fn() },
}));

let audio;
let player;
let volume;

function createPlayerMock() {
  const listeners = new Set();
  let isInCall = false;
  function setPlaying(playing) {
    player.playing = playing;
    listeners.forEach((listener) => listener({ isLoaded: true, isBuffering: false, playing }));
  }
  return {
    // Android plays even when a call holds the audio focus.
    play() {
      if (isInCall && Platform.OS === 'ios') {
        throw new Error('Audio session activation failed');
      }
      setPlaying(true);
    },
    startCall() {
      isInCall = true;
      setPlaying(false);
    },
    unplugHeadphones() {
      if (Platform.OS === 'ios') {
        setPlaying(false);
      }
    },
    pause: () => setPlaying(false),
    addListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
}

beforeEach(() => {
  audio = createAudio();
  player = createPlayerMock();
  volume = 0.3;
  createAudioPlayer.mockReturnValue(player);
  VolumeManager.getVolume.mockImplementation(async () => ({ volume }));
  VolumeManager.setVolume.mockImplementation(async (nextVolume) => {
    volume = nextVolume;
  });
});

test('the siren loops at maximum volume', async () => {
  await audio.startSiren();

  expect(player).toMatchObject({ playing: true, loop: true });
  expect(volume).toBe(1);
});

test('the siren plays on a silenced, locked phone', async () => {
  await audio.startSiren({ title: 'Loud alarm' });

  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, { title: 'Loud alarm' });
});

test('the volume from before the first start is restored', async () => {
  await audio.startSiren();
  await audio.startSiren();

  await audio.stopSiren();

  expect(volume).toBe(0.3);
});

test('a stop during the start leaves the siren silent', async () => {
  await Promise.all([audio.startSiren(), audio.stopSiren()]);

  expect(player.playing).toBe(false);
});

test('the siren continues when headphones are unplugged', async () => {
  await audio.startSiren();

  player.unplugHeadphones();

  expect(player.playing).toBe(true);
});

test('a call silences the siren', async () => {
  await audio.startSiren();

  player.startCall();

  expect(player.playing).toBe(false);
});

test('the siren plays when the phone refuses a volume change', async () => {
  VolumeManager.setVolume.mockRejectedValue(new Error('Do Not Disturb'));

  await audio.startSiren();

  expect(player.playing).toBe(true);
});

test('the ringtone plays at the current volume', async () => {
  await audio.startRingtone();

  expect(player.playing).toBe(true);
  expect(volume).toBe(0.3);
});
