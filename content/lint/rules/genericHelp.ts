import { getPlainText } from '../../build/text';
import { defineTaskRule } from '../rule';

const GENERIC_HELP_PATTERN =
  /^(lies|schau|sieh|hör|denk|überleg|versuch|probier|rechne)e?( (es|dir|die aufgabe|die frage|noch|einmal|nochmal|mal|ganz|genau|gut|nach|hin|zu|an))*[.!]?$/i;

export const genericHelp = defineTaskRule('generic-help', ({ exercise }) =>
  exercise.helpSteps.flatMap((step, index) =>
    GENERIC_HELP_PATTERN.test(getPlainText(step))
      ? {
          path: ['help', index],
          message: `"${step}" fits any task. Say where to look or which strategy helps here.`,
        }
      : [],
  ),
);
