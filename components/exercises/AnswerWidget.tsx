import type { ComponentType, ReactElement } from 'react';

import type { ExerciseFormat } from '@/domain/content/exercise';

import { useIsDense } from './DensityContext';
import type { WidgetProps } from './types';
import { ClozeSelect } from './widgets/ClozeSelect';
import { DragOrder } from './widgets/DragOrder';
import { MatchPairs } from './widgets/MatchPairs';
import { MultipleChoice } from './widgets/MultipleChoice';
import { NumberInput } from './widgets/NumberInput';
import { SequenceRhythm } from './widgets/SequenceRhythm';
import { SingleChoice } from './widgets/SingleChoice';
import { Sorting } from './widgets/Sorting';
import { TapImage } from './widgets/TapImage';
import { TrueFalse } from './widgets/TrueFalse';

type WidgetRegistry = { [Format in ExerciseFormat]: ComponentType<WidgetProps<Format>> };

const WIDGETS: WidgetRegistry = {
  singleChoice: SingleChoice,
  listenAndChoose: SingleChoice,
  multipleChoice: MultipleChoice,
  trueFalse: TrueFalse,
  numberInput: NumberInput,
  clozeSelect: ClozeSelect,
  dragOrder: DragOrder,
  matchPairs: MatchPairs,
  sorting: Sorting,
  tapImage: TapImage,
  sequenceRhythm: SequenceRhythm,
};

/** The controlled input for the format of `exercise`. */
export function AnswerWidget<Format extends ExerciseFormat>(
  props: WidgetProps<Format>,
): ReactElement {
  const format: Format = props.exercise.format;
  const Widget: ComponentType<WidgetProps<Format>> = WIDGETS[format];
  const isDense = useIsDense();
  // The key discards the heights that a widget has measured at another density or width.
  return <Widget key={`${isDense}-${props.width}`} {...props} />;
}
