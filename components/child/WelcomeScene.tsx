import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Owl } from '@/components/owl/Owl';
import { MeadowScene } from '@/components/worlds/MeadowScene';
import { useSizeByWidth } from '@/hooks/useSizeByWidth';
import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

import { WideColumn } from './WideColumn';

const MAX_OWL_SIZES = { narrow: 180, regular: 230, wide: 420 };
/** The top of the owl's square is reserved for hats, so it may overlap the header. */
const OWL_SIZE_RATIO = 1.1;
/** In a lower area, the sun and the clouds would overlap the trees. */
const MIN_OPEN_SKY_HEIGHT = 190;

/** The app's name above the waving owl. It takes the height that the content below leaves. */
export function WelcomeScene({ action }: { action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [owlAreaHeight, setOwlAreaHeight] = useState(0);
  const owlSize = Math.min(owlAreaHeight * OWL_SIZE_RATIO, useSizeByWidth(MAX_OWL_SIZES));
  return (
    <MeadowScene hasOpenSky={owlAreaHeight >= MIN_OPEN_SKY_HEIGHT} style={styles.scene}>
      <WideColumn style={styles.header}>
        <AppText role="heading" variant="display" color="primaryDark" maxFontSizeMultiplier={1.2}>
          {t('appName')}
        </AppText>
        {action}
      </WideColumn>
      <View
        onLayout={({ nativeEvent }) => setOwlAreaHeight(nativeEvent.layout.height)}
        style={styles.owlArea}
      >
        <View style={styles.owl}>
          <Owl pose="waving" size={owlSize} />
        </View>
      </View>
    </MeadowScene>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    scene: { flexGrow: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      minHeight: SIZES.touchTarget,
      marginTop: spacing.gap,
    },
    owlArea: { flexGrow: 1, alignItems: 'center', minHeight: 84, marginBottom: 22 },
    // An absolute position keeps the owl's size out of the measured height.
    owl: { position: 'absolute', bottom: 0 },
  });
