import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useTapHaptic } from '@/hooks/useTapHaptic';
import { useTheme } from '@/hooks/useTheme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed feedback and a light haptic tap. */
export function Touchable({
  style,
  pressedStyle = styles.dimmed,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { isMotionEnabled } = useTheme();
  const playTapHaptic = useTapHaptic();

  function handlePress(event: GestureResponderEvent): void {
    playTapHaptic();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && [pressedStyle, isMotionEnabled && styles.scaled]]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
});
