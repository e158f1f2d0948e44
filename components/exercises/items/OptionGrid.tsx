import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Grid } from '@/components/common/Grid';
import type { Item } from '@/domain/content/exercise';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { ItemCard } from './ItemCard';
import { createOptionsLayout, INDICATOR_SIZE } from './optionsLayout';
import { SelectionIndicator } from './SelectionIndicator';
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
  const styles = useStyles(createStyles);
  const isDense = useIsDense();
  const isNarrow = useIsNarrow();
  const layout = createOptionsLayout(options, {
    ...useLayoutOptions(options),
    width,
    isDense,
    hasCheckboxes: role === 'checkbox',
  });
  const hasIndicator = role === 'checkbox' || layout.columnCount === 1;
  const isTile = layout.orientation === 'tile';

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
            leading={
              hasIndicator && (
                <SelectionIndicator variant={role} isSelected={isSelected} isInCorner={isTile} />
              )
            }
            style={[
              !isDense && isTile && [styles.tile, isNarrow && styles.narrowTile],
              !hasIndicator && styles.centered,
              isTile && hasIndicator && !layout.hasFreeCorners && styles.belowIndicator,
            ]}
          />
        );
      })}
    </Grid>
  );
}

const createStyles = ({ scale }: Theme) =>
  StyleSheet.create({
    tile: { minHeight: 104 * scale, paddingVertical: 12 * scale },
    narrowTile: { minHeight: 92 * scale },
    centered: { justifyContent: 'center' },
    belowIndicator: { paddingTop: (INDICATOR_SIZE + 8) * scale, paddingBottom: 12 * scale },
  });
