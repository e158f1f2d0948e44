import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';

interface DirectionArrowProps {
  isHorizontal: boolean;
  color: string;
}

/** Points from the first position of an order to its last. */
export function DirectionArrow({ isHorizontal, color }: DirectionArrowProps): ReactElement {
  return (
    <View style={[styles.arrow, isHorizontal && styles.horizontal]}>
      <Icon name="flag" size={ARROW_SIZE} color={color} />
      <View
        style={[
          styles.shaft,
          isHorizontal ? styles.horizontalShaft : styles.verticalShaft,
          { backgroundColor: color },
        ]}
      />
      <Icon name={isHorizontal ? 'caret-forward' : 'caret-down'} size={ARROW_SIZE} color={color} />
    </View>
  );
}

export const ARROW_SIZE = 20;

const styles = StyleSheet.create({
  arrow: { alignItems: 'center' },
  horizontal: { flexDirection: 'row' },
  shaft: { flex: 1, borderRadius: 2 },
  horizontalShaft: { height: 3, marginLeft: 4, marginRight: -9 },
  verticalShaft: { width: 3, marginTop: 4, marginBottom: -9 },
});
