import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import type { AudioOutput, AudioSource, Clip, Utterance } from './audioOutput';

const SPEECH_RATE = 0.95;
/** Once Android has recreated the activity, expo-speech neither speaks nor reports an error. */
const SPEECH_START_TIMEOUT_MS = 4_000;
const BACKGROUND_VOLUME = 0.3;

/** On iOS, a player that deactivates the audio session would cut off the device voice. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

/** Returns false when iOS refuses to activate the audio session, as it does during a call. */
function startPlayer(player: AudioPlayer): boolean {
  try {
    player.play();
    return true;
  } catch {
    return false;
  }
}

function releasePlayer(player: AudioPlayer): void {
  // `remove` only unregisters the player, which would keep playing.
  player.pause();
  player.remove();
  player.release();
}

function playSource(source: AudioSource, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const player = createAudioPlayer(source, PLAYER_OPTIONS);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.didJustFinish || status.error) finishClip();
    });

    function finishClip(): void {
      signal.removeEventListener('abort', finishClip);
      subscription.remove();
      releasePlayer(player);
      resolve();
    }

    signal.addEventListener('abort', finishClip);
    if (!startPlayer(player)) finishClip();
  });
}

function speakUtterance({ text, language }: Utterance, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const startTimeout = setTimeout(stopUtterance, SPEECH_START_TIMEOUT_MS);
    let isFinished = false;
    function finishUtterance(): void {
      isFinished = true;
      clearTimeout(startTimeout);
      signal.removeEventListener('abort', stopUtterance);
      resolve();
    }

    function stopUtterance(): void {
      void Speech.stop();
      finishUtterance();
    }

    signal.addEventListener('abort', stopUtterance);
    Speech.speak(text, {
      // Android builds its locale from a bare language code and would not recognise "de-DE".
      language,
      rate: SPEECH_RATE,
      // Android queues utterances while its engine starts, and `stop` does not clear that queue.
      onStart: () => (isFinished ? stopUtterance() : clearTimeout(startTimeout)),
      onDone: finishUtterance,
      onStopped: finishUtterance,
      onError: finishUtterance,
    });
  });
}

async function playSequence(clips: Clip[], signal: AbortSignal): Promise<void> {
  for (const clip of clips) {
    if (signal.aborted) return;
    const isUtterance = typeof clip === 'object' && 'text' in clip;
    await (isUtterance ? speakUtterance(clip, signal) : playSource(clip, signal));
  }
}

export function createDeviceAudioOutput(backgroundSound: AudioSource): AudioOutput {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  let playback: AbortController | null = null;
  let speechPlayback: AbortController | null = null;
  let backgroundPlayer: AudioPlayer | null = null;

  function playClips(clips: Clip[]): Promise<void> {
    playback?.abort();
    playback = new AbortController();
    return playSequence(clips, playback.signal);
  }

  return {
    playClips,
    speakText(text, language) {
      void playClips([{ text, language }]);
      speechPlayback = playback;
    },
    stopPlayback: () => playback?.abort(),
    stopSpeech: () => speechPlayback?.abort(),
    setBackgroundSound(isPlaying) {
      if (!isPlaying) {
        // expo-audio resumes a player that the system once interrupted, even after `pause`.
        if (backgroundPlayer) releasePlayer(backgroundPlayer);
        backgroundPlayer = null;
        return;
      }
      backgroundPlayer ??= createAudioPlayer(backgroundSound, PLAYER_OPTIONS);
      backgroundPlayer.loop = true;
      backgroundPlayer.volume = BACKGROUND_VOLUME;
      startPlayer(backgroundPlayer);
    },
  };
}
