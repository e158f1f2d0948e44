import { stripMarkup } from '@/domain/content/markup';

import { defineTaskRule } from '../rule';
import { listTaskTexts } from '../taskTexts';

function findRepair(markup: string): string | undefined {
  if (markup.split('**').length % 2 === 0) return 'Close each ** with another **.';
  if (!/^(<<>>)*$/.test(markup.match(/<<|>>/g)?.join('') ?? '')) return 'Close each << with >>.';
  const shownText = stripMarkup(markup);
  if (/\(\(|\|[^|]*\)\)/.test(shownText))
    return 'Write ((shown|spoken)) with one bar and no parentheses inside.';
  if (/(^|[\s)])@[#\w]/.test(shownText))
    return 'Write one " @picture-id" or " @#RRGGBB", at the end of an item.';
  return undefined;
}

export const balancedMarkup = defineTaskRule('balanced-markup', ({ task }) =>
  listTaskTexts(task).flatMap(({ path, markup }) => {
    const repair = findRepair(markup);
    return repair ? { path, message: `"${markup}" has broken markup. ${repair}` } : [];
  }),
);
