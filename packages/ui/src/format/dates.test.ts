import { german, plain, US, us } from '../../test/render';

import { createFormatter } from './FormatProvider';

beforeEach(() => jest.useFakeTimers({ now: new Date('2025-03-18T15:42:00Z') }));
afterEach(() => jest.useRealTimers());

test('a date shows its year only outside this one', () => {
  expect([us.date('2025-03-01'), us.date('2024-12-31'), us.date(null)]).toEqual(['Mar 1', 'Dec 31, 2024', '—']);
  expect([us.weekdayDate('2025-03-18'), us.month('2025-03')]).toEqual(['Tue, Mar 18', 'March 2025']);
  expect(german.date('2025-03-01')).toBe('1. März');
});

test.each([
  ['2025-03-18', '2025-03-18', 'Mar 18', '18. März'],
  ['2025-03-01', '2025-03-18', 'Mar 1 – 18', '1. – 18. März'],
  ['2025-01-01', '2025-03-18', 'Jan 1 – Mar 18', '1. Jan. – 18. März'],
  ['2024-03-01', '2024-03-18', 'Mar 1 – 18, 2024', '1. – 18. März 2024'],
  ['2024-01-01', '2024-03-18', 'Jan 1 – Mar 18, 2024', '1. Jan. – 18. März 2024'],
  ['2024-03-19', '2025-03-18', 'Mar 19, 2024 – Mar 18, 2025', '19. März 2024 – 18. März 2025'],
])('%s to %s is "%s"', (from, to, american, inGerman) => {
  expect(plain(us.range({ from, to }))).toBe(american);
  expect(plain(german.range({ from, to }))).toBe(inGerman);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('a company in %s does not move a calendar day', (timeZone) => {
  expect(createFormatter({ ...US, timeZone }).fullDate('2025-03-01')).toBe('Mar 1, 2025');
});

test("a time is on the company's clock, and has its date once that day is over", () => {
  expect(plain(us.time('2025-03-18T15:42:00Z'))).toMatch(/^10:42 AM( CDT)?$/);
  expect(plain(us.time('2025-03-18T04:30:00Z'))).toMatch(/^Mar 17, 11:30 PM( CDT)?$/);
});

test("the company's zone is named only where the device's clock differs", () => {
  const here = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const elsewhere = new Date().getTimezoneOffset() === -540 ? 'America/Chicago' : 'Asia/Tokyo';
  expect(plain(createFormatter({ ...US, timeZone: here }).time(Date.now()))).toMatch(/[AP]M$/);
  expect(plain(createFormatter({ ...US, timeZone: elsewhere }).time(Date.now()))).toMatch(/M (CDT|GMT\+9)$/);
});

test('nearby days are put in words', () => {
  const days = ['2025-03-16', '2025-03-17', '2025-03-18', '2025-03-19', '2025-03-21'];
  expect(days.map((day) => us.relativeDay(day, '2025-03-18'))).toEqual([
    '2 days ago',
    'Yesterday',
    'Today',
    'Tomorrow',
    'In 3 days',
  ]);
});
