import type { ColorName } from '@/domain/figures/fields';

/** Exercises refer to these colours, so neither dark nor calm mode changes them. */
export const FIGURE_COLORS = {
  /** Behind every figure in dark mode. */
  paper: '#F7F4EC',
  white: '#FFFFFF',
  ink: '#1C2E3D',
  inkSoft: '#566572',
  outline: '#7C8FA3',
  gridLine: '#BCD2EE',
  panel: '#F1F6FD',
  header: '#DCEBFC',
  blue: '#3776CC',
  blueDark: '#24569B',
  blueMedium: '#74A9EC',
  blueLight: '#A9CBF5',
  orange: '#F5A02E',
  orangeDark: '#A94E12',
  green: '#3F9E63',
  violet: '#6247B5',
  highlight: '#FFE08A',
  mark: '#FFC928',
  brick: '#FFEBD6',
  brickOutline: '#C98F55',
  wood: '#F6DDAE',
  water: '#9AD5F2',
  /** The field that a task asks for, and selected regions. */
  accent: '#0F6E7A',
  accentTint: '#DDF0F1',
  accentOverlay: 'rgba(15, 110, 122, 0.18)',
} as const;

export const NAMED_COLORS: Record<ColorName, string> = {
  red: '#E53935',
  blue: '#2F74D6',
  yellow: '#FDD835',
  green: '#3DA552',
  orange: '#FB8C1A',
  violet: '#8A4BBE',
  pink: '#F7A1C4',
  brown: '#8D5A34',
  black: '#23272B',
  white: '#FFFFFF',
  gray: '#9AA0A6',
};

/** In the order of `COLOR_WHEEL_NAMES`. */
export const COLOR_WHEEL_COLORS = [
  '#FDE021',
  '#FDB913',
  '#F78B1F',
  '#EF5B24',
  '#E02127',
  '#B51F78',
  '#74389B',
  '#4A479F',
  '#2369C0',
  '#0C97A6',
  '#1B9E4F',
  '#96C62B',
] as const;

export const COIN_COLORS = {
  copper: { face: '#DB9468', rim: '#9E5A33' },
  gold: { face: '#EFCB63', rim: '#AD8524' },
  silver: { face: '#DFE3E7', rim: '#8C959E' },
} as const;

/** By value in cents. */
export const BANKNOTE_COLORS = {
  500: { face: '#D5DCD3', print: '#7D8F83' },
  1000: { face: '#F5BDB4', print: '#CF5F57' },
  2000: { face: '#B5D3F0', print: '#4F86C6' },
  5000: { face: '#FBD09E', print: '#E08A35' },
  10000: { face: '#BCE0B4', print: '#4F9E5C' },
  20000: { face: '#F3E3A1', print: '#BF9F38' },
} as const;

export const CUBE_COLORS = {
  top: '#FDEBC4',
  front: '#F2C57C',
  right: '#D69A4E',
  edge: '#7A4E1E',
} as const;
