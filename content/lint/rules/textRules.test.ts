import {
  compileTestExercises,
  compileTestTopic,
  createExerciseSource,
  lintExercise,
  listRuleMessages,
  matchOneMessage,
} from '@/test/contentFixtures';

import { balancedMarkup } from './balancedMarkup';
import { genericHelp } from './genericHelp';
import { germanNotation } from './germanNotation';
import { helpRevealsAnswer } from './helpRevealsAnswer';
import { promptLength } from './promptLength';
import { repeatedHelp } from './repeatedHelp';
import { spelling } from './spelling';
import { splitSentence } from './splitSentence';
import { stepCount } from './stepCount';
import { trueEquations } from './trueEquations';

describe('balanced-markup', () => {
  test('accepts closed markup', () => {
    expect(lintExercise(balancedMarkup, { prompt: '**<<dog>>** und ((M|mmm)), 3 < 4' })).toEqual(
      [],
    );
  });

  test.each(['**Igel', '<<dog', '((M|mmm)', 'Der @hedgehog schläft.'])('reports "%s"', (prompt) => {
    expect(lintExercise(balancedMarkup, { prompt })).toEqual(matchOneMessage('broken markup'));
  });
});

describe('german-notation', () => {
  test.each(['3 · 4 − 2', '2,50 €', '120 000', 'am 24.12.2025', 'Es sind 12. 3 fehlen.'])(
    'accepts "%s"',
    (prompt) => {
      expect(lintExercise(germanNotation, { prompt }, 'mathematics/4/zahlen')).toEqual([]);
    },
  );

  test.each(['3 x 4', '12 / 3', '9 - 2', '2.50 €', '2€', '120000', '120.000', '"Igel"'])(
    'reports %s',
    (prompt) => {
      expect(lintExercise(germanNotation, { prompt }, 'mathematics/4/zahlen')).toEqual(
        matchOneMessage('not German notation'),
      );
    },
  );
});

describe('prompt-length', () => {
  test.each([
    [1, 10],
    [2, 14],
    [3, 40],
  ])('accepts in grade %d a prompt of %d words', (grade, wordCount) => {
    expect(
      lintExercise(promptLength, { prompt: 'Wort + '.repeat(wordCount) }, `art/${grade}/farben`),
    ).toEqual([]);
  });

  test.each([
    [1, 11],
    [2, 15],
  ])('reports in grade %d a prompt of %d words', (grade, wordCount) => {
    expect(
      lintExercise(promptLength, { prompt: 'Wort '.repeat(wordCount) }, `art/${grade}/farben`),
    ).toEqual(matchOneMessage(`has ${wordCount} words`));
  });
});

describe('step-count', () => {
  test('accepts two steps in an exercise and one in its alternative route', () => {
    expect(lintExercise(stepCount, {})).toEqual([]);
  });

  test.each(['help', 'solution'])('reports a single %s step', (field) => {
    expect(lintExercise(stepCount, { [field]: ['Ein Schritt.'] })).toEqual(
      matchOneMessage(`${field} has one step`),
    );
  });
});

describe('split-sentence', () => {
  test('accepts equations without a full stop', () => {
    expect(lintExercise(splitSentence, { solution: ['8 + 2 = 10', '10 + 3 = 13'] })).toEqual([]);
  });

  test('reports a sentence that was split at its comma', () => {
    expect(lintExercise(splitSentence, { help: ['Erst zählen', 'dann rechnen.'] })).toEqual(
      matchOneMessage('ends in mid-sentence'),
    );
  });
});

describe('generic-help', () => {
  test('accepts help that says where to look', () => {
    expect(lintExercise(genericHelp, { help: ['Schau genau auf den Rücken.'] })).toEqual([]);
  });

  test.each(['Lies genau.', 'Hör noch einmal genau hin!'])('reports "%s"', (step) => {
    expect(lintExercise(genericHelp, { help: [step] })).toEqual(matchOneMessage('fits any task'));
  });
});

