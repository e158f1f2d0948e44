import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { InterfacePicture } from '@/components/pictures/InterfacePicture';
import { DIFFICULTIES, type Difficulty } from '@/domain/subjects';

interface DifficultySelectorProps {
  value: Difficulty;
  onChange: (difficulty: Difficulty) => void;
}

export function DifficultySelector({ value, onChange }: DifficultySelectorProps): ReactElement {
  const { t } = useTranslation();
  const options = DIFFICULTIES.map((difficulty) => ({
    value: difficulty,
    label: t(`difficulties.${difficulty}`),
    leading: <InterfacePicture name={`difficulty${difficulty}`} size={20} />,
  }));
  return (
    <SegmentedControl label={t('difficulty')} options={options} value={value} onChange={onChange} />
  );
}
