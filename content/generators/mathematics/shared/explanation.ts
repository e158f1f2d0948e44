import { formatNumber } from '@/content/build/text';
import type { TaskSource } from '@/content/source/exerciseSource';

import {
  type Calculation,
  createStep,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
  splitIntoSteps,
} from './calculations';
import { createCalculationFigure } from './figures';
import { roundDown, sortAscending, splitTensAndOnes } from './numbers';
import { isBeyondTimesTables, reduceCalculation } from './partialCalculations';

/** The parts of an exercise that teach how to reach its answer. */
export interface Explanation extends Pick<TaskSource, 'help' | 'solution' | 'solutionFigure'> {
  altRoute: TaskSource;
}

function describeOperation({ left, operator, right }: Calculation): string {
  switch (operator) {
    case '+':
      return `Zu ${formatNumber(left)} ${right === 1 ? 'kommt' : 'kommen'} ${formatNumber(right)} dazu.`;
    case '−':
      return `Von ${formatNumber(left)} nimmst du ${formatNumber(right)} weg.`;
    case '·':
      return `Es sind ${left} Reihen mit je ${right} Punkten.`;
    case ':':
      return `Von den ${left} Punkten liegen immer ${right} in einer Reihe.`;
  }
}

/** Describes `calculation`, with the single jumps of a sum or difference beyond 100. */
function listOperationSteps(calculation: Calculation): string[] {
  const jumps =
    Math.max(calculation.left, calculation.result) > 100 ? splitIntoSteps(calculation) : [];
  return jumps.length > 1 ? jumps.map(formatEquation) : [describeOperation(calculation)];
}

function describeFigureUse({ left, operator, right, result }: Calculation): string {
  if (operator === '·') return `Rechne für jede Reihe ${right} dazu.`;
  if (operator === ':') return `Jede Reihe hat ${right} Punkte. Zähle die Reihen.`;
  if (Math.max(left, result) > 20)
    return `Starte am Rechenstrich bei ${formatNumber(left)}. Springe ${operator === '+' ? 'vorwärts' : 'zurück'}.`;
  if (operator === '+') return 'Zähle alle Plättchen. Beide Farben zählen mit.';
  return 'Wie viele Plättchen sind nicht durchgestrichen?';
}

/** Creates an alternative route that asks for the result of one illustrated `calculation`. */
export function createResultTask(
  calculation: Calculation,
  prompt = 'Rechne zuerst diese Aufgabe.',
): TaskSource {
  const { hints, steps } = isBeyondTimesTables(calculation)
    ? reduceCalculation(calculation)
    : { hints: [describeFigureUse(calculation)], steps: listOperationSteps(calculation) };
  return {
    format: 'numberInput',
    prompt,
    equation: `${formatTerm(calculation)} = _`,
    figure: createCalculationFigure(calculation),
    answer: calculation.result,
    help: hints,
    solution: [...steps, formatSolvedEquation(calculation)],
  };
}

/** Creates an alternative route that asks for the few unit steps from `start` to `end`. */
export function createDistanceTask(start: number, end: number): TaskSource {
  const { operator, right } = createStep(start, end);
  const min = roundDown(Math.min(start, end), 10);
  const max = Math.max(min + 10, start, end);
  return {
    format: 'numberInput',
    prompt: `Wie weit ist es von ${start} bis ${end}?`,
    equation: `${start} ${operator} _ = ${end}`,
    figure: {
      type: 'numberLine',
      min,
      max,
      tickStep: 1,
      labeledValues: sortAscending([start, end]),
    },
    answer: right,
    help: ['Gehe von einer Zahl zur anderen. Zähle die Schritte.'],
    solution: [`${start} ${operator} **${right}** = ${end}`],
  };
}

/** Creates an alternative route that asks for the successor or predecessor of `number`. */
export function createNeighborTask(number: number, isSuccessor: boolean): TaskSource {
  const answer = isSuccessor ? number + 1 : number - 1;
  const preposition = isSuccessor ? 'nach' : 'vor';
  return {
    format: 'numberInput',
    prompt: `Welche Zahl kommt direkt ${preposition} der ${number}?`,
    figure: {
      type: 'numberLine',
      min: Math.max(0, number - 2),
      max: number + 2,
      tickStep: 1,
      labeledValues: [number],
      markers: [{ value: answer, label: '?' }],
    },
    answer,
    help: [`Zähle von ${number} aus ${isSuccessor ? 'vorwärts' : 'rückwärts'}.`],
    solution: [`Direkt ${preposition} der ${number} kommt die **${answer}**.`],
  };
}

/** Creates an alternative route that asks for the tens of `number`. */
export function createTensTask(
  number: number,
  prompt = `Wie viele Zehner hat die ${number}?`,
): TaskSource {
  const { tens, ones } = splitTensAndOnes(number);
  return {
    format: 'numberInput',
    prompt,
    figure: { type: 'baseTenBlocks', tens, ones },
    answer: tens,
    help: ['Jede Stange ist ein Zehner. Zähle nur die Stangen.'],
    solution: [
      tens === 1 ? 'Du siehst **eine** Zehnerstange.' : `Du siehst **${tens}** Zehnerstangen.`,
    ],
  };
}

/** Leads to `swapped`, the easier "Tauschaufgabe", and continues with its explanation. */
export function explainViaSwappedCalculation(
  swapped: Calculation,
  { help, solution, solutionFigure }: Explanation,
): Explanation {
  const swapHint = `Rechne die Tauschaufgabe ${formatTerm(swapped)}.`;
  return {
    help: [swapHint, ...help.slice(1)],
    solution: [swapHint, ...solution],
    solutionFigure,
    altRoute: createResultTask(swapped, 'Rechne zuerst die Tauschaufgabe.'),
  };
}
