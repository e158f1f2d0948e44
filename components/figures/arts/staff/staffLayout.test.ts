import { layOutStaff } from './staffLayout';

function buildLayout(notes) {
  return layOutStaff({ type: 'staff', notes }, false);
}

function listNotes(notes) {
  return buildLayout(notes).systems.flatMap((system) => system.notes);
}

test('counts steps from the middle line', () => {
  expect(listNotes('C4 E4 G4 Bb4 F5').map(({ step }) => step)).toEqual([-6, -4, -2, 0, 4]);
});

test.each([
  ['F#4 F#4', ['sharp', null]],
  ['F#4 | F#4', ['sharp', 'sharp']],
  ['Bb4 r B4', ['flat', null, 'natural']],
  ['F#4 | F4', ['sharp', null]],
])('prints the accidentals of "%s" where they change within a bar', (notes, expected) => {
  expect(listNotes(notes).map(({ accidental }) => accidental)).toEqual(expected);
});

test('uses a rhythm line when no note has a pitch', () => {
  expect(buildLayout('x r x').isPitched).toBe(false);
});

test('breaks a long melody at a bar line', () => {
  const { systems } = buildLayout('C4 D4 E4 F4 | C4 D4 E4 F4 | C4 D4 E4 F4');

  expect(systems.map(({ notes }) => notes.length)).toEqual([8, 4]);
});

test('breaks a long melody without bar lines into equal parts', () => {
  const { systems } = buildLayout('C4 '.repeat(14));

  expect(systems.map(({ notes }) => notes.length)).toEqual([7, 7]);
});
