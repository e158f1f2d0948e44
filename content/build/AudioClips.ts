import type { ListenSource, Phrase } from '../source/exerciseSource';
import { hashText } from '../source/hash';
import { createSpeech, type SpeechSegment } from '../speech/createSpeech';

const SILENCE: SpeechSegment[] = [{ pauseMs: 300 }];

function addClip<Description>(clips: Map<string, Description>, description: Description): string {
  const audioFile = `${hashText(JSON.stringify(description))}.mp3`;
  clips.set(audioFile, description);
  return audioFile;
}

/** Collects descriptions of audio clips by file name. Equal descriptions share a name. */
export class AudioClips {
  readonly speech = new Map<string, SpeechSegment[]>();
  readonly tones = new Map<string, Phrase[]>();

  /** Returns the file name, or undefined when `markups` have nothing to say. */
  addOptionalSpeech(...markups: string[]): string | undefined {
    const segments = createSpeech(markups.join('\n'));
    return segments.length > 0 ? addClip(this.speech, segments) : undefined;
  }

  addSpeech(markup: string): string {
    return this.addOptionalSpeech(markup) ?? addClip(this.speech, SILENCE);
  }

  addSound(listen: ListenSource): string {
    return typeof listen === 'string'
      ? this.addSpeech(listen)
      : addClip(this.tones, [listen].flat());
  }
}
