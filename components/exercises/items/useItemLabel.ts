import { useTranslation } from 'react-i18next';

import type { Item } from '@/domain/content/exercise';

/** A sound card has nothing to show. Its `value` describes the sound and would give it away. */
export function isSoundCard({ text, picture, figure }: Item): boolean {
  return text === undefined && picture === undefined && figure === undefined;
}

export function getSoundLetter(itemIndex: number): string {
  return 'ABCDEFGHIJ'.charAt(itemIndex);
}

/** Returns the `itemIndex` at which the letters of a second group continue those of `firstGroup`. */
export function getLetterOffset(firstGroup: Item[]): number {
  return firstGroup.some(isSoundCard) ? firstGroup.length : 0;
}

/** Returns a function that names an item for screen readers. */
export function useItemLabel(): (item: Item, itemIndex: number) => string {
  const { t } = useTranslation('player');
  return (item, itemIndex) =>
    isSoundCard(item) ? t('audio.soundCard', { letter: getSoundLetter(itemIndex) }) : item.value;
}
