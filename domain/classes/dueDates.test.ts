import dayjs from 'dayjs';

import {
  countDaysUntil,
  getSchoolDate,
  listCalendarWeeks,
  listSuggestedDueDates,
} from './dueDates';

test.each([
  ['2027-01-11T22:59:00Z', '2027-01-11'],
  ['2027-01-11T23:00:00Z', '2027-01-12'],
  ['2027-06-30T22:00:00Z', '2027-07-01'],
])('the school date at %s is %s', (time, expected) => {
  expect(getSchoolDate(new Date(time))).toBe(expected);
});

test('counts calendar days across the start of daylight saving time', () => {
  expect(countDaysUntil('2027-03-29', '2027-03-22')).toBe(7);
});

test.each([
  ['Monday', '2027-01-11', ['2027-01-12', '2027-01-15', '2027-01-18', '2027-01-25']],
  ['Thursday', '2027-01-14', ['2027-01-15', '2027-01-21', '2027-01-28']],
  ['Friday', '2027-01-15', ['2027-01-18', '2027-01-22', '2027-01-29']],
  ['Saturday', '2027-01-16', ['2027-01-18', '2027-01-22', '2027-01-25', '2027-02-01']],
  ['Sunday', '2027-01-17', ['2027-01-18', '2027-01-22', '2027-01-25', '2027-02-01']],
])('suggests distinct school days on a %s', (_weekday, today, expected) => {
  expect(listSuggestedDueDates(today)).toEqual(expected);
});

test.each([
  ['2027-02-01', '2027-02-01', '2027-02-28'],
  ['2027-03-01', '2027-03-01', '2027-04-04'],
  ['2027-08-01', '2027-07-26', '2027-09-05'],
])('the calendar for the month of %s runs from %s to %s', (monthStart, firstDate, lastDate) => {
  const weeks = listCalendarWeeks(dayjs(monthStart));

  expect([weeks[0][0], weeks.at(-1)[6]]).toEqual([firstDate, lastDate]);
});
