import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/components/common/CardGrid';
import { Message } from '@/components/common/Message';
import { Screen } from '@/components/common/Screen';
import { Owl } from '@/components/owl/Owl';
import { InfoCard } from '@/components/parent/InfoCard';

import type { ParentScreenProps } from '../../navigation/routes';

const SECTIONS = [
  { name: 'exercises', icon: 'create-outline' },
  { name: 'fonts', icon: 'text-outline' },
  { name: 'pictures', icon: 'image-outline' },
  { name: 'map', icon: 'map-outline' },
  { name: 'sounds', icon: 'musical-notes-outline' },
  { name: 'voice', icon: 'volume-high-outline' },
] as const;

export function CreditsScreen({ navigation }: ParentScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation(['about', 'common']);
  return (
    <Screen isWide title={t('credits.title')} onBack={navigation.goBack}>
      <Message
        illustration={<Owl pose="happy" size={120} isStatic />}
        title={t('common:appName')}
        message={t('credits.version', { version: Constants.expoConfig?.version })}
      />
      <CardGrid>
        {SECTIONS.map(({ name, icon }) => (
          <InfoCard
            key={name}
            icon={icon}
            title={t(`credits.${name}.title`)}
            text={t(`credits.${name}.text`)}
          />
        ))}
      </CardGrid>
    </Screen>
  );
}
