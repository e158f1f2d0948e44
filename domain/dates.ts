import dayjs from 'dayjs';

/** A calendar day in the device's time zone, as `YYYY-MM-DD`. Such strings sort by date. */
export type LocalDate = string;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function formatLocalDate(time: Date): LocalDate {
  return dayjs(time).format(LOCAL_DATE_FORMAT);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}
