import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { MAX_PROFILE_COUNT } from '@/domain/profile';
import { useProfiles } from '@/hooks/useProfiles';

import type { ParentScreenProps } from '../../navigation/routes';

export function ParentHomeScreen({ navigation }: ParentScreenProps<'ParentHome'>): ReactElement {
  const { t } = useTranslation('profiles');
  const profiles = useProfiles();

  return (
    <Screen title={t('parentArea')} onBack={navigation.goBack}>
      <ListRow
        icon="people-outline"
        title={t('title')}
        description={t('profileCount', { current: profiles.length, max: MAX_PROFILE_COUNT })}
        onPress={() => navigation.navigate('Profiles')}
      />
    </Screen>
  );
}
