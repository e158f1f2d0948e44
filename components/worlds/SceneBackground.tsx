import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface SceneBackgroundProps {
  /** Sky gradient, from top to bottom. */
  colors: [string, string];
  children: ReactNode;
}

/** Fills its parent with a sky and aligns `children` to the bottom edge. */
export function SceneBackground({ colors, children }: SceneBackgroundProps): ReactElement {
  return (
    <LinearGradient aria-hidden colors={colors} style={[StyleSheet.absoluteFill, styles.sky]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'none' },
});
