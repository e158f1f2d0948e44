import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Owl } from '@/components/owl/Owl';
import { MeadowScene } from '@/components/worlds/MeadowScene';
import { useSizeByWidth } from '@/hooks/useSizeByWidth';
import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

import { WideColumn } from './WideColumn';

const OWL_HEIGHT_RATIOS = { narrow: 0.2, regular: 0.27, wide: 0.36 };

/** The app's name above the waving owl. It takes the height that the content below leaves. */
export function WelcomeScene({ action }: { action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const owlHeightRatio = useSizeByWidth(OWL_HEIGHT_RATIOS);
  return (
    <MeadowScene hasOpenSky style={styles.scene}>
      <WideColumn style={styles.header}>
        <AppText role="heading" variant="display" color="primaryDark" maxFontSizeMultiplier={1.2}>
          {t('appName')}
        </AppText>
        {action}
      </WideColumn>
      <View style={styles.owl}>
        <Owl pose="waving" size={Math.round(height * owlHeightRatio)} />
      </View>
    </MeadowScene>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    scene: { flexGrow: 1, justifyContent: 'space-between' },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      minHeight: SIZES.control,
      marginTop: spacing.gap,
    },
    owl: { alignItems: 'center', marginBottom: 22 },
  });
