import { inferGrade } from './inferGrade';

test.each([
  ['2b', 2],
  [' Klasse 4 a\n', 4],
  ['3c (2026/27)', 3],
])('reads the grade in %j', (className, expected) => {
  expect(inferGrade(className)).toBe(expected);
});

test.each(['Igelklasse', 'Raum 12', '5a', 'Flex 1/2'])(
  'finds no single grade in %j',
  (className) => {
    expect(inferGrade(className)).toBeNull();
  },
);
