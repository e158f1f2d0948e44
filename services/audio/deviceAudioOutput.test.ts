import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createDeviceAudioOutput } from './deviceAudioOutput';

jest.useFakeTimers();

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const BACKGROUND_SOUND = 9;
const GREETING = { text: 'Hallo', language: 'de' };

let players;
let audio;

function createFakePlayer(source) {
  const player = {
    source,
    isPlaying: false,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: () => (player.isPlaying = true),
    pause: () => (player.isPlaying = false),
    remove: jest.fn(),
    release: jest.fn(),
  };
  players.push(player);
  return player;
}

const listPlayingSources = () =>
  players.filter(({ isPlaying }) => isPlaying).map(({ source }) => source);
const emitPlayerStatus = async (status) => players.at(-1).addListener.mock.lastCall[1](status);
const emitSpeechEvent = async (callbackName) => Speech.speak.mock.lastCall[1][callbackName]();

beforeEach(() => {
  jest.clearAllMocks();
  players = [];
  createAudioPlayer.mockImplementation(createFakePlayer);
  audio = createDeviceAudioOutput(BACKGROUND_SOUND);
});

test('plays in the silent mode of iOS', () => {
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('replaces the playing clip and releases its player', () => {
  audio.playClips([1]);
  audio.playClips([2]);
  expect(listPlayingSources()).toEqual([2]);
  expect(players[0].release).toHaveBeenCalledTimes(1);
});

test.each([{ didJustFinish: true }, { error: 'Damaged file' }])(
  'continues with the next clip after the status %j',
  async (status) => {
    audio.playClips([1, 2]);
    await emitPlayerStatus(status);
    expect(listPlayingSources()).toEqual([2]);
  },
);

test('drops the remaining clips when stopped', async () => {
  const playback = audio.playClips([1, 2]);
  audio.stopPlayback();
  await playback;
  expect(listPlayingSources()).toEqual([]);
});

test.each(['onDone', 'onError'])(
  'starts a clip only after %s of the utterance before it',
  async (callbackName) => {
    audio.playClips([GREETING, 1]);
    expect(listPlayingSources()).toEqual([]);
    await emitSpeechEvent(callbackName);
    expect(listPlayingSources()).toEqual([1]);
  },
);

test('skips an utterance that has not started after 4 seconds', async () => {
  audio.playClips([GREETING, 1]);
  await jest.advanceTimersByTimeAsync(4_000);
  expect(listPlayingSources()).toEqual([1]);
});

test('waits for a started utterance that lasts longer than 4 seconds', async () => {
  audio.playClips([GREETING, 1]);
  await emitSpeechEvent('onStart');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(listPlayingSources()).toEqual([]);
});

test('stops the device voice for a clip', () => {
  audio.speakText('Hallo', 'de');
  audio.playClips([1]);
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test("leaves the next screen's utterance audible on stopSpeech", () => {
  audio.playClips([GREETING]);
  audio.stopSpeech();
  expect(Speech.stop).not.toHaveBeenCalled();
});

test('stops a cancelled utterance that the engine starts late', async () => {
  audio.speakText('Hallo', 'de');
  audio.stopSpeech();
  await emitSpeechEvent('onStart');
  expect(Speech.stop).toHaveBeenCalledTimes(2);
});

test('resolves when the audio session cannot be activated', async () => {
  createAudioPlayer.mockImplementation((source) => ({
    ...createFakePlayer(source),
    play() {
      throw new Error('Session activation failed');
    },
  }));
  await expect(audio.playClips([1])).resolves.toBeUndefined();
});

test('keeps the background sound when clips stop', () => {
  audio.setBackgroundSound(true);
  audio.playClips([1]);
  audio.stopPlayback();
  expect(listPlayingSources()).toEqual([BACKGROUND_SOUND]);
});

test('releases the stopped background sound, so that the system cannot resume it', () => {
  audio.setBackgroundSound(true);
  audio.setBackgroundSound(false);
  expect(players[0].release).toHaveBeenCalledTimes(1);
});

test('plays the background sound again after it was stopped', () => {
  audio.setBackgroundSound(true);
  audio.setBackgroundSound(false);
  audio.setBackgroundSound(true);
  expect(players.map(({ isPlaying }) => isPlaying)).toEqual([false, true]);
});
