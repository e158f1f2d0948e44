import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { TappableFigure } from '@/components/figures/TappableFigure';

import type { WidgetProps } from '../types';

export function TapImage({ exercise, response, onChange }: WidgetProps<'tapImage'>): ReactElement {
  return (
    <Card style={styles.card}>
      <TappableFigure
        figure={exercise.figure}
        selectedRegionIds={response}
        onToggleRegion={(regionId) => onChange(xor(response, [regionId]))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The regions grow with the figure, so it gets nearly the whole width.
  card: { paddingHorizontal: 6, paddingVertical: 8 },
});
