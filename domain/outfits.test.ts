import { findNewlyUnlockedOutfit, findNextOutfit } from './outfits';

test('unlocks an outfit with a first set solved by alternative routes only', () => {
  expect(findNewlyUnlockedOutfit(0, 5)).toBe('explorer');
});

test('unlocks nothing between two thresholds', () => {
  expect(findNewlyUnlockedOutfit(15, 39)).toBeUndefined();
});

test('has no next outfit after the last threshold', () => {
  expect(findNextOutfit(4500)).toBeUndefined();
});
