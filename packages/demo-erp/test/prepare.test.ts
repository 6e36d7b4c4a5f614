import { readdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import fc from 'fast-check';

import { prepareDemoErp } from '../src';

import { contradictions, type Demo, openDemo, scratchDir, TIME_ZONE } from './support';

const NOW = '2025-03-18T15:42:00Z';
const HOUR_MS = 3_600_000;
const SMALL = { facts: 8000 };

const trade = (demo: Demo) =>
  ['sales_facts', 'order_lines', 'schedule_jobs', 'invoices', 'quotes'].map((entity) =>
    demo
      .rows(`SELECT * FROM ${entity}`)
      .map((row) => JSON.stringify(row))
      .sort(),
  );

test('the same seed gives the same company, and another seed another', () => {
  const first = trade(openDemo(NOW, SMALL));
  expect(trade(openDemo(NOW, SMALL))).toEqual(first);
  expect(trade(openDemo(NOW, { ...SMALL, seed: 2 }))[0]).not.toEqual(first[0]);
});

test('the tables agree when made at any time, and after any later starts', () => {
  const times = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  const gapsInHours = fc.array(fc.integer({ min: 0, max: 400 }), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(times, gapsInHours, fc.nat(), (start, gaps, seed) => {
      const dir = scratchDir();
      let time = start.getTime();
      for (const gap of [0, ...gaps]) {
        time += gap * HOUR_MS;
        expect(contradictions(openDemo(new Date(time).toISOString(), { dir, seed, facts: 20_000 }))).toEqual([]);
      }
    }),
    { seed: 7, numRuns: 4, endOnFailure: true },
  );
});

test('catching up in one start or in several gives the same trade', () => {
  const [once, often] = [openDemo(NOW).dir, openDemo(NOW).dir];
  for (const now of ['2025-03-18T19:00:00Z', '2025-03-19T05:00:00Z', '2025-04-02T04:59:59Z']) {
    openDemo(now, { dir: often });
  }
  const end = '2025-04-20T16:00:00Z';
  expect(trade(openDemo(end, { dir: often }))).toEqual(trade(openDemo(end, { dir: once })));
});

test('a later start keeps the file and its history, and trades up to that day', () => {
  const before = openDemo(NOW);
  const history = "SELECT count(*), total(sales) FROM sales_facts WHERE date < '2025-03-18'";
  const [past, inode] = [before.rows(history), statSync(before.erpPath).ino];

  const after = openDemo('2025-05-30T15:00:00Z', { dir: before.dir });
  expect(statSync(after.erpPath).ino).toBe(inode);
  expect(after.rows(history)).toEqual(past);
  expect(after.value("SELECT count(DISTINCT date) FROM sales_facts WHERE date >= '2025-03-18'")).toBe(74);
  expect(after.value('SELECT max(date) FROM sales_facts')).toBe('2025-05-30');
  expect(after.value('SELECT max(received_date) FROM stock_lots') > '2025-05-20').toBe(true);
  expect(after.value('PRAGMA journal_mode')).toBe('wal');
  expect(contradictions(after)).toEqual([]);
});

describe('a file that cannot be carried on is made again', () => {
  const withVersion = (path: string) => new Sqlite(path).exec('PRAGMA user_version = 999; DROP TABLE so_quote').close();
  const asDraft = (path: string) => writeFileSync(`${path}.draft`, 'left by an interrupted start');
  const leaveAlone = () => {};

  test.each([
    ['not a database', (path: string) => writeFileSync(path, 'x'.repeat(5000)), NOW, {}],
    ['empty', (path: string) => truncateSync(path, 0), NOW, {}],
    ['cut short', (path: string) => truncateSync(path, statSync(path).size / 2), NOW, {}],
    ['of another version', withVersion, NOW, {}],
    ['of another size, beside a draft', asDraft, NOW, { facts: 12_000 }],
    ['of another time zone', leaveAlone, NOW, { timeZone: 'Asia/Tokyo' }],
    ['from the future', leaveAlone, '2025-03-10T15:00:00Z', {}],
    ['years old', leaveAlone, '2029-03-10T15:00:00Z', {}],
  ])('%s', (_name, spoil, now, options) => {
    const old = openDemo(NOW, SMALL);
    old.close();
    spoil(old.erpPath);
    const remade = openDemo(now, { ...SMALL, ...options, dir: old.dir });
    expect(trade(remade)).toEqual(trade(openDemo(now, { ...SMALL, ...options })));
    expect(readdirSync(old.dir).filter((name) => name.includes('draft'))).toEqual([]);
  });
});

test.each([0, -5, 1.5, NaN, 50_000_001])('refuses %p facts before it touches the folder', (facts) => {
  const dir = scratchDir();
  expect(() => prepareDemoErp({ dir: join(dir, 'demo'), timeZone: TIME_ZONE, facts })).toThrow(/1 to 50,000,000/);
  expect(readdirSync(dir)).toEqual([]);
});
