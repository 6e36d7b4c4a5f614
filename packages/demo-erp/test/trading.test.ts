import Sqlite from 'better-sqlite3';

import { startTrading } from '../src';

import { contradictions, openDemo, TIME_ZONE } from './support';

const MINUTE_MS = 60_000;

function openTrading(now: string, options = {}) {
  const demo = openDemo(now);
  jest.useFakeTimers({ now: new Date(now) });
  const onError = jest.fn();
  return { demo, onError, stop: startTrading({ erpPath: demo.erpPath, timeZone: TIME_ZONE, onError, ...options }) };
}

afterEach(() => jest.useRealTimers());

test('books, ships and invoices within two minutes, even on a Sunday night, and no more once stopped', () => {
  const { demo, onError, stop } = openTrading('2025-03-16T08:00:00Z');
  const counts = () => demo.rows('SELECT count(*) AS n FROM sales_facts GROUP BY type ORDER BY type').map(({ n }) => n);
  const before = counts();
  jest.advanceTimersByTime(2 * MINUTE_MS);
  const after = counts();
  expect(after.map((count, index) => count > before[index])).toEqual([true, true, true]);

  stop();
  jest.advanceTimersByTime(10 * MINUTE_MS);
  expect(counts()).toEqual(after);
  expect(onError).not.toHaveBeenCalled();
});

test('the tables agree through midnights and a clock that goes back an hour', () => {
  const { demo, onError, stop } = openTrading('2025-11-01T22:00:00Z', { intervalMs: 20 * MINUTE_MS });
  const openItems = () => demo.rows('SELECT invoice_no FROM invoices').map((row) => row.invoice_no);
  const owedAtFirst = openItems();
  for (let round = 0; round < 6; round += 1) {
    jest.advanceTimersByTime(11 * 60 * MINUTE_MS);
    expect(contradictions(demo)).toEqual([]);
  }
  stop();
  expect(demo.value('SELECT max(date) FROM sales_facts')).toBe('2025-11-04');
  expect(openItems()).not.toEqual(expect.arrayContaining(owedAtFirst));
  expect(onError).not.toHaveBeenCalled();
});

test('a round that fails is reported and leaves nothing behind, and trading goes on', () => {
  const { demo, onError, stop } = openTrading('2025-03-18T15:00:00Z');
  const factCount = () => demo.value('SELECT count(*) FROM sales_facts');
  const before = factCount();
  const erp = new Sqlite(demo.erpPath);
  erp.exec("CREATE TRIGGER fail BEFORE UPDATE ON ar_customer BEGIN SELECT raise(ABORT, 'disk full'); END");
  jest.advanceTimersByTime(10_000);
  expect(onError.mock.calls.map(([error]) => error.message)).toEqual(['disk full']);
  expect(factCount()).toBe(before);

  erp.exec('DROP TRIGGER fail').close();
  jest.advanceTimersByTime(10_000);
  stop();
  expect(factCount()).toBeGreaterThan(before);
  expect(contradictions(demo)).toEqual([]);
});
