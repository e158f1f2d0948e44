import dayjs, { type Dayjs } from 'dayjs';
import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';

import { addDays, formatLocalDate, type LocalDate } from '../dates';

export const DAYS_PER_WEEK = 7;
export const MAX_DAYS_UNTIL_DUE = 366;

/** Values of dayjs's `day()`. */
const MONDAY = 1;
const FRIDAY = 5;

const schoolDateFormat = new Intl.DateTimeFormat('de-DE', {
  timeZone: 'Europe/Berlin',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** Due dates are calendar days in Europe/Berlin, whatever the device's time zone. */
export function getSchoolDate(now: Date): LocalDate {
  const [day, month, year] = schoolDateFormat.format(now).split('.');
  return `${year}-${month}-${day}`;
}

export function countDaysUntil(date: LocalDate, today: LocalDate): number {
  return dayjs(date).diff(today, 'day');
}

function getNextWeekday(today: LocalDate, weekday: number): LocalDate {
  const dayCount = (weekday - dayjs(today).day() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(today, dayCount === 0 ? DAYS_PER_WEEK : dayCount);
}

/** Returns the day in one week, or the Monday after it if that day is on a weekend. */
export function getDefaultDueDate(today: LocalDate): LocalDate {
  const date = addDays(today, DAYS_PER_WEEK);
  const weekday = dayjs(date).day();
  return weekday >= MONDAY && weekday <= FRIDAY ? date : getNextWeekday(date, MONDAY);
}

/** Lists the next school day, the next Friday, and the school days in one and in two weeks. */
export function listSuggestedDueDates(today: LocalDate): LocalDate[] {
  const nextSchoolDay =
    dayjs(today).day() >= FRIDAY ? getNextWeekday(today, MONDAY) : addDays(today, 1);
  return uniq([
    nextSchoolDay,
    getNextWeekday(today, FRIDAY),
    getDefaultDueDate(today),
    addDays(getDefaultDueDate(today), DAYS_PER_WEEK),
  ]);
}

/** Lists the weeks, from Monday to Sunday, that hold a day of the month. */
export function listCalendarWeeks(monthStart: Dayjs): LocalDate[][] {
  const firstDate = formatLocalDate(monthStart.toDate());
  const leadingDayCount = (monthStart.day() - MONDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + monthStart.daysInMonth()) / DAYS_PER_WEEK);
  const dates = range(weekCount * DAYS_PER_WEEK).map((index) =>
    addDays(firstDate, index - leadingDayCount),
  );
  return chunk(dates, DAYS_PER_WEEK);
}
