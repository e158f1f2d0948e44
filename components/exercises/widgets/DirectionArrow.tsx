import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

interface DirectionArrowProps {
  isHorizontal: boolean;
  color: string;
}

export const ARROW_SIZE = 20;

/** Points from the first position of an order to its last. */
export function DirectionArrow({ isHorizontal, color }: DirectionArrowProps): ReactElement {
  const styles = useStyles(createStyles);
  const size = ARROW_SIZE * useTheme().scale;
  return (
    <View style={[styles.arrow, isHorizontal && styles.horizontal]}>
      <Icon name="flag" size={size} color={color} />
      <View
        style={[
          styles.shaft,
          isHorizontal ? styles.horizontalShaft : styles.verticalShaft,
          { backgroundColor: color },
        ]}
      />
      <Icon name={isHorizontal ? 'caret-forward' : 'caret-down'} size={size} color={color} />
    </View>
  );
}

const createStyles = ({ scale }: Theme) =>
  StyleSheet.create({
    arrow: { alignItems: 'center' },
    horizontal: { flexDirection: 'row' },
    shaft: { flex: 1, borderRadius: 2 },
    horizontalShaft: { height: 3 * scale, marginLeft: 4, marginRight: -9 * scale },
    verticalShaft: { width: 3 * scale, marginTop: 4, marginBottom: -9 * scale },
  });
