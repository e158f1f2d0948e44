import type { ReactElement } from 'react';

import type { Subject } from '@/domain/subjects';
import { useTheme } from '@/hooks/useTheme';

import { WorldScene } from './WorldScene';

export function WorldBanner({
  subject,
  height,
}: {
  subject: Subject;
  height: number;
}): ReactElement {
  const { radii } = useTheme();
  return (
    <WorldScene subject={subject} style={{ height, overflow: 'hidden', borderRadius: radii.md }} />
  );
}
