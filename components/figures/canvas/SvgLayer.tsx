import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from './geometry';

interface SvgLayerProps extends Size {
  zIndex?: number;
  children: ReactNode;
}

/** SVG content in canvas coordinates that covers its parent and lets touches pass. */
export function SvgLayer({ width, height, zIndex, children }: SvgLayerProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, { zIndex }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
