import type { ReactElement } from 'react';

import type { AvatarId } from '@/domain/pseudonyms';
import type { Subject } from '@/domain/subjects';
import { useTheme } from '@/hooks/useTheme';

import { PictureTile } from './PictureTile';

interface AvatarProps {
  avatarId: AvatarId;
  size: number;
}

/** Avatars reuse the subject tints, which exist in all four palettes. */
const TINT_SUBJECTS: Record<AvatarId, Subject> = {
  fox: 'german',
  panda: 'generalStudies',
  hedgehog: 'religionEthics',
  whale: 'mathematics',
  rabbit: 'art',
  cat: 'music',
  dog: 'english',
  lion: 'physicalEducation',
  frog: 'religionEthics',
  penguin: 'english',
  turtle: 'german',
  koala: 'physicalEducation',
  otter: 'mathematics',
  bear: 'generalStudies',
  tiger: 'music',
  dolphin: 'art',
};

export function Avatar({ avatarId, size }: AvatarProps): ReactElement {
  const { tint } = useTheme().subjectColors[TINT_SUBJECTS[avatarId]];
  return <PictureTile name={avatarId} size={size} backgroundColor={tint} borderRadius={size / 2} />;
}
