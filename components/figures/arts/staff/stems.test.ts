import { layOutStaff } from './staffLayout';
import { listLedgerSteps, listStemGroups } from './stems';

function buildStemGroups(notes) {
  return listStemGroups(layOutStaff({ type: 'staff', notes }, false).systems[0].notes);
}

test('points stems down from the middle line upwards', () => {
  expect(buildStemGroups('A4 B4 C5').map(({ isUp }) => isUp)).toEqual([true, false, false]);
});

test('points the stems of a rhythm line up', () => {
  expect(buildStemGroups('x')[0].isUp).toBe(true);
});

test('takes the direction of a beam from the note farthest from the middle line', () => {
  expect(buildStemGroups('C5/8 D4/8')[0].isUp).toBe(true);
});

test('extends the stem of a high note to the middle line', () => {
  expect(buildStemGroups('E6')[0].stems[0].tipY).toBe(0);
});

test('gives whole notes and rests no stem', () => {
  expect(buildStemGroups('C4/1 r/8')).toEqual([]);
});

test.each([
  ['x/8 x/8 x/8 x/8', [2, 2]],
  ['x/4. x/8 x/8 x/8', [1, 1, 2]],
  ['x/16 r/16 x/8', [1, 1]],
  ['x/8 | x/8', [1, 1]],
])('beams only adjacent notes of one beat in "%s"', (notes, expected) => {
  expect(buildStemGroups(notes).map(({ stems }) => stems.length)).toEqual(expected);
});

test.each([
  [-5, []],
  [-6, [-6]],
  [-9, [-6, -8]],
  [6, [6]],
])('lists the ledger lines of step %d', (step, expected) => {
  expect(listLedgerSteps(step)).toEqual(expected);
});
