import type { FigureOf } from '@/domain/figures/figure';
import { BANKNOTE_COLORS, type COIN_COLORS } from '@/theme/figureColors';

import type { Size } from '../canvas/geometry';

type Metal = keyof typeof COIN_COLORS;

interface Design extends Size {
  amount: number;
  unit: 'Cent' | 'Euro';
}

export interface CoinDesign extends Design {
  kind: 'coin';
  ringMetal: Metal;
  coreMetal: Metal;
  notchCount: number;
}

export interface BanknoteDesign extends Design {
  kind: 'banknote';
  colors: { face: string; print: string };
}

// Coins are true to scale among themselves, and so are notes. One scale would make coins illegible.
const COIN_UNITS_PER_MM = 2.4;
const BANKNOTE_UNITS_PER_MM = 0.88;

function createCoin(
  cents: number,
  diameterMm: number,
  ringMetal: Metal,
  coreMetal = ringMetal,
): CoinDesign {
  const diameter = diameterMm * COIN_UNITS_PER_MM;
  const isEuro = cents >= 100;
  return {
    kind: 'coin',
    amount: isEuro ? cents / 100 : cents,
    unit: isEuro ? 'Euro' : 'Cent',
    width: diameter,
    height: diameter,
    ringMetal,
    coreMetal,
    notchCount: 0,
  };
}

function createBanknote(
  cents: keyof typeof BANKNOTE_COLORS,
  widthMm: number,
  heightMm: number,
): BanknoteDesign {
  return {
    kind: 'banknote',
    amount: cents / 100,
    unit: 'Euro',
    width: widthMm * BANKNOTE_UNITS_PER_MM,
    height: heightMm * BANKNOTE_UNITS_PER_MM,
    colors: BANKNOTE_COLORS[cents],
  };
}

/** By value in cents. */
export const DENOMINATIONS: Record<
  FigureOf<'money'>['cents'][number],
  CoinDesign | BanknoteDesign
> = {
  1: createCoin(1, 16.25, 'copper'),
  2: createCoin(2, 18.75, 'copper'),
  5: createCoin(5, 21.25, 'copper'),
  10: createCoin(10, 19.75, 'gold'),
  20: { ...createCoin(20, 22.25, 'gold'), notchCount: 7 },
  50: createCoin(50, 24.25, 'gold'),
  100: createCoin(100, 23.25, 'gold', 'silver'),
  200: createCoin(200, 25.75, 'silver', 'gold'),
  500: createBanknote(500, 120, 62),
  1000: createBanknote(1000, 127, 67),
  2000: createBanknote(2000, 133, 72),
  5000: createBanknote(5000, 140, 77),
  10000: createBanknote(10000, 147, 77),
  20000: createBanknote(20000, 153, 77),
};
