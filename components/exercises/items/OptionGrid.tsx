import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { Icon } from '@/components/common/Icon';
import type { Item } from '@/domain/content/exercise';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { createGridLayout, listBalancedColumnCounts, ROW_PADDING } from './cardLayout';
import { ItemCard } from './ItemCard';
import { useLayoutOptions } from './useLayoutOptions';

interface OptionGridProps {
  options: Item[];
  role: 'radio' | 'checkbox';
  selectedIndexes: (number | null)[];
  onPressOption: (optionIndex: number) => void;
  width: number;
}

const INDICATOR_SIZE = 26;
const PICTURE_SHARE_OF_HEIGHT = 0.1;

export function OptionGrid({
  options,
  role,
  selectedIndexes,
  onPressOption,
  width,
}: OptionGridProps): ReactElement {
  const { colors, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const { fontScale, controlWidth } = useLayoutOptions(options);
  const layout = createGridLayout(options, listBalancedColumnCounts(options), {
    width,
    fontScale,
    gap: spacing.gap,
    controlWidth: controlWidth + INDICATOR_SIZE + ROW_PADDING,
    maxPictureSize: Math.round(height * PICTURE_SHARE_OF_HEIGHT),
  });
  const isTile = layout.orientation === 'tile';
  const hasIndicator = role === 'checkbox' || !isTile;

  function renderIndicator(isSelected: boolean): ReactElement {
    return (
      <View
        style={[
          styles.indicator,
          styles[role],
          isTile && styles.cornerIndicator,
          isSelected && styles.checked,
        ]}
      >
        {isSelected && (
          <Icon
            name={role === 'radio' ? 'ellipse' : 'checkmark'}
            size={role === 'radio' ? 12 : 20}
            color={colors.onPrimary}
          />
        )}
      </View>
    );
  }

  return (
    <Grid columnCount={layout.columnCount} role={role === 'radio' ? 'radiogroup' : 'group'}>
      {options.map((option, index) => {
        const isSelected = selectedIndexes.includes(index);
        return (
          <ItemCard
            key={index}
            testID={`option-${option.value}`}
            item={option}
            itemIndex={index}
            layout={layout}
            role={role}
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onPressOption(index)}
            leading={hasIndicator && renderIndicator(isSelected)}
            style={
              isTile
                ? [styles.tile, hasIndicator && !layout.hasFreeCorners && styles.belowIndicator]
                : styles.row
            }
          />
        );
      })}
    </Grid>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    tile: { minHeight: 80, paddingVertical: 12 },
    row: { minHeight: 62 },
    belowIndicator: { paddingTop: INDICATOR_SIZE + 8, paddingBottom: 18 },
    indicator: {
      alignItems: 'center',
      justifyContent: 'center',
      width: INDICATOR_SIZE,
      height: INDICATOR_SIZE,
      borderWidth: 2,
      borderColor: colors.borderStrong,
    },
    radio: { borderRadius: radii.round },
    checkbox: { borderRadius: radii.sm },
    cornerIndicator: { position: 'absolute', top: 7, right: 7 },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
