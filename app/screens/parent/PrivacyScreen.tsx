import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardGrid } from '@/components/common/CardGrid';
import { RowContent } from '@/components/common/RowContent';
import { Screen } from '@/components/common/Screen';
import { useTheme } from '@/hooks/useTheme';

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
  const { spacing } = useTheme();
  return (
    <Screen isWide title={t('privacy.title')} onBack={navigation.goBack}>
      <CardGrid>
        {SECTIONS.map(({ name, icon }) => (
          <Card key={name} style={{ flexGrow: 1, gap: spacing.sm }}>
            <RowContent icon={icon} title={t(`privacy.${name}.title`)} />
            <AppText color="textSecondary">{t(`privacy.${name}.text`)}</AppText>
          </Card>
        ))}
      </CardGrid>
    </Screen>
  );
}
