import fc from 'fast-check';

import { Cache, RANK } from '../src/storage/cache';

import { MemoryStorage } from './device';

const entry = (key: string, payload: string) => ({ key, payload, fetchedAt: '2025-03-18T15:00:00.000Z' });
const kilobytes = (count: number) => 'x'.repeat(count * 1000);
const held = async (cache: Cache, keys: string) =>
  (await Promise.all([...keys].map((key) => cache.get(key)))).map((found) => found?.key ?? '').join('');

test('drops the least recently used, also after a restart', async () => {
  const storage = new MemoryStorage();
  const before = new Cache(storage, 'mia');
  for (const key of 'abcd') await before.put(entry(key, kilobytes(900)));
  await before.touch('a');
  expect(await held(before, 'abcd')).toBe('abcd');
  const after = new Cache(storage, 'mia');
  await after.put(entry('e', kilobytes(900)));
  expect(await held(after, 'abcde')).toBe('acde');
});

test('an answer of 1 MB is left out, counted in bytes, and takes its older self with it', async () => {
  const cache = new Cache(new MemoryStorage(), 'mia');
  await cache.put(entry('a', 'small'));
  expect(await cache.put(entry('a', '€'.repeat(340_000)))).toBe(false);
  expect(await cache.get('a')).toBeNull();
});

test('stays within its budget through restarts and a lost index, and gives only the latest put', async () => {
  const step = fc.record({
    key: fc.constantFrom(...'abcdefghij', '__proto__'),
    size: fc.integer({ min: 1, max: 1100 }),
    rank: fc.constantFrom(...Object.values(RANK)),
    then: fc.constantFrom('go on', 'go on', 'restart', 'lose the index'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
      const storage = new MemoryStorage();
      let cache = new Cache(storage, 'mia');
      for (const { key, size, rank, then } of steps) {
        const isStored = await cache.put(entry(key, kilobytes(size)), rank);
        expect((await cache.get<string>(key))?.payload.length).toBe(isStored ? size * 1000 : undefined);
        expect(storage.size).toBeLessThan(4_000_000);
        if (then === 'lose the index') await storage.removeItem('msd/cache/mia/index');
        if (then !== 'go on') cache = new Cache(storage, 'mia');
      }
    }),
    { seed: 5, numRuns: 25 },
  );
});
