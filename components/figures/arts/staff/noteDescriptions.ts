import { describeCell } from '../../descriptions';
import type { Accidental } from './glyphs';
import type { StaffNote } from './staffLayout';

// Tasks ask for the names and values of notes, so these labels say only how the symbols look.
const NOTE_LABELS: Record<number, string> = {
  1: 'Hohle Note ohne Hals',
  2: 'Hohle Note mit Hals',
  4: 'Ausgefüllte Note mit Hals',
  8: 'Ausgefüllte Note mit einem Fähnchen oder Balken',
  16: 'Ausgefüllte Note mit zwei Fähnchen oder Balken',
};
const REST_LABELS: Record<number, string> = {
  1: 'Block, der unter der Linie hängt',
  2: 'Block, der auf der Linie liegt',
  4: 'Zickzack-Zeichen',
  8: 'Schräger Strich mit einem Häkchen',
  16: 'Schräger Strich mit zwei Häkchen',
};
const ACCIDENTAL_LABELS: Record<Accidental, string> = {
  sharp: 'ein Kreuz',
  flat: 'ein b',
  natural: 'ein Auflösungszeichen',
};

function describeStep(step: number): string {
  const distance = Math.abs(step);
  const isOnLine = distance % 2 === 0;
  if (distance <= 4)
    return isOnLine ? `auf der ${step / 2 + 3}. Linie` : `im ${(step + 5) / 2}. Zwischenraum`;
  if (distance === 5) return step < 0 ? 'unter der 1. Linie' : 'über der 5. Linie';
  const [preposition, side] = step < 0 ? ['unter', 'unteren'] : ['über', 'oberen'];
  return `${isOnLine ? 'auf' : preposition} der ${Math.floor(distance / 2) - 2}. ${side} Hilfslinie`;
}

export function describeNote({
  kind,
  denominator,
  step,
  accidental,
  isDotted,
  dynamic,
  caption,
}: StaffNote): string {
  return [
    (kind === 'rest' ? REST_LABELS : NOTE_LABELS)[denominator],
    kind === 'pitch' && describeStep(step),
    accidental && `davor ${ACCIDENTAL_LABELS[accidental]}`,
    isDotted && 'dahinter ein Punkt',
    dynamic && `darunter ${dynamic}`,
    caption && `darunter ${describeCell(caption)}`,
  ]
    .filter(Boolean)
    .join(', ');
}
