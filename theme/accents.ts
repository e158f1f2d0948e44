import type { Subject } from '@/domain/subjects';

import type { Accent } from './subjectColors';
import type { Theme } from './theme';

export type Tone = 'primary' | 'neutral' | 'help' | 'success' | 'danger' | Subject;

export function getAccent({ colors, subjectColors }: Theme, tone: Tone): Accent {
  const accents: Record<Tone, Accent> = {
    primary: { color: colors.primary, tint: colors.primaryTint },
    neutral: { color: colors.textSecondary, tint: colors.surfaceMuted },
    help: { color: colors.helpLabel, tint: colors.helpSurface },
    success: { color: colors.success, tint: colors.successTint },
    danger: { color: colors.danger, tint: colors.dangerTint },
    ...subjectColors,
  };
  return accents[tone];
}
