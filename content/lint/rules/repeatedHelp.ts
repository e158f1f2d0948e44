import { getPlainText } from '../../build/text';
import { extendLocation, type Finding } from '../../source/problem';
import { defineTopicRule } from '../rule';
import { countWords, splitSentences } from '../taskTexts';

/** A short sentence such as "Was fällt dir auf?" may recur inside different steps. */
const MIN_SENTENCE_WORD_COUNT = 6;

export const repeatedHelp = defineTopicRule('repeated-help', ({ tasks }) => {
  const firstUserIds = new Map<string, string>();
  const findings: Finding[] = [];
  for (const { id, exercise, location } of tasks.filter(({ generatorName }) => !generatorName)) {
    exercise.helpSteps.forEach((step, index) => {
      const longSentences = splitSentences(step).filter(
        (sentence) => countWords(sentence) >= MIN_SENTENCE_WORD_COUNT,
      );
      const texts = [getPlainText(step), ...longSentences];
      const repeatedText = texts.find((text) => firstUserIds.has(text));
      if (repeatedText === undefined) {
        texts.forEach((text) => firstUserIds.set(text, id));
        return;
      }
      const message = `"${repeatedText}" is also help in ${firstUserIds.get(repeatedText)}. Write help about this task.`;
      findings.push({ ...extendLocation(location, ['help', index]), message });
    });
  }
  return findings;
});
