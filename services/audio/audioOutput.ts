/** A bundled asset or a file address. */
export type AudioSource = number | { uri: string };

/** A line for the device voice. */
export interface Utterance {
  text: string;
  language: 'de' | 'en';
}

export type Clip = AudioSource | Utterance;

/** Plays one clip or utterance at a time: each call replaces what is playing or loading. */
export interface AudioOutput {
  /** Plays `clips` in order and skips one that fails. Resolves when they end or are stopped. */
  playClips(clips: Clip[]): Promise<void>;
  /** Speaks with the device voice. */
  speakText(text: string, language: Utterance['language']): void;
  /** Stops clips and speech. */
  stopPlayback(): void;
  /** Stops only `speakText`, so a screen that loses focus leaves the next one's clips audible. */
  stopSpeech(): void;
  /** The background sound is independent of clips and speech. */
  setBackgroundSound(isPlaying: boolean): void;
}
