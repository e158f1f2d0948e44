import { createContentDirectory, writeContentFile } from '@/test/contentFixtures';

import { compileTopics } from '../build/compileTopic';
import { formatProblems } from './formatProblems';

const TOPIC_YAML = `title: Käfer
order: 1
picture: beetle
competenceArea: Lesen
exercises:
  - id: beine
    difficulty: 1
    format: singleChoice
    prompt: |
      Zähle die Beine.
      Wie viele sind es?
    correct: 6
    wrong: [4, 8]
    help:
      - Zähle links.
    solution: [Es sind sechs.]
    altRoute: links
`;

function compileText(text, fileName = 'kaefer.yaml') {
  const { topics, problems } = compileTopics([
    writeContentFile(createContentDirectory(), `german/1/${fileName}`, text),
  ]);
  return {
    title: topics[0]?.topic.title,
    exercise: topics[0]?.tasks[0]?.exercise,
    report: formatProblems(problems),
  };
}

describe('reading a topic file', () => {
  test.each([
    ['Windows line ends', TOPIC_YAML.replaceAll('\n', '\r\n')],
    ['a byte-order mark', `\uFEFF${TOPIC_YAML}`],
    ['decomposed umlauts', TOPIC_YAML.normalize('NFD')],
  ])('gives the same result with %s', (_, text) => {
    expect(compileText(text)).toEqual({
      title: 'Käfer',
      exercise: compileText(TOPIC_YAML).exercise,
      report: '',
    });
  });

  test('keeps the sign of "+3" and the dot of "1."', () => {
    const { exercise } = compileText(TOPIC_YAML.replace('[4, 8]', '[+3, 1.]'));

    expect(exercise.options.map(({ value }) => value)).toEqual(['6', '+3', '1.']);
  });

  test.each([
    ['correct: 6', 'correct: Tipp: 6', ':12 [yaml-syntax]'],
    ['correct: 6', 'correct: **6**', ':12 [yaml-syntax] Quote text that starts with "*".'],
    ['[4, 8]', '[2,50 €, 3 €]', ':13 [yaml-syntax] A decimal comma'],
    [
      'Zähle links.',
      'Tipp: Zähle.',
      ':15 [schema] beine: help.0 must be of type string, not {"Tipp":"Zähle."}. Put the text in quotes.',
    ],
    ['    correct: 6\n', '', ':6 [schema] beine: correct is missing. Add it.'],
    [
      'correct: 6',
      'correct: { label: Uhr, figure: { type: clock, hour: 3 } }',
      ':12 [schema] beine: correct.figure.minute is missing.',
    ],
    [
      'correct: 6',
      'correct: { text: ja, gern }',
      ':12 [schema] beine: correct has the unknown field "gern".',
    ],
  ])('names the line when "%s" becomes "%s"', (original, replacement, expected) => {
    expect(compileText(TOPIC_YAML.replace(original, replacement)).report).toContain(
      `kaefer.yaml${expected}`,
    );
  });

  test('rejects a file that is not UTF-8', () => {
    expect(compileText(Buffer.from(TOPIC_YAML, 'latin1')).report).toContain(
      'kaefer.yaml:1 [encoding]',
    );
  });

  test('rejects a file name that is not a slug', () => {
    expect(compileText(TOPIC_YAML, 'Käfer.yaml').report).toContain('[file-name]');
  });
});
