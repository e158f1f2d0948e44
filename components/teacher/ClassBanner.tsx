import type { ReactElement } from 'react';

import { WorldScene } from '@/components/worlds/WorldScene';
import type { Grade, Subject } from '@/domain/subjects';
import { useTheme } from '@/hooks/useTheme';

/** Each grade uses one world's landscape as its banner. */
const BANNER_SUBJECTS: Record<Grade, Subject> = {
  1: 'generalStudies',
  2: 'german',
  3: 'mathematics',
  4: 'english',
};

export function ClassBanner({ grade, height }: { grade: Grade; height: number }): ReactElement {
  const { radii } = useTheme();
  return (
    <WorldScene
      subject={BANNER_SUBJECTS[grade]}
      style={{ height, overflow: 'hidden', borderRadius: radii.md }}
    />
  );
}
