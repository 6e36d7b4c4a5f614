import { calendarIn, type IsoDate, type IsoMonth } from '@msd/domain';

/** Whole days since 1970-01-01 on the company's calendar. */
export type Day = number;
/** A day plus the part of it that the company's wall clock has passed: 0.5 is noon. */
export type Moment = number;

export const HOUR = 1 / 24;
export const MINUTE = HOUR / 60;
export const YEAR = 365;
const DAY_MS = 86_400_000;

export const dayOf = (moment: Moment): Day => Math.floor(moment);

export function momentOf(instant: Date, timeZone: string): Moment {
  const time = instant.toLocaleTimeString('en-GB', { timeZone, hourCycle: 'h23' });
  return Date.parse(`${calendarIn(timeZone)(instant)}T${time}Z`) / DAY_MS;
}

/** Millions of rows share about a thousand days, so what depends only on the day is worked out once. */
function perDay<T>(compute: (date: Date) => T): (moment: Moment) => T {
  const known = new Map<Day, T>();
  return (moment) => {
    const day = dayOf(moment);
    let value = known.get(day);
    if (value === undefined) known.set(day, (value = compute(new Date(day * DAY_MS))));
    return value;
  };
}

export const dateOf: (moment: Moment) => IsoDate = perDay((date) => date.toISOString().slice(0, 10));

const SUNDAY_TO_SATURDAY = [0.2, 1, 1.04, 1.04, 1, 0.92, 0.3];
const HOLIDAYS = ['01-01', '07-04', '12-24', '12-25'];
const HOLIDAY_STAFFING = 0.25;
const JANUARY_TO_DECEMBER = [0.97, 1, 1.08, 1.09, 1.08, 1.05, 0.93, 1.02, 1.03, 1.04, 0.92, 0.79];

/** The share of a full working day that gets done. A small crew works weekends and holidays. */
export const staffing = perDay((date) =>
  HOLIDAYS.includes(date.toISOString().slice(5, 10)) ? HOLIDAY_STAFFING : (SUNDAY_TO_SATURDAY[date.getUTCDay()] ?? 1),
);

/** Construction peaks in spring, and plants shut down in July and December. */
export const seasonOf = (month: IsoMonth): number => JANUARY_TO_DECEMBER[Number(month.slice(5)) - 1] ?? 1;

/** The day on which `effort` full days of work, begun the day after `start`, are done. */
export function afterWork(start: Moment, effort: number): Day {
  let day = dayOf(start);
  for (let left = effort; left > 0; left -= staffing(day)) day += 1;
  return day;
}
