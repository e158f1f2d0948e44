import { z } from 'zod';

/** In ascending order of their star threshold. */
export const outfitIdSchema = z.enum([
  'scarf',
  'explorer',
  'painter',
  'headphones',
  'glasses',
  'flowers',
  'chef',
  'sailor',
  'athlete',
  'pirate',
  'wizard',
  'astronaut',
  'graduate',
  'crown',
]);
export type OutfitId = z.infer<typeof outfitIdSchema>;

export const OUTFIT_IDS = outfitIdSchema.options;
export const DEFAULT_OUTFIT_ID: OutfitId = 'scarf';

/** The first set unlocks the second outfit; two sets on each of 190 school days unlock the last. */
export const OUTFIT_THRESHOLDS: Record<OutfitId, number> = {
  scarf: 0,
  explorer: 5,
  painter: 40,
  headphones: 90,
  glasses: 160,
  flowers: 260,
  chef: 400,
  sailor: 600,
  athlete: 900,
  pirate: 1300,
  wizard: 1800,
  astronaut: 2500,
  graduate: 3400,
  crown: 4500,
};

export function isOutfitUnlocked(outfitId: OutfitId, stars: number): boolean {
  return stars >= OUTFIT_THRESHOLDS[outfitId];
}

export function findNextOutfit(stars: number): OutfitId | undefined {
  return OUTFIT_IDS.find((outfitId) => !isOutfitUnlocked(outfitId, stars));
}

export function findNewlyUnlockedOutfit(
  previousStars: number,
  stars: number,
): OutfitId | undefined {
  const nextOutfitId = findNextOutfit(previousStars);
  return nextOutfitId && isOutfitUnlocked(nextOutfitId, stars) ? nextOutfitId : undefined;
}
