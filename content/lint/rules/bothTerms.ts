import { definePackRule } from '../rule';
import { listTaskTexts } from '../taskTexts';

/** Each term with the synonym that other states teach. */
const SYNONYMS = { Nomen: 'Substantiv', Präteritum: '1. Vergangenheit' };

export const bothTerms = definePackRule('both-terms', ({ subject, tier, topics }) => {
  if (subject !== 'german' || tier !== 'full') return [];
  const texts = topics.flatMap(({ tasks }) => tasks.flatMap(({ task }) => listTaskTexts(task)));
  const isUsed = (term: string): boolean => texts.some(({ markup }) => markup.includes(term));
  return Object.entries(SYNONYMS)
    .filter(([term, synonym]) => isUsed(term) && !isUsed(synonym))
    .map(
      ([term, synonym]) =>
        `Some states say "${synonym}" for "${term}". Give both terms at first use.`,
    );
});
