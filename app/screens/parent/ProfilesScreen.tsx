import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CardGrid } from '@/components/common/CardGrid';
import { Screen } from '@/components/common/Screen';
import { NoProfileMessage } from '@/components/parent/NoProfileMessage';
import { ProfileCard } from '@/components/profiles/ProfileCard';
import { MAX_PROFILE_COUNT } from '@/domain/profile';
import { useProfiles } from '@/hooks/useProfiles';

import type { ParentScreenProps } from '../../navigation/routes';

export function ProfilesScreen({ navigation }: ParentScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation('profiles');
  const profiles = useProfiles();
  const isLimitReached = profiles.length >= MAX_PROFILE_COUNT;

  const footer = (
    <>
      {isLimitReached && (
        <AppText color="textSecondary" align="center">
          {t('limit', { max: MAX_PROFILE_COUNT })}
        </AppText>
      )}
      <Button
        icon="add"
        label={t('add')}
        isDisabled={isLimitReached}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
    </>
  );

  return (
    <Screen isWide title={t('title')} onBack={navigation.goBack} footer={footer}>
      {profiles.length === 0 && <NoProfileMessage />}
      <CardGrid>
        {profiles.map((profile) => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
          />
        ))}
      </CardGrid>
    </Screen>
  );
}
