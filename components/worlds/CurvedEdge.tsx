import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** Covers the bottom of its parent with an arc in the screen's background colour. */
export function CurvedEdge(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.edge}>
      <Svg width="100%" height="100%" viewBox="0 0 100 16" preserveAspectRatio="none">
        <Path d="M0 14Q50-13 100 14v2H0z" fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the hairline that pixel rounding leaves below the scene.
  edge: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 16, pointerEvents: 'none' },
});
