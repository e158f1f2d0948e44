import { type Exercise, type Item, listItems } from '@/domain/content/exercise';

import { defineTaskRule } from '../rule';

interface ItemGroup {
  items: Item[];
  /** Equal cards are interchangeable, like the two n of "Sonne". */
  allowsEqualItems: boolean;
}

function listItemGroups(exercise: Exercise): ItemGroup[] {
  switch (exercise.format) {
    case 'clozeSelect':
      return exercise.gapOptions.map((items) => ({ items, allowsEqualItems: false }));
    case 'matchPairs':
      return [exercise.leftItems, exercise.rightItems].map((items) => ({
        items,
        allowsEqualItems: true,
      }));
    case 'sorting':
      return [
        { items: exercise.items, allowsEqualItems: false },
        { items: exercise.categories, allowsEqualItems: false },
      ];
    default:
      return [{ items: listItems(exercise), allowsEqualItems: exercise.format === 'dragOrder' }];
  }
}

function describeAppearance({ text, picture, figure, listenAudioFile }: Item): string {
  const isLabelHidden =
    figure?.type === 'swatches' || figure?.type === 'drawing' || figure?.type === 'grid';
  return JSON.stringify([text, picture, figure, listenAudioFile], (field, value: unknown) =>
    isLabelHidden && field === 'label' ? undefined : value,
  );
}

export const distinctOptions = defineTaskRule('distinct-options', ({ exercise }) =>
  listItemGroups(exercise).flatMap(({ items, allowsEqualItems }) => {
    const appearances = items.map(describeAppearance);
    return items.flatMap((item, index) =>
      items.slice(0, index).flatMap((other, otherIndex) => {
        const hasSameValue = other.value === item.value;
        const hasSameAppearance = appearances[otherIndex] === appearances[index];
        if (hasSameValue && hasSameAppearance)
          return allowsEqualItems ? [] : `"${item.value}" occurs twice. Replace one.`;
        if (hasSameValue)
          return `Two different items have the value "${item.value}". Give each its own label.`;
        return hasSameAppearance
          ? `"${other.value}" and "${item.value}" look and sound the same. Change one.`
          : [];
      }),
    );
  }),
);
