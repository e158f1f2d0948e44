import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowContent } from '@/components/common/RowContent';
import { useTheme } from '@/hooks/useTheme';

import { ClassPrivacyBanner } from './ClassPrivacyBanner';
import { SectionCard } from './SectionCard';

const SECTIONS = [
  { name: 'plan', icon: 'sunny-outline' },
  { name: 'dueDate', icon: 'leaf-outline' },
  { name: 'price', icon: 'gift-outline' },
] as const;

/** Explains what a class link shares and how assignments reach the child. */
export function ClassGuide(): ReactElement {
  const { t } = useTranslation('classLinks');
  const { spacing } = useTheme();
  return (
    <View style={{ gap: spacing.gap }}>
      <ClassPrivacyBanner />
      <SectionCard title={t('guide.title')} style={{ gap: spacing.gap }}>
        {SECTIONS.map(({ name, icon }) => (
          <RowContent
            key={name}
            icon={icon}
            title={t(`guide.${name}.title`)}
            description={t(`guide.${name}.text`)}
          />
        ))}
      </SectionCard>
    </View>
  );
}
