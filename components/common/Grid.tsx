import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface GridProps extends ViewProps {
  columnCount: number;
}

/** Lays out a few children in equal columns. An incomplete last row is centred. */
export function Grid({ columnCount, children, style, ...viewProps }: GridProps): ReactElement {
  const padding = useTheme().spacing.gap / 2;
  return (
    <View style={[styles.grid, { margin: -padding }, style]} {...viewProps}>
      {Children.map(children, (child) => (
        // Rounding down keeps three columns of 33.3…% from wrapping.
        <View style={{ width: `${Math.floor(1000 / columnCount) / 10}%`, padding }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
