import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { type Grade, GRADES } from '@/domain/subjects';

interface GradeSelectorProps {
  value: Grade;
  onChange: (grade: Grade) => void;
}

export function GradeSelector({ value, onChange }: GradeSelectorProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const options = GRADES.map((grade) => ({
    value: grade,
    label: String(grade),
    accessibilityLabel: t('common:grade', { grade }),
  }));
  return (
    <SegmentedControl label={t('grade')} options={options} value={value} onChange={onChange} />
  );
}
