import type { Item } from '@/domain/content/exercise';

import { isItemIllustrated } from '../../build/exerciseAssets';
import { getPlainText } from '../../build/text';
import { listChoices } from '../choices';
import { defineTaskRule } from '../rule';

const MAX_LENGTH_RATIO = 1.7;
const ALWAYS_ALLOWED_EXTRA_LENGTH = 12;

function getTextLength({ text }: Item): number {
  return getPlainText(text ?? '').length;
}

export const similarOptions = defineTaskRule('similar-options', ({ exercise }) =>
  listChoices(exercise).flatMap(({ keys, distractors }) => {
    const options = [...keys, ...distractors];
    if (options.some(isItemIllustrated) && !options.every(isItemIllustrated))
      return 'Only some options have a picture. Give one to all or to none.';
    const distractorLength = Math.max(...distractors.map(getTextLength));
    const maxKeyLength = Math.max(
      distractorLength * MAX_LENGTH_RATIO,
      distractorLength + ALWAYS_ALLOWED_EXTRA_LENGTH,
    );
    if (keys.some((key) => getTextLength(key) <= maxKeyLength)) return [];
    return `The key "${keys[0]?.value}" stands out by its length. Shorten it or lengthen a distractor.`;
  }),
);
