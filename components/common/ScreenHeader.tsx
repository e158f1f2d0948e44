import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header does not scroll, so its title scales less than the content. */
const MAX_TITLE_FONT_SCALE = 1.25;

export interface ScreenHeaderProps {
  title?: string;
  /** Shows the back button. Without it the title is larger. */
  onBack?: () => void;
  headerRight?: ReactNode;
}

export function ScreenHeader({ title, onBack, headerRight }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-back" label={t('actions.back')} onPress={onBack} />}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={onBack ? 'title' : 'heading'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {headerRight}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
    title: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  });
