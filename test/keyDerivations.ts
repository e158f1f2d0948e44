import { sum } from 'es-toolkit';

import { getPlainText } from '@/content/build/text';

const ROUNDING_UNITS = {
  Zehner: 10,
  Hunderter: 100,
  Tausender: 1000,
  Zehntausender: 10_000,
  Hunderttausender: 100_000,
};
const RIDDLE_OPERATORS = { addiere: '+', subtrahiere: '−', multipliziere: '·', dividiere: ':' };

/** Fills each triple of a stone and the two below it in which only one number is missing. */
function solveNumberWall(rows) {
  const stones = rows.flat().map((stone) => (typeof stone === 'number' ? stone : NaN));
  const triples =
    rows.length === 2
      ? [[0, 1, 2]]
      : [
          [0, 1, 2],
          [1, 3, 4],
          [2, 4, 5],
        ];
  for (const [top, left, right] of [...triples, ...triples]) {
    stones[top] ||= stones[left] + stones[right];
    stones[left] ||= stones[top] - stones[right];
    stones[right] ||= stones[top] - stones[left];
  }
  return stones[rows.flat().indexOf('?')];
}

/** Reads a written calculation as "314 · 6 = 1884", with "?" for an empty result. */
function readColumns({ rows }) {
  const texts = rows.filter(({ isCarry }) => !isCarry).map(({ text }) => text.replace('·', ' · '));
  return `${texts.slice(0, -1).join(' ')} = ${texts.at(-1) || '?'}`.replace(/ +/g, ' ');
}

/** Reads "multipliziere ich mit 7" as "· 7". */
function readOperation(text) {
  const words = text.split(' ');
  return `${RIDDLE_OPERATORS[words[0]]} ${words.at(-1)}`;
}

/** States that the differences of `numbers` are constant or alternate. */
function describeSequence(numbers) {
  return numbers
    .slice(2)
    .map((number, index) => `${number} − ${numbers[index]}`)
    .join(' = ');
}

function countPerimeter(rows) {
  const columns = [...rows[0]].map((_, index) => rows.map((row) => row[index]).join(''));
  // Each run of coloured squares in a row or column has two ends.
  return 2 * [...rows, ...columns].join('.').match(/[^.]+/g).length;
}

/**
 * Ways to recompute a mathematics key without the generators. `pattern` is matched against
 * "<format>: <prompt>\n<text with gaps>\n<text of the figure>". `createStatement` turns the values
 * of a response into an equation or inequality that holds only for the key or, with `isNegated`,
 * only for the distractors. Statements that the evaluator does not recognise are not counted.
 */
