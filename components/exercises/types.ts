import type { ResponseByFormat } from '@/domain/answers/response';
import type { ExerciseFormat, ExerciseOf } from '@/domain/content/exercise';
import type { Accent } from '@/theme';

export interface WidgetProps<Format extends ExerciseFormat> {
  /** Already shuffled. */
  exercise: ExerciseOf<Format> & { format: Format };
  response: ResponseByFormat[Format];
  onChange: (response: ResponseByFormat[Format]) => void;
  /** The width to fill, at a scale of 1. Layouts are computed at that scale and enlarged to render. */
  width: number;
  /** The colours of the subject's world. */
  accent: Accent;
}
