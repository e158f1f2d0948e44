import { describeHands, getHandDegrees } from './clockHands';

test.each([
  { hour: 3, minute: 0, hourDegrees: 90, minuteDegrees: 0 },
  { hour: 15, minute: 30, hourDegrees: 105, minuteDegrees: 180 },
  { hour: 11, minute: 59, hourDegrees: 359.5, minuteDegrees: 354 },
  { hour: 24, minute: 0, hourDegrees: 0, minuteDegrees: 0 },
])('turns the hands for $hour h $minute min', ({ hour, minute, ...expected }) => {
  expect(getHandDegrees({ hour, minute })).toEqual(expected);
});

test('describes a minute hand between numerals by its ticks', () => {
  expect(describeHands({ hour: 0, minute: 2 })).toBe(
    'Uhr. Der kurze Zeiger zeigt zwischen die 12 und die 1. Der lange Zeiger zeigt 2 Striche hinter die 12.',
  );
});
