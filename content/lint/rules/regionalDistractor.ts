import { listChoices } from '../choices';
import { defineTaskRule } from '../rule';

const REGIONAL_FORM_PATTERN =
  /Sonnabend|^(drei ?)?viertel (\d+|eins|zwei|drei|vier|fünf|sechs|sieben|acht|neun|zehn|elf|zwölf)$/i;

export const regionalDistractor = defineTaskRule('regional-distractor', ({ exercise }) =>
  listChoices(exercise)
    .flatMap(({ distractors }) => distractors)
    .filter(({ value }) => REGIONAL_FORM_PATTERN.test(value))
    .map(
      ({ value }) =>
        `"${value}" is a regional form. Use a distractor that is wrong in every state.`,
    ),
);
