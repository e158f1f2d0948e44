import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { getAccent, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 48 }: IconCircleProps): ReactElement {
  const { color, tint } = getAccent(useTheme(), tone);
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: tint };
  return (
    <View style={[styles.centered, circle]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
