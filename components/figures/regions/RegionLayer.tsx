import type { ReactElement } from 'react';

import { createBoxStyle } from '../canvas/boxStyle';
import { getArea } from '../canvas/geometry';
import { OutlineLayer, type RegionLayerProps } from './OutlineLayer';
import { RegionCheckbox } from './RegionCheckbox';
import { getTargetBox } from './regionGeometry';

/** The checkboxes over a drawing. Smaller regions lie above larger ones. */
export function RegionLayer({ regions, canvasSize, selection }: RegionLayerProps): ReactElement {
  return (
    <>
      {regions.some(({ outline }) => outline !== undefined) && (
        <OutlineLayer regions={regions} canvasSize={canvasSize} selection={selection} />
      )}
      {regions.map((region, index) => {
        const box = getTargetBox(region);
        const largerRegions = regions.filter(
          (other) => getArea(getTargetBox(other)) > getArea(box),
        );
        const rectangularVariant = region.isFramed ? 'framed' : 'hinted';
        return (
          <RegionCheckbox
            key={index}
            regionIndex={index}
            label={region.label}
            selection={selection}
            variant={region.outline === undefined ? rectangularVariant : 'outlined'}
            style={[createBoxStyle(box, canvasSize), { zIndex: largerRegions.length }]}
          />
        );
      })}
    </>
  );
}
