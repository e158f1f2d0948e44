import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { Screen } from '@/components/common/Screen';
import { NoProfileMessage } from '@/components/parent/NoProfileMessage';
import { useIsPortraitTablet } from '@/components/parent/useIsPortraitTablet';
import { ProfileCard } from '@/components/profiles/ProfileCard';
import { SiblingHint } from '@/components/profiles/SiblingHint';
import { MAX_PROFILE_COUNT } from '@/domain/profile';
import { useIsWide } from '@/hooks/useIsWide';
import { useProfiles } from '@/hooks/useProfiles';

import type { ParentScreenProps } from '../../navigation/routes';

/** More profiles get smaller cards, so that all stay in view. */
const MAX_LARGE_CARD_COUNT = 2;

export function ProfilesScreen({ navigation }: ParentScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation('profiles');
  const profiles = useProfiles();
  const isWide = useIsWide();
  const isPortraitTablet = useIsPortraitTablet();
  const hasLargeCards = profiles.length <= MAX_LARGE_CARD_COUNT;
  const isSingleColumn = !isWide || (isPortraitTablet && hasLargeCards);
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
      <Grid columnCount={isSingleColumn ? 1 : 2}>
        {profiles.map((profile) => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            hasScene={isWide || hasLargeCards}
            onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
          />
        ))}
        {profiles.length > 0 && !isLimitReached && <SiblingHint />}
      </Grid>
    </Screen>
  );
}
