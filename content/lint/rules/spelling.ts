import path from 'node:path';

import { uniqBy } from 'es-toolkit';

import { GAP_MARKER } from '@/domain/content/markup';

import type { CompiledTask } from '../../build/compileTopic';
import { extendLocation, type YamlPath } from '../../source/problem';
import { readTextFile } from '../../source/yamlFile';
import { listChoices } from '../choices';
import { defineTopicRule, type LintContext } from '../rule';
import type { SpellChecker } from '../spellChecker';
import { getTextInLanguage, listTaskTexts, type TaskText } from '../taskTexts';

interface Word {
  text: string;
  language: 'de' | 'en';
  path: YamlPath;
}

const LANGUAGES = ['de', 'en'] as const;
const LANGUAGE_NAMES = { de: 'German', en: 'British English' };
/** Shorter strings are letters and sounds: "ck", "sch". */
const MIN_WORD_LENGTH = 4;
/** First names and school terms that many topics use. */
const COMMON_ACCEPTED_WORDS = readTextFile(path.join(__dirname, '..', 'acceptedWords.txt'));

function splitWords(text: string): string[] {
  return text.replace(/[’']s\b/g, '').match(/[\p{L}\d_…-]+(?:[’']\p{L}+)?/gu) ?? [];
}

/** Lists the texts of the task, with the key filled into each gap inside a word of a cloze text. */
function listTexts({ task, exercise }: CompiledTask): TaskText[] {
  const texts = listTaskTexts(task);
  if (exercise.format !== 'clozeSelect') return texts;
  const parts = exercise.text.split(GAP_MARKER);
  const filledParts = parts.map((part, index) => {
    const isInsideWord = /\p{L}$/u.test(part) || /^\p{L}/u.test(parts[index + 1] ?? '');
    return isInsideWord ? part + (exercise.answer[index] ?? '') : `${part} `;
  });
  return [...texts, { path: ['text'], markup: filledParts.join('') }];
}

function listWords(task: CompiledTask): Word[] {
  return listTexts(task)
    .flatMap(({ markup, path: textPath }) =>
      LANGUAGES.flatMap((language) =>
        splitWords(getTextInLanguage(markup, language)).map((text) => ({
          text,
          language,
          path: textPath,
        })),
      ),
    )
    .filter(({ text }) => text.length >= MIN_WORD_LENGTH && !/[\d_…]|^-|-$/.test(text));
}

function isKnownWord(
  { text, language, path: wordPath }: Word,
  isSpelledCorrectly: SpellChecker,
): boolean {
  // Labels and most figure fields have no markup that could mark their language.
  const languages = wordPath.some((field) => /^label$|figure$/i.test(String(field)))
    ? LANGUAGES
    : [language];
  return languages.some(
    (candidate) =>
      isSpelledCorrectly(text, candidate) ||
      isSpelledCorrectly(text.replaceAll('-', ''), candidate) ||
      text
        .split('-')
        .every((part) => part.length < MIN_WORD_LENGTH || isSpelledCorrectly(part, candidate)),
  );
}

function listUnknownWords(task: CompiledTask, isSpelledCorrectly: SpellChecker): Word[] {
  const words = listWords(task);
  const unknownWords = words.filter((word) => !isKnownWord(word, isSpelledCorrectly));
  const knownTexts = words
    .filter((word) => !unknownWords.includes(word))
    .map(({ text }) => text.toLowerCase());
  const isSyllableOrStem = ({ text }: Word): boolean =>
    knownTexts.some(
      (knownText) => knownText.length > text.length && knownText.includes(text.toLowerCase()),
    );
  // A generator computes its misspelled distractors, so no topic file could list them.
  const computedTexts = task.generatorName
    ? listChoices(task.exercise).flatMap(({ distractors }) =>
        distractors.flatMap(({ value }) => splitWords(value)),
      )
    : [];
  return unknownWords.filter(
    (word) => !isSyllableOrStem(word) && !computedTexts.includes(word.text),
  );
}

export const spelling = defineTopicRule('spelling', ({ source, tasks }, context: LintContext) => {
  const acceptedWords = new Set(
    splitWords([COMMON_ACCEPTED_WORDS, ...source.acceptedWords].join(' ').toLowerCase()),
  );
  const isSpelledCorrectly: SpellChecker = (word, language) =>
    [word, word.replace(/s$/, '')].some((form) => acceptedWords.has(form.toLowerCase())) ||
    context.isSpelledCorrectly(word.replace('’', "'"), language);
  const findings = tasks.flatMap((task) =>
    listUnknownWords(task, isSpelledCorrectly).map(({ text, language, path: wordPath }) => {
      const isUnmarkedEnglish =
        task.exercise.topicId.startsWith('english') && isSpelledCorrectly(text, 'en');
      const repair = isUnmarkedEnglish
        ? 'Put English inside <<…>>.'
        : 'Correct it or list it under acceptedWords.';
      return {
        ...extendLocation(task.location, wordPath),
        message: `"${text}" is not ${LANGUAGE_NAMES[language]}. ${repair}`,
      };
    }),
  );
  return uniqBy(findings, ({ message }) => message);
});
