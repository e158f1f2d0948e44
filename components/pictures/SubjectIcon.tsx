import type { ReactElement } from 'react';

import type { Subject } from '@/domain/subjects';
import { useTheme } from '@/hooks/useTheme';

import { PictureTile } from './PictureTile';

interface SubjectIconProps {
  subject: Subject;
  size: number;
}

export function SubjectIcon({ subject, size }: SubjectIconProps): ReactElement {
  const { tint } = useTheme().subjectColors[subject];
  return <PictureTile name={subject} size={size} backgroundColor={tint} borderRadius={size / 4} />;
}
