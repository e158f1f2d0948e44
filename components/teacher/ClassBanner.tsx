import type { ReactElement } from 'react';

import { WorldBanner } from '@/components/worlds/WorldBanner';
import type { Grade, Subject } from '@/domain/subjects';

/** Each grade uses one world's landscape as its banner. */
const BANNER_SUBJECTS: Record<Grade, Subject> = {
  1: 'generalStudies',
  2: 'german',
  3: 'mathematics',
  4: 'english',
};

export function ClassBanner({ grade, height }: { grade: Grade; height: number }): ReactElement {
  return <WorldBanner subject={BANNER_SUBJECTS[grade]} height={height} />;
}
