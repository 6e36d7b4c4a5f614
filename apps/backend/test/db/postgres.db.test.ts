import { setTimeout as sleep } from 'node:timers/promises';

import { openSource } from '../../src/erp/sources';
import type { Session } from '../../src/erp/sources/types';
import { afterTest, createErp, openReplica } from '../erp/fixture';

import { SERVER_URLS } from './databases';

const MANY = 400_000;
const numbers = (value = 'n') => `SELECT lpad((${value})::text, 50) FROM generate_series(1, ${MANY}) n`;

function read<Result>(work: (session: Session) => Promise<Result>, options = '') {
  const url = new URL(SERVER_URLS.postgres!);
  if (options) url.searchParams.set('options', options);
  const source = openSource(url.href, 'UTC');
  afterTest(source.close);
  return source.read(work);
}

async function linesOf(session: Session, sql: string, pauseMs = 0) {
  const batches = [];
  for await (const batch of session.lines(sql)) await sleep(batches.push(batch) === 1 ? pauseMs : 0);
  const lines = batches.flatMap(({ text }) => String(text).split('\n').slice(0, -1));
  expect(batches.reduce((sum, { rows }) => sum + rows, 0)).toBe(lines.length);
  return lines;
}

(SERVER_URLS.postgres ? describe : describe.skip)('reading PostgreSQL (npm run test:db)', () => {
  it('gives a slow reader every row, in order', async () => {
    const lines = await read((session) => linesOf(session, numbers(), 500));
    expect(lines).toHaveLength(MANY);
    expect(lines.findIndex((line, index) => Number(line) !== index + 1)).toBe(-1);
  });

  it('passes no rows, and a row of megabytes', async () => {
    await read(async (session) => {
      expect(await linesOf(session, "SELECT 'a' WHERE false")).toEqual([]);
      const lines = await linesOf(session, "VALUES ('a'), (repeat('钢\\', 1000000)), ('b')");
      expect(lines).toEqual(['a', '钢\\'.repeat(1_000_000), 'b']);
    });
  });

  it('goes on after a SELECT that fails in mid-read, and after one that is abandoned', async () => {
    await read(async (session) => {
      await expect(linesOf(session, numbers(`1 / (n - ${MANY})`), 500)).rejects.toThrow('division by zero');
      await session.recover();
      for await (const { rows } of session.lines(numbers())) {
        expect(rows).toBeLessThan(MANY);
        await sleep(500);
        break;
      }
      await session.recover();
      expect(await linesOf(session, "SELECT 'next'")).toEqual(['next']);
    });
  });

  it('asks for parallel workers, unless the administrator has set their number', async () => {
    const workers = (session: Session) => session.rows('SHOW max_parallel_workers_per_gather');
    expect(await read(workers)).toEqual([{ max_parallel_workers_per_gather: '3' }]);
    expect(await read(workers, '-c max_parallel_workers_per_gather=0')).toEqual([
      { max_parallel_workers_per_gather: '0' },
    ]);
  });

  it('names an infinite date as a fault of its row', async () => {
    const erp = await createErp('postgres');
    await erp.run("UPDATE msd_sales_facts SET date = 'infinity'");
    expect((await openReplica(erp.url)).log.join()).toContain('column date: "infinity" is not a date');
  });
});
