import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Message } from '@/components/common/Message';
import { Screen } from '@/components/common/Screen';
import { Owl } from '@/components/owl/Owl';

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
    <Screen title={t('credits.title')} onBack={navigation.goBack}>
      <Message
        illustration={<Owl pose="happy" size={120} isStatic />}
        title={t('common:appName')}
        message={t('credits.version', { version: Constants.expoConfig?.version })}
      />
      {SECTIONS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`credits.${name}.title`)}
          description={t(`credits.${name}.text`)}
        />
      ))}
    </Screen>
  );
}
