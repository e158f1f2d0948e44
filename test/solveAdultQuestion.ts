import { toCardinal as toGermanWords } from 'n2words/de-DE';
import { toCardinal as toEnglishWords } from 'n2words/en-GB';

function parseNumberWord(word) {
  return [...Array(100).keys()].find((number) =>
    [toGermanWords(number), toEnglishWords(number)].includes(word),
  );
}

export function solveAdultQuestion(question) {
  const [left, operator, right] = question.split(' ');
  const sign = operator === 'plus' ? 1 : -1;
  return parseNumberWord(left) + sign * parseNumberWord(right);
}
