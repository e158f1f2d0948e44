import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CardGrid } from '@/components/common/CardGrid';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { NoProfileMessage } from '@/components/parent/NoProfileMessage';
import { Avatar } from '@/components/pictures/Avatar';
import { type ChildProfile, MAX_PROFILE_COUNT } from '@/domain/profile';
import { useIsWide } from '@/hooks/useIsWide';
import { useProfiles } from '@/hooks/useProfiles';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';

import type { ParentScreenProps } from '../../navigation/routes';

export function ProfilesScreen({ navigation }: ParentScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const formatPseudonym = usePseudonymFormatter();
  const profiles = useProfiles();
  const avatarSize = useIsWide() ? 96 : 56;
  const isLimitReached = profiles.length >= MAX_PROFILE_COUNT;

  function describeProfile({
    grade,
    defaultDifficulty,
    calmMode,
    readAloud,
  }: ChildProfile): string {
    const details = [
      t('common:grade', { grade }),
      t(`common:difficulties.${defaultDifficulty}`),
      readAloud && t('readAloud.title'),
      calmMode && t('calmMode.title'),
    ];
    return details.filter(Boolean).join(' · ');
  }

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
          <ListRow
            key={profile.id}
            leading={<Avatar avatarId={profile.avatarId} size={avatarSize} />}
            title={formatPseudonym(profile.pseudonym)}
            description={describeProfile(profile)}
            onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
          />
        ))}
      </CardGrid>
    </Screen>
  );
}