describe('repeated-help', () => {
  test('accepts a short sentence inside different steps', () => {
    expect(
      lintExercise(repeatedHelp, {
        help: ['Schau nach oben. Was siehst du?', 'Schau nach unten. Was siehst du?'],
      }),
    ).toEqual([]);
  });

  test('reports each step that another exercise has', () => {
    expect(listRuleMessages(repeatedHelp, { topics: [compileTestExercises([{}, {}])] })).toContain(
      '"Denke an den Garten." is also help in e1. Write help about this task.',
    );
  });
});

describe('help-reveals-answer', () => {
  const subtraction = { format: 'numberInput', equation: '12 − 7 = _', answer: 5 };

  test.each([
    ['contrasts the options', { help: ['Igel oder Fuchs?'] }],
    [
      'repeats a word of the prompt',
      { prompt: 'Hat der Igel Stacheln?', help: ['Stell dir den Igel vor.'] },
    ],
    ['uses the key as an operand', { ...subtraction, help: ['Zerlege die 7 in 2 und 5.'] }],
  ])('accepts help that %s', (_, fields) => {
    expect(lintExercise(helpRevealsAnswer, fields)).toEqual([]);
  });

  test.each([
    [{ help: ['Es ist der **Igel**.'] }, 'Igel'],
    [{ ...subtraction, help: ['10 − 5 = 5.'] }, '5'],
    [
      {
        format: 'tapImage',
        figure: { type: 'wordCards', words: ['Mia', 'rennt'] },
        answer: ['rennt'],
        help: ['Tippe auf rennt.'],
      },
      'rennt',
    ],
  ])('reports %j', (fields, answer) => {
    expect(lintExercise(helpRevealsAnswer, fields)).toEqual(
      matchOneMessage(`states the answer "${answer}"`),
    );
  });
});

describe('true-equations', () => {
  test('accepts a mistake that the sentence refutes', () => {
    expect(lintExercise(trueEquations, { solution: ['7 + 5 = 13 stimmt nicht.'] })).toEqual([]);
  });

  test('reports a false equation in a solution step', () => {
    expect(lintExercise(trueEquations, { solution: ['Also ist 7 + 5 = **13**.'] })).toEqual(
      matchOneMessage('"7 + 5 = 13" does not hold'),
    );
  });
});

describe('spelling', () => {
  const UNKNOWN_WORDS = { de: ['Hunt', 'horse', 'Schmet'], en: ['Pferd'] };

  function lintSpelling(fields, acceptedWords = []) {
    return listRuleMessages(spelling, {
      topics: [compileTestTopic({ acceptedWords, exercises: [createExerciseSource(fields)] })],
      isSpelledCorrectly: (word, language) => !UNKNOWN_WORDS[language].includes(word),
    });
  }

  test('accepts a word that the topic lists', () => {
    expect(lintSpelling({ wrong: ['Hunt'] }, ['Hunt'])).toEqual([]);
  });

  test('accepts English inside its markup', () => {
    expect(lintSpelling({ correct: '(<<horse>>) @horse' })).toEqual([]);
  });

  test('accepts a syllable of a word in the same task', () => {
    expect(lintSpelling({ prompt: 'Wie beginnt Schmetterling?', correct: 'Schmet' })).toEqual([]);
  });

  test.each([
    [{ prompt: 'Hunt und Hunt' }, '"Hunt" is not German'],
    [{ prompt: 'Wo ist horse?' }, '"horse" is not German'],
    [{ prompt: '<<Pferd>>' }, '"Pferd" is not British English'],
    [
      { format: 'clozeSelect', text: 'Der Hun_ bellt.', gaps: [['t', 'd']] },
      '"Hunt" is not German',
    ],
  ])('reports %j', (fields, expected) => {
    expect(lintSpelling(fields)).toEqual(matchOneMessage(expected));
  });
});
