import {
  calendarIn,
  type DateRange,
  daysBetween,
  type IsoDate,
  type IsoMonth,
  type IsoTime,
  monthOf,
} from '@msd/domain';

import { DASH } from './numbers';

export interface DateFormatter {
  /** `Mar 18`, or `Mar 18, 2024` outside this year. */
  date(date: IsoDate | null | undefined): string;
  /** `Mar 18, 2025` */
  fullDate(date: IsoDate | null | undefined): string;
  /** `Mar 18`, never with a year: for axes. */
  monthDay(date: IsoDate): string;
  /** `Tue, Mar 18` */
  weekdayDate(date: IsoDate): string;
  /** `Tue` */
  weekday(date: IsoDate): string;
  /** `March 2025`, from a month or any day in it. */
  month(month: IsoMonth | IsoDate): string;
  /** `Mar`, or `Mar 2025` with `withYear`. */
  monthShort(month: IsoMonth | IsoDate, withYear?: boolean): string;
  /** `Mar 1 – 18`, `Jan 1 – Mar 18, 2024`, `Dec 1, 2024 – Mar 18, 2025` */
  range(range: DateRange): string;
  /** `Today`, `Yesterday`, `2 days ago`, `In 3 days` */
  relativeDay(date: IsoDate, today: IsoDate): string;
  /** `10:42 AM` on the company's clock, which is named where the device's differs. Before today: `Mar 17, 10:42 AM`. */
  time(instant: IsoTime | number): string;
}

export interface DateSettings {
  locale: string;
  /** The company's. */
  timeZone: string;
}

const MONTH_DAY = { month: 'short', day: 'numeric' } as const;
const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;
const PATTERNS = {
  monthDay: MONTH_DAY,
  full: { ...MONTH_DAY, year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayDate: { ...MONTH_DAY, weekday: 'short' },
  weekdayFull: { ...MONTH_DAY, weekday: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  monthShortYear: { month: 'short', year: 'numeric' },
  clock: CLOCK,
  namedClock: { ...CLOCK, timeZoneName: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Pattern = keyof typeof PATTERNS;

const NEAR_DAYS: Record<number, string> = { [-1]: 'Tomorrow', 0: 'Today', 1: 'Yesterday' };
const yearOf = (date: IsoDate): string => date.slice(0, 4);

export function dateFormatter({ locale, timeZone }: DateSettings): DateFormatter {
  const formats = new Map<string, Intl.DateTimeFormat>();
  function write(pattern: Pattern, instant: Date, zone?: string): string {
    const key = `${pattern} ${zone}`;
    let format = formats.get(key);
    if (!format) {
      format = new Intl.DateTimeFormat(locale, { ...PATTERNS[pattern], timeZone: zone });
      formats.set(key, format);
    }
    return format.format(instant);
  }

  // A calendar day is read and written in UTC, so that the device's zone can't move it.
  const day = (pattern: Pattern, date: IsoDate): string => write(pattern, new Date(`${date}T12:00:00Z`), 'UTC');
  const companyDay = calendarIn(timeZone);
  // A table asks once for each of its dates, and the year can only turn on a new minute.
  let known = { minute: NaN, year: '' };
  function isThisYear(date: IsoDate): boolean {
    const minute = Math.floor(Date.now() / 60_000);
    if (minute !== known.minute) known = { minute, year: yearOf(companyDay(new Date())) };
    return yearOf(date) === known.year;
  }
  const date = (value: IsoDate): string => day(isThisYear(value) ? 'monthDay' : 'full', value);

  function range({ from, to }: DateRange): string {
    if (from === to) return date(from);
    if (yearOf(from) !== yearOf(to)) return `${day('full', from)} – ${day('full', to)}`;
    const [start, end] = [day('monthDay', from), date(to)];
    // One month is named once: `1. – 18. März`, `Mar 1 – 18`.
    if (monthOf(from) === monthOf(to)) {
      const leadingDay = /^\d+\.?(?=\s)/.exec(start)?.[0];
      const leadingMonth = /^\D+\s(?=\d+$)/.exec(start)?.[0];
      if (leadingDay && /^\d\d?\D/.test(end)) return `${leadingDay} – ${end}`;
      if (leadingMonth && end.startsWith(leadingMonth)) return `${start} – ${end.slice(leadingMonth.length)}`;
    }
    return end.startsWith(yearOf(to)) ? `${date(from)} – ${day('monthDay', to)}` : `${start} – ${end}`;
  }

  return {
    range,
    date: (value) => (value ? date(value) : DASH),
    fullDate: (value) => (value ? day('full', value) : DASH),
    monthDay: (value) => day('monthDay', value),
    weekdayDate: (value) => day(isThisYear(value) ? 'weekdayDate' : 'weekdayFull', value),
    weekday: (value) => day('weekday', value),
    month: (value) => day('month', `${monthOf(value)}-01`),
    monthShort: (value, withYear) => day(withYear ? 'monthShortYear' : 'monthShort', `${monthOf(value)}-01`),
    relativeDay(value, today) {
      const days = daysBetween(value, today);
      return NEAR_DAYS[days] ?? (days > 0 ? `${days} days ago` : `In ${-days} days`);
    },
    time(value) {
      const instant = new Date(value);
      const clock = write('clock', instant, timeZone);
      const shown = clock === write('clock', instant) ? clock : write('namedClock', instant, timeZone);
      return companyDay(instant) === companyDay(new Date()) ? shown : `${date(companyDay(instant))}, ${shown}`;
    },
  };
}
