/** A bundled asset or a file address. */
export type AudioSource = number | { uri: string };

/** Plays one clip or utterance at a time: each call replaces what is playing or loading. */
export interface AudioOutput {
  /** Plays `sources` in order. Resolves when they have ended or were replaced or stopped. */
  playClips(sources: AudioSource[]): Promise<void>;
  /** Speaks with the device voice. */
  speakText(text: string, language: 'de' | 'en'): void;
  /** Stops clips and speech. */
  stopPlayback(): void;
  /** Stops the device voice only, so a screen that loses focus leaves the next one audible. */
  stopSpeech(): void;
  /** The background sound is independent of clips and speech. */
  setBackgroundSound(isPlaying: boolean): void;
}
