import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

const TABS = [
  { routeName: 'Today', icon: 'sunny' },
  { routeName: 'Subjects', icon: 'map' },
  { routeName: 'Stars', icon: 'star' },
] as const;

export function ChildTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('child');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, icon }) => {
        const isSelected = state.routeNames[state.index] === routeName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(`tabs.${routeName}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={26} color={colors[color]} />
            </View>
            <AppText variant="captionBold" color={color} maxFontSizeMultiplier={1.5}>
              {t(`tabs.${routeName}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, maxWidth: 180, paddingVertical: 8 },
    pill: {
      paddingHorizontal: 20,
      paddingVertical: 5,
      borderRadius: 18,
      backgroundColor: colors.card,
    },
    selectedPill: { backgroundColor: colors.primaryTint },
  });
