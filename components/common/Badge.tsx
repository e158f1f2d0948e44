import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { getAccent, type Theme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, icon, tone = 'primary', style }: BadgeProps): ReactElement {
  const { color, tint } = getAccent(useTheme(), tone);
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionBold" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'flex-start',
      gap: spacing.xs,
      maxWidth: '100%',
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: radii.md,
    },
    label: { flexShrink: 1 },
  });
