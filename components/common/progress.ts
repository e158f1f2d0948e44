import type { ViewProps } from 'react-native';

export interface ProgressProps {
  /** A ratio from 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  /** A colour value from the theme. Defaults to the primary colour. */
  color?: string;
}

/** Converts a ratio to a whole percentage from 0 to 100. NaN, the ratio of 0 to 0, gives 0. */
export function toPercent(ratio: number): number {
  return Number.isNaN(ratio) ? 0 : Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
}

export function getProgressAccessibilityProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}
