import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/components/common/CardGrid';
import { Screen } from '@/components/common/Screen';
import { HeaderScene } from '@/components/parent/HeaderScene';
import { InfoCard } from '@/components/parent/InfoCard';

import type { ParentScreenProps } from '../../navigation/routes';

const SECTIONS = [
  { name: 'never', icon: 'shield-checkmark-outline' },
  { name: 'device', icon: 'phone-portrait-outline' },
  { name: 'server', icon: 'cloud-outline' },
  { name: 'teacher', icon: 'school-outline' },
  { name: 'ads', icon: 'eye-off-outline' },
  { name: 'control', icon: 'trash-outline' },
] as const;

export function PrivacyScreen({ navigation }: ParentScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation('about');
  return (
    <Screen isWide title={t('privacy.title')} onBack={navigation.goBack}>
      <HeaderScene outfitId="glasses" />
      <CardGrid>
        {SECTIONS.map(({ name, icon }) => (
          <InfoCard
            key={name}
            icon={icon}
            title={t(`privacy.${name}.title`)}
            text={t(`privacy.${name}.text`)}
          />
        ))}
      </CardGrid>
    </Screen>
  );
}
