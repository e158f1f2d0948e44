import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';

import { OptionGrid } from '../items/OptionGrid';
import type { WidgetProps } from '../types';

export function MultipleChoice({
  exercise,
  response,
  onChange,
  width,
}: WidgetProps<'multipleChoice'>): ReactElement {
  return (
    <OptionGrid
      options={exercise.options}
      role="checkbox"
      selectedIndexes={response}
      onPressOption={(optionIndex) => onChange(xor(response, [optionIndex]))}
      width={width}
    />
  );
}
