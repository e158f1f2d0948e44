import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SceneScreen } from '@/components/child/SceneScreen';
import { WelcomeScene } from '@/components/child/WelcomeScene';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { IconButton } from '@/components/common/IconButton';
import { ProfileTile } from '@/components/profiles/ProfileTile';
import { useMeadowSkyColor } from '@/components/worlds/MeadowScene';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useProfiles } from '@/hooks/useProfiles';

import type { RootScreenProps } from '../../navigation/routes';

export function ProfilePickerScreen({
  navigation,
}: RootScreenProps<'ProfilePicker'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'profiles']);
  const profiles = useProfiles();
  const { bottom } = useSafeAreaInsets();
  const skyColor = useMeadowSkyColor();
  const columnCount = useColumnCount(150, [2, 4]);
  const isNarrow = useIsNarrow();

  const lockButton = (
    <IconButton
      icon="lock-closed"
      label={t('profiles:parentArea')}
      onPress={() => navigation.navigate('Parent')}
    />
  );

  return (
    <SceneScreen
      scene={<WelcomeScene action={lockButton} />}
      skyColor={skyColor}
      bottomInset={bottom}
    >
      {profiles.length === 0 ? (
        <Button
          icon={isNarrow ? undefined : 'person-add'}
          label={t('picker.setUp')}
          onPress={() => navigation.navigate('Parent', { screen: 'ProfileEditor' })}
          style={styles.setUpButton}
        />
      ) : (
        <>
          <AppText role="heading" variant="heading" align="center">
            {t('picker.title')}
          </AppText>
          <Grid columnCount={columnCount}>
            {profiles.map((profile) => (
              <ProfileTile
                key={profile.id}
                profile={profile}
                onPress={() => navigation.navigate('Child', { profileId: profile.id })}
              />
            ))}
          </Grid>
        </>
      )}
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  setUpButton: { alignSelf: 'center', marginTop: 40, marginBottom: 64 },
});
