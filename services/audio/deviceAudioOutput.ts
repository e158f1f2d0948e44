import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import type { AudioOutput, AudioSource } from './audioOutput';

const SPEECH_LOCALES = { de: 'de-DE', en: 'en-GB' };
const SPEECH_RATE = 0.95;
const BACKGROUND_VOLUME = 0.3;

/** On iOS, a player that deactivates the audio session would cut off the device voice. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

export function createDeviceAudioOutput(backgroundSound: AudioSource): AudioOutput {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  let cancelClip: (() => void) | null = null;
  let backgroundPlayer: AudioPlayer | null = null;

  function playSequence([source, ...laterSources]: AudioSource[], onEnd: () => void): void {
    if (source === undefined) return onEnd();
    const player = createAudioPlayer(source, PLAYER_OPTIONS);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.didJustFinish || status.error) continueWith(laterSources);
    });

    function continueWith(sources: AudioSource[]): void {
      cancelClip = null;
      subscription.remove();
      releasePlayer(player);
      playSequence(sources, onEnd);
    }

    cancelClip = () => continueWith([]);
    player.play();
  }

  function stopSpeech(): void {
    void Speech.stop();
  }

  function stopPlayback(): void {
    cancelClip?.();
    stopSpeech();
  }

  return {
    stopPlayback,
    stopSpeech,
    playClips(sources) {
      stopPlayback();
      return new Promise((resolve) => playSequence(sources, resolve));
    },
    speakText(text, language) {
      stopPlayback();
      Speech.speak(text, { language: SPEECH_LOCALES[language], rate: SPEECH_RATE });
    },
    setBackgroundSound(isPlaying) {
      if (!isPlaying) return backgroundPlayer?.pause();
      backgroundPlayer ??= createAudioPlayer(backgroundSound, PLAYER_OPTIONS);
      backgroundPlayer.loop = true;
      backgroundPlayer.volume = BACKGROUND_VOLUME;
      backgroundPlayer.play();
    },
  };
}
