import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Touchable } from '@/components/common/Touchable';
import { FIGURE_COLORS } from '@/theme/figureColors';

import type { RegionSelection } from '../FigureContext';

interface RegionCheckboxProps {
  regionIndex: number;
  label: string;
  selection: RegionSelection;
  /** `hinted` adds a dashed frame. `outlined` has no ring, since the outline is highlighted. */
  variant: 'hinted' | 'framed' | 'outlined';
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function RegionCheckbox({
  regionIndex,
  label,
  selection,
  variant,
  style,
  children,
}: RegionCheckboxProps): ReactElement {
  const isSelected = selection.isRegionSelected(regionIndex);
  const isRectangular = variant !== 'outlined';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityLanguage="de"
      testID={`region-${selection.regionIds[regionIndex]}`}
      disabled={selection.isDisabled}
      onPress={() => selection.toggleRegion(regionIndex)}
      style={[styles.checkbox, style]}
      pressedStyle={styles.pressed}
    >
      {children}
      {variant === 'hinted' && !isSelected && !selection.isDisabled && (
        <>
          <View style={styles.hint} />
          <View style={[styles.hint, styles.hintDashes]} />
        </>
      )}
      {isSelected && isRectangular && <View style={styles.ring} />}
      {isSelected && (
        <View style={[styles.tick, isRectangular && styles.cornerTick]}>
          <Svg width={22} height={22} viewBox="0 0 22 22">
            <Circle
              cx={11}
              cy={11}
              r={10}
              fill={FIGURE_COLORS.accent}
              stroke={FIGURE_COLORS.white}
              strokeWidth={1.5}
            />
            <Path
              d="M6.5 11.5l3 3 6-7"
              fill="none"
              stroke={FIGURE_COLORS.white}
              strokeWidth={2.4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  pressed: { backgroundColor: FIGURE_COLORS.accentOverlay },
  hint: {
    position: 'absolute',
    inset: 2,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: FIGURE_COLORS.white,
  },
  // Dark dashes on a white line show on any picture.
  hintDashes: { borderStyle: 'dashed', borderColor: FIGURE_COLORS.outline, opacity: 0.8 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: FIGURE_COLORS.accent,
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: FIGURE_COLORS.white,
  },
  tick: { pointerEvents: 'none' },
  cornerTick: { position: 'absolute', top: -4, right: -2 },
});
