import { Slot } from './slot';

const DAY = '2025-03-18';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const loader = (value, ms = 0) =>
  jest.fn(async () => {
    jest.advanceTimersByTime(ms);
    return value;
  });

async function after(previous, load) {
  let loading;
  const slot = Slot.after(previous, load, (work) => (loading = work()));
  await loading;
  return slot;
}

async function usedSlot(loadMs) {
  const slot = await after(undefined, loader('unused'));
  await slot.take(DAY, loader('old', loadMs));
  return slot;
}

test('loads once a day', async () => {
  const slot = await usedSlot(0);
  expect(await slot.take(DAY, loader('again'))).toBe('old');
  expect(await slot.take('2025-03-19', loader('next day'))).toBe('next day');
});

test('does not keep a failure', async () => {
  const slot = await after(undefined, loader('unused'));
  await expect(slot.take(DAY, () => Promise.reject(new Error('broken')))).rejects.toThrow('broken');
  expect(await slot.take(DAY, loader('mended'))).toBe('mended');
});

test.each([
  ['slow and in use', 200, 60_000, 'ahead'],
  ['quick', 5, 60_000, 'on request'],
  ['slow but no longer in use', 200, 600_000, 'on request'],
])('after a change, a value that is %s is never the old one', async (_, loadMs, idleMs, expected) => {
  const before = await usedSlot(loadMs);
  jest.advanceTimersByTime(idleMs);
  const slot = await after(before, loader('ahead'));
  expect(await slot.take(DAY, loader('on request'))).toBe(expected);
});

test('loading ahead does not count as use', async () => {
  let slot = await usedSlot(200);
  const load = loader('ahead', 200);
  for (let minute = 1; minute <= 20; minute++) {
    jest.advanceTimersByTime(60_000);
    slot = await after(slot, load);
  }
  expect(load).toHaveBeenCalledTimes(4);
});
