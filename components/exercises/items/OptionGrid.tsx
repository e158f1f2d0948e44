import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { Icon } from '@/components/common/Icon';
import type { Item } from '@/domain/content/exercise';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { ItemCard } from './ItemCard';
import { createOptionsLayout, INDICATOR_SIZE } from './optionsLayout';
import { useLayoutOptions } from './useLayoutOptions';

interface OptionGridProps {
  options: Item[];
  role: 'radio' | 'checkbox';
  selectedIndexes: (number | null)[];
  onPressOption: (optionIndex: number) => void;
  width: number;
}

export function OptionGrid({
  options,
  role,
  selectedIndexes,
  onPressOption,
  width,
}: OptionGridProps): ReactElement {
  const { colors, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const { height: windowHeight } = useWindowDimensions();
  const isDense = useIsDense();
  const layout = createOptionsLayout(options, {
    ...useLayoutOptions(options),
    width,
    windowHeight,
    gap: spacing.gap,
    isDense,
    hasCheckboxes: role === 'checkbox',
  });
  const hasIndicator = role === 'checkbox' || layout.columnCount === 1;
  const isTile = layout.orientation === 'tile';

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
            style={[
              !isDense && styles[layout.orientation],
              isTile && hasIndicator && !layout.hasFreeCorners && styles.belowIndicator,
            ]}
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
    belowIndicator: { paddingTop: INDICATOR_SIZE + 8, paddingBottom: 12 },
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
