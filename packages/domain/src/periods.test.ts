import fc from 'fast-check';

import { addDays, calendarIn, daysBetween, isIsoDate, workingDays } from './dates';
import {
  grainFor,
  periodRange,
  priorPeriod,
  priorStepStarts,
  priorYear,
  RANGE_SHORTCUTS,
  rangeProblem,
  splitRange,
} from './periods';

const DAY = 86_400_000;
const iso = (day) => new Date(day * DAY).toISOString().slice(0, 10);
const dayNumber = fc.integer({ min: 17_000, max: 22_000 });
const span = fc.integer({ min: 0, max: 800 });
const SEEDED = { seed: 11, numRuns: 200 };

test('today is the company’s, not the device’s', () => {
  const instant = new Date('2023-12-13T01:00Z');
  expect(calendarIn('America/New_York')(instant)).toBe('2023-12-12');
  expect(calendarIn('Asia/Tokyo')(instant)).toBe('2023-12-13');
});

test.each([
  ['today', '2025-05-28', '2025-05-28', '2025-05-21', '2025-05-21'],
  ['mtd', '2025-05-28', '2025-05-01', '2025-04-01', '2025-04-28'],
  ['mtd', '2027-03-31', '2027-03-01', '2027-02-01', '2027-02-28'],
  ['mtd', '2027-01-01', '2027-01-01', '2026-12-01', '2026-12-01'],
  ['qtd', '2025-04-10', '2025-04-01', '2025-01-01', '2025-01-10'],
  ['qtd', '2025-06-30', '2025-04-01', '2025-01-01', '2025-03-31'],
  ['ytd', '2025-05-28', '2025-01-01', '2024-01-01', '2024-05-28'],
  ['ytd', '2024-02-29', '2024-01-01', '2023-01-01', '2023-02-28'],
])('%s on %s starts on %s, and is compared with %s to %s', (period, today, from, priorFrom, priorTo) => {
  const range = periodRange({ period }, today);
  expect(range).toEqual({ from, to: today });
  expect(priorPeriod(period, range)).toEqual({ from: priorFrom, to: priorTo });
});

test.each([
  ['2025-03-01', '2025-04-30', '2025-01-01', '2025-02-28'],
  ['2025-03-01', '2025-03-31', '2025-02-01', '2025-02-28'],
  ['2025-03-01', '2025-03-10', '2025-02-19', '2025-02-28'],
])('the custom range %s to %s is compared with %s to %s', (from, to, priorFrom, priorTo) => {
  expect(priorPeriod('custom', { from, to })).toEqual({ from: priorFrom, to: priorTo });
});

test('the prior year of a leap day is February 28', () => {
  expect(priorYear({ from: '2024-02-29', to: '2024-02-29' })).toEqual({ from: '2023-02-28', to: '2023-02-28' });
});

test('shortcuts cross the year', () => {
  expect(RANGE_SHORTCUTS.map(({ range }) => range('2027-01-01'))).toEqual([
    { from: '2026-12-31', to: '2026-12-31' },
    { from: '2026-12-01', to: '2026-12-31' },
    { from: '2026-01-02', to: '2027-01-01' },
  ]);
});

test.each([
  [{ from: '2025-01-01' }, /both/],
  [{ from: '2025-02-30', to: '2025-03-01' }, /2025-02-30/],
  [{ from: '2025-03-02', to: '2025-03-01' }, /after/],
  [{ from: '2015-01-01', to: '2025-01-01' }, /10 years/],
])('the range %j is refused', (range, cause) => {
  expect(rangeProblem(range)).toMatch(cause);
});

test('a range of exactly ten years is allowed', () => {
  expect(rangeProblem({ from: '2015-01-01', to: '2024-12-31' })).toBeNull();
});

test('day arithmetic agrees with counting days in UTC', () => {
  fc.assert(
    fc.property(dayNumber, span, (start, length) => {
      const [from, to] = [iso(start), iso(start + length)];
      const weekdays = Array.from({ length: length + 1 }, (_, index) => new Date((start + index) * DAY).getUTCDay());
      expect(isIsoDate(from)).toBe(true);
      expect(addDays(from, length)).toBe(to);
      expect(daysBetween(from, to)).toBe(length);
      expect(workingDays({ from, to })).toBe(weekdays.filter((day) => day % 6 !== 0).length);
    }),
    SEEDED,
  );
});

test('steps cover a range once, and their counterparts start with the prior range, in order', () => {
  fc.assert(
    fc.property(dayNumber, span, fc.boolean(), (start, length, byYear) => {
      const range = { from: iso(start), to: iso(start + length) };
      const steps = splitRange(range, grainFor(range));
      expect(steps.map(({ from }) => from)).toEqual([
        range.from,
        ...steps.slice(0, -1).map(({ to }) => addDays(to, 1)),
      ]);
      expect(steps.at(-1).to).toBe(range.to);
      const prior = byYear ? priorYear(range) : priorPeriod('custom', range);
      const starts = priorStepStarts(steps, grainFor(range), prior);
      expect(starts[0]).toBe(prior.from);
      expect(starts).toEqual([...new Set(starts)].sort());
    }),
    SEEDED,
  );
});
