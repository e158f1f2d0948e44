import { memoize } from 'es-toolkit';

import { parseMarkup, type TextSpan } from '@/domain/content/markup';

import { expandDates, expandOrdinals, expandTimes, expandYears } from './datesAndTimes';
import {
  decomposeFractions,
  expandEmergencyNumbers,
  expandFractions,
  expandMoney,
  expandNumbers,
  expandUnits,
  joinDigitGroups,
} from './quantities';
import { expandOperators, findPunctuationName } from './symbols';

interface Utterance {
  language: TextSpan['language'];
  text: string;
}

export type SpeechSegment = Utterance | { pauseMs: number };

const SYLLABLE_PAUSE_MS = 200;
const PAUSE_MS = 500;

/** Gaps, line breaks, ellipses and arrows, or a hyphen between two syllables. */
const PAUSE_PATTERNS: Record<Utterance['language'], RegExp> = {
  de: /([_\n…→□]|(?<=\p{L})-(?=\p{Ll}))/u,
  // English hyphens join words, as in "twenty-one".
  en: /([_\n…→□])/,
};

/** Each step may rely on the notation that later steps remove. */
const GERMAN_EXPANSIONS = [
  joinDigitGroups,
  decomposeFractions,
  expandMoney,
  expandTimes,
  expandDates,
  expandOrdinals,
  expandUnits,
  expandFractions,
  expandOperators,
  expandYears,
  expandEmergencyNumbers,
  expandNumbers,
];

/** Joins neighbouring spans of one language, since bold type may cut through a word or an equation. */
function listUtterances(markup: string): Utterance[] {
  const utterances: Utterance[] = [];
  for (const { language, spokenText } of parseMarkup(markup)) {
    const previous = utterances.at(-1);
    if (previous?.language === language) previous.text += spokenText;
    else utterances.push({ language, text: spokenText });
  }
  return utterances;
}

function splitAtPauses({ language, text }: Utterance): SpeechSegment[] {
  const words =
    language === 'de' ? GERMAN_EXPANSIONS.reduce((result, expand) => expand(result), text) : text;
  return words.split(PAUSE_PATTERNS[language]).flatMap((part, index): SpeechSegment[] => {
    const isSeparator = index % 2 === 1;
    if (isSeparator) return [{ pauseMs: part === '-' ? SYLLABLE_PAUSE_MS : PAUSE_MS }];
    const spokenText = part
      .replace(/[„“”"]/g, '')
      .replace(/^[\s.,:;!?]+| (?=[.,!?])/g, '')
      .trim();
    return /[\p{L}\d]/u.test(spokenText) ? [{ language, text: spokenText }] : [];
  });
}

/** Keeps only the first pause between two utterances, and none at either end. */
function removeExtraPauses(segments: SpeechSegment[]): SpeechSegment[] {
  const isUtterance = segments.map((segment) => 'text' in segment);
  return segments.filter(
    (_, index) =>
      isUtterance[index] || (isUtterance[index - 1] && isUtterance.includes(true, index)),
  );
}

/** Turns exercise text into what a teacher would say; empty when there is nothing to say. */
export const createSpeech = memoize((markup: string): SpeechSegment[] => {
  const text = markup
    .normalize('NFC')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  return removeExtraPauses(
    listUtterances(findPunctuationName(text) ?? text).flatMap(splitAtPauses),
  );
});
