import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SceneScreen } from '@/components/child/SceneScreen';
import { WelcomeScene } from '@/components/child/WelcomeScene';
import { AppText } from '@/components/common/AppText';
import { Grid } from '@/components/common/Grid';
import { ListRow } from '@/components/common/ListRow';
import { showSaveError } from '@/components/common/showSaveError';
import { PictureTile } from '@/components/pictures/PictureTile';
import { useMeadowSkyColor } from '@/components/worlds/MeadowScene';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import type { RootScreenProps } from '../../navigation/routes';

const ROLE_OPTIONS = [
  { role: 'family', routeName: 'ProfilePicker', tint: 'helpSurface' },
  { role: 'teacher', routeName: 'Teacher', tint: 'primaryTint' },
] as const;

export function RoleChoiceScreen({ navigation }: RootScreenProps<'RoleChoice'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const { colors, radii } = useTheme();
  const { settings } = useStores();
  const { bottom } = useSafeAreaInsets();
  const skyColor = useMeadowSkyColor();
  const columnCount = useColumnCount(360, [1, 2]);

  function chooseRole({ role, routeName }: (typeof ROLE_OPTIONS)[number]): void {
    settings.update((state) => ({ ...state, role })).catch(showSaveError);
    navigation.replace(routeName);
  }

  return (
    <SceneScreen scene={<WelcomeScene />} skyColor={skyColor} bottomInset={bottom}>
      <AppText role="heading" variant="heading" align="center">
        {t('welcome.title')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('welcome.description')}
      </AppText>
      <Grid columnCount={columnCount}>
        {ROLE_OPTIONS.map((option) => (
          <ListRow
            key={option.role}
            leading={
              <PictureTile
                name={option.role}
                size={64}
                backgroundColor={colors[option.tint]}
                borderRadius={radii.lg}
              />
            }
            title={t(`roles.${option.role}.title`)}
            description={t(`roles.${option.role}.description`)}
            onPress={() => chooseRole(option)}
          />
        ))}
      </Grid>
    </SceneScreen>
  );
}