export const KEY_DERIVATIONS = [
  {
    name: 'equation with gaps',
    minExerciseCount: 1600,
    pattern: /^.*\n(?!.*Rechnung oben).*=|Welches Zeichen passt|Vergleiche.*\n.+ _ /,
    createStatement: (values, { gapText }) =>
      values.reduce((text, value) => text.replace('_', value), gapText),
  },
  {
    name: 'check by the inverse operation',
    minExerciseCount: 10,
    pattern: /Probe: (?<inverse>.+) = _\. Die Rechnung oben _\.\n(?<operand>\d+)/,
    createStatement: ([result, truthValue], { inverse, operand }) =>
      `${inverse} = ${result}; ${Math.abs(result - operand)} ${truthValue === 'stimmt' ? '=' : '>'} 0`,
  },
  {
    name: 'true or false equation',
    minExerciseCount: 45,
    pattern: /^trueFalse: (?<equation>.*=.*)/,
    createStatement: (_, { equation }) => equation,
  },
  {
    name: 'equation with an error',
    minExerciseCount: 30,
    pattern: /In welcher Rechnung steckt ein Fehler/,
    isNegated: true,
    createStatement: ([equation]) => equation,
  },
  {
    name: 'pair of equal values',
    minExerciseCount: 50,
    pattern: /^matchPairs: .*(mit ihrem Ergebnis|Zerlegung|gleich viel)/,
    createStatement: (values) => values.join(' = '),
  },
  {
    name: 'term with a given result',
    minExerciseCount: 20,
    pattern: /Welche Aufgaben haben (das Ergebnis|dasselbe Ergebnis wie) (?<result>.+)\?/,
    createStatement: ([term], { result }) => `${term} = ${result}`,
  },
  {
    name: 'result below or above a threshold',
    minExerciseCount: 15,
    pattern: /^sorting: Ist das Ergebnis kleiner oder größer/,
    createStatement: (values) =>
      values.join(' ').replace('kleiner als', '<').replace('größer als', '>'),
  },
  {
    name: 'order of numbers, terms or measures',
    minExerciseCount: 50,
    pattern:
      /Ordne die (Zahlen|Aufgaben|Angaben)\. Beginne mit de[mr] (?<extreme>kleinsten|größten)/,
    createStatement: (values, { extreme }) => values.join(extreme === 'kleinsten' ? ' < ' : ' > '),
  },
  {
    name: 'rounded number',
    minExerciseCount: 30,
    pattern: /: Runde (zuerst nur )?(?<number>\d+) auf (?<unitName>\w+)\.\n/,
    createStatement: ([value], { number, unitName }) =>
      `${Math.round(number / ROUNDING_UNITS[unitName])} · ${ROUNDING_UNITS[unitName]} = ${value}`,
  },
  {
    name: 'number riddle',
    minExerciseCount: 12,
    pattern: /Zuerst (?<first>\w+iere .+)\. Dann (?<second>.+)\. Ich erhalte (?<result>\d+)/,
    createStatement: ([value], { first, second, result }) =>
      `(${value} ${readOperation(first)}) ${readOperation(second)} = ${result}`,
  },
  {
    name: 'number sequence',
    minExerciseCount: 55,
    pattern: /weiter\? Tippe die nächsten drei Zahlen|Finde die Regel\. Welche Zahl kommt/,
    createStatement: (values, { figure }) => {
      const given = figure.rows
        .flat()
        .map(({ label }) => label)
        .filter((label) => label !== '?');
      return describeSequence([...given, ...values].map(getPlainText));
    },
  },
  {
    name: 'series of equations',
    minExerciseCount: 30,
    pattern: /Setze das Päckchen fort/,
    createStatement: (values, { figure }) =>
      describeSequence([...figure.rows.slice(1, -1).map(([, result]) => result), ...values]),
  },
  {
    name: 'number wall',
    minExerciseCount: 35,
    pattern: /^numberInput: (?!.*am größten)/,
    figureType: 'numberWall',
    createStatement: ([value], { figure }) => `${solveNumberWall(figure.rows)} = ${value}`,
  },
  {
    name: 'number house',
    minExerciseCount: 10,
    pattern: /Welche Zahl fehlt/,
    figureType: 'numberHouse',
    createStatement: ([value], { figure }) =>
      [figure.roof, ...figure.rows.map((row) => row.join(' + '))].join(' = ').replace('?', value),
  },
  {
    name: 'written calculation',
    minExerciseCount: 100,
    pattern: /Tippe dann das Ergebnis ein|Klecksaufgabe|die Einer zuerst/,
    createStatement: (values, { figure }) =>
      readColumns(figure).replace(/\?+/, values.toReversed().join('')),
  },
  {
    name: 'position on a number line',
    minExerciseCount: 30,
    pattern: /^tapImage: Wo liegt die (?<number>\d+)\?/,
    figureType: 'numberLine',
    createStatement: ([letter], { figure, number }) =>
      `${figure.markers.find(({ label }) => label === letter).value} = ${number}`,
  },
  {
    name: 'number in blocks or counters',
    minExerciseCount: 35,
    pattern: /Welche Zahl (ist hier gelegt|liegt vor dem Verschieben)/,
    createStatement: ([value], { figure }) => {
      const counts = figure.values ?? [figure.hundreds ?? 0, figure.tens, figure.ones];
      return `${counts.reduce((number, count) => 10 * number + count)} = ${value}`;
    },
  },
  {
    name: 'counters in a frame',
    minExerciseCount: 50,
    pattern: /Wie viele Plättchen sind (es|nicht durchgestrichen)\?/,
    figureType: 'tenFrame',
    createStatement: ([value], { figure }) =>
      `${sum(figure.counts)} − ${figure.crossedOutCount ?? 0} = ${value}`,
  },
  {
    name: 'amount of money',
    minExerciseCount: 90,
    pattern: /Wie viel Geld (ist das|hast du)\?|Zähle zuerst nur|Wie viele Euro und Cent/,
    figureType: 'money',
    createStatement: ([value], { figure, gapText }) =>
      `${sum(figure.cents)} ct = ${value}${gapText.replace('_', '')}`,
  },
  {
    name: 'length on a ruler',
    minExerciseCount: 15,
    pattern: /^numberInput: (Wie lang ist der Stift|Wie viele Millimeter)/,
    figureType: 'ruler',
    createStatement: ([value], { figure, gapText }) =>
      `${figure.toMm} mm − ${figure.fromMm} mm = ${gapText.replace('_', value)}`,
  },
  {
    name: 'time span',
    minExerciseCount: 20,
    pattern: /^numberInput: .*von (?<from>\d+:\d+) Uhr bis (?<to>\d+:\d+) Uhr.*\n_ min/,
    createStatement: ([value], { from, to }) =>
      `${to} min − ${from} min = ${value} min`.replaceAll(':', ' h '),
  },
  {
    name: 'cubes in a building',
    minExerciseCount: 15,
    pattern: /Aus wie vielen Würfeln besteht das Gebäude/,
    createStatement: ([value], { figure }) => `${sum(figure.heights.flat())} = ${value}`,
  },
  {
    name: 'area on a grid',
    minExerciseCount: 10,
    pattern: /Flächeninhalt der farbigen Figur|Wie viele Kästchen sind farbig/,
    createStatement: ([value], { figure }) =>
      `${figure.rows.join('').replaceAll('.', '').length} = ${value}`,
  },
  {
    name: 'perimeter on a grid',
    minExerciseCount: 10,
    pattern: /Umfang der farbigen Figur/,
    createStatement: ([value], { figure }) => `${countPerimeter(figure.rows)} = ${value}`,
  },
];
