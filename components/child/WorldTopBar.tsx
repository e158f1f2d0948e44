import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useWorldSkyColor } from '@/components/worlds/WorldScene';
import type { Subject } from '@/domain/subjects';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

export const TOP_BAR_HEIGHT = 72;

interface WorldTopBarProps {
  subject: Subject;
  /** Adds a background and the world's name. Otherwise the back button floats on the scene. */
  isOpaque: boolean;
  onBack: () => void;
}

export function WorldTopBar({ subject, isOpaque, onBack }: WorldTopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const backgroundColor = useWorldSkyColor(subject);
  return (
    <View style={[styles.bar, { top }, isOpaque && [styles.opaqueBar, { backgroundColor }]]}>
      <IconButton icon="arrow-back" label={t('actions.back')} onPress={onBack} />
      {isOpaque && (
        <AppText variant="title" maxFontSizeMultiplier={1.1}>
          {t(`worlds.${subject}`)}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      zIndex: 1,
      left: 0,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gap,
      height: TOP_BAR_HEIGHT,
      paddingLeft: spacing.gutter,
    },
    opaqueBar: { right: 0 },
  });
