/** Recomputes the keys in the output of `npm run content:build` from what each task shows. */
import { readFileSync } from 'node:fs';

import { isEqual, sumBy } from 'es-toolkit';

import { getPlainText } from '@/content/build/text';
import { findFalseEquations } from '@/content/lint/equations';
import { joinDigitGroups } from '@/content/speech/quantities';
import { packSchema } from '@/domain/content/pack';
import { listFigureRegions } from '@/domain/figures/regions';
import { KEY_DERIVATIONS } from '@/test/keyDerivations';

const exercises = [1, 2, 3, 4].flatMap((grade) => {
  const file = `content/dist/mathematics-${grade}-full/pack.json`;
  return packSchema.parse(JSON.parse(readFileSync(file, 'utf8'))).exercises;
});

/** Counts the equations that the evaluator recognises, by making each of them false. */
function countEquations(text) {
  return findFalseEquations(joinDigitGroups(text).replace(/[=<>] /g, '= 987654321')).length;
}

function listPairResponses(leftItems, rightItems, answer) {
  return leftItems
    .flatMap((left) => rightItems.map((right) => [left.value, right.value]))
    .map((values) => ({ values, isKey: answer.some((pair) => isEqual(pair, values)) }));
}

/** Lists the key of `exercise` and its distractors. A cloze varies one gap at a time. */
function listResponses(exercise) {
  const { format, answer } = exercise;
  switch (format) {
    case 'trueFalse':
      return [{ values: [], isKey: answer }];
    case 'numberInput':
      return [{ values: [getPlainText(answer)], isKey: true }];
    case 'dragOrder':
    case 'sequenceRhythm':
      return [{ values: answer, isKey: true }];
    case 'clozeSelect':
      return exercise.gapOptions
        .flatMap((options, index) => options.map(({ value }) => answer.with(index, value)))
        .map((values) => ({ values, isKey: isEqual(values, answer) }));
    case 'matchPairs':
      return listPairResponses(exercise.leftItems, exercise.rightItems, answer);
    case 'sorting':
      return listPairResponses(exercise.items, exercise.categories, answer);
    case 'tapImage':
      return listFigureRegions(exercise.figure).map(({ id, value }) => ({
        values: [value],
        isKey: answer.includes(id),
      }));
    default:
      return exercise.options.map(({ value }) => ({
        values: [value],
        isKey: [answer].flat().includes(value),
      }));
  }
}

/** Lists a statement per response of each exercise that `derivation` applies to. */
function listClaims({ pattern, figureType, isNegated, createStatement }) {
  return exercises.flatMap((exercise) => {
    const { id, format, prompt, equation, text, figure } = exercise;
    const gapText = getPlainText(equation ?? text ?? '');
    const lines = [`${format}: ${prompt}`, gapText, figure?.text ?? ''].map(getPlainText);
    const match = pattern.exec(joinDigitGroups(lines.join('\n')));
    if (!match || (figureType && figure?.type !== figureType)) return [];
    return listResponses(exercise).map(({ values, isKey }) => ({
      id,
      isTrue: isNegated ? !isKey : isKey,
      statement: createStatement(values, { figure, gapText, ...match.groups }),
    }));
  });
}

describe.each(KEY_DERIVATIONS)('$name', (derivation) => {
  const claims = listClaims(derivation).filter(({ statement }) => countEquations(statement) > 0);

  test('confirms each key and rules out each distractor', () => {
    const mismatches = claims.filter(
      ({ statement, isTrue }) => isTrue !== (findFalseEquations(statement).length === 0),
    );
    expect(mismatches).toEqual([]);
  });

  test(`applies to at least ${derivation.minExerciseCount} exercises`, () => {
    const exerciseCount = new Set(claims.map(({ id }) => id)).size;
    expect(exerciseCount).toBeGreaterThanOrEqual(derivation.minExerciseCount);
  });
});

describe('solution paths', () => {
  const steps = exercises.flatMap(({ id, solutionPath }) =>
    solutionPath.map((step) => ({ id, text: getPlainText(step) })),
  );

  test('contain no false equation', () => {
    expect(steps.filter(({ text }) => findFalseEquations(text).length > 0)).toEqual([]);
  });

  test('contain at least 6000 equations that the evaluator recognises', () => {
    expect(sumBy(steps, ({ text }) => countEquations(text))).toBeGreaterThanOrEqual(6000);
  });
});
