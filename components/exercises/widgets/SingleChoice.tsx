import type { ReactElement } from 'react';

import { OptionGrid } from '../items/OptionGrid';
import type { WidgetProps } from '../types';

export function SingleChoice({
  exercise,
  response,
  onChange,
  width,
}: WidgetProps<'singleChoice'> | WidgetProps<'listenAndChoose'>): ReactElement {
  return (
    <OptionGrid
      options={exercise.options}
      role="radio"
      selectedIndexes={[response]}
      onPressOption={onChange}
      width={width}
    />
  );
}
