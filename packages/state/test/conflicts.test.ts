import { MINUTE, NOW, perform, wait } from './device';
import { addNote, editNote, MARCH, restart, start, sync, texts, writes } from './recordSteps';

describe('conflicts', () => {
  test('offline edit at 10:00, deleted elsewhere at 10:05, reconnect: stays deleted, and the text is shown', async () => {
    const [[tablet, onTablet], [phone, onPhone]] = [await start('sam'), await start('sam')];
    await addNote(onTablet, 'First');
    await sync(phone);
    tablet.goOffline();
    await editNote(onTablet, 'Edited at 10:00');
    await wait(5 * MINUTE);
    await perform(() => onPhone.now.notes.remove(onPhone.now.notes.rows[0]!));
    await perform(() => tablet.reconnect());
    expect(texts(onTablet)).toEqual([]);
    expect(onTablet.now.failed.rows).toMatchObject([
      { record: { text: 'Edited at 10:00' }, problem: { reason: 'lost' } },
    ]);
  });

  test.each(['earlier', 'later'])(
    'two devices save one rep and month offline, the %s syncing first: one target, the later',
    async (order) => {
      const sides = [await start('mia'), await start('owen')];
      for (const [index, [device, screen]] of sides.entries()) {
        device.goOffline();
        await perform(() => screen.now.targets.save({ ...MARCH, amount: 100 + index }));
        await wait(1000);
      }
      for (const [device] of order === 'earlier' ? sides : [...sides].reverse())
        await perform(() => device.reconnect());
      for (const [device, screen] of sides) {
        await sync(device);
        expect(screen.now.targets.rows).toMatchObject([{ amount: 101 }]);
      }
    },
  );

  test("an edit is dated by the server's clock, offline and after a restart too", async () => {
    const [device, first] = await start('sam');
    device.clockSkew = -3 * 60 * MINUTE;
    await sync(device);
    device.goOffline();
    await addNote(await restart(device, first), 'Slow clock');
    expect(writes(device).at(-1).updatedAt).toBe(new Date(NOW).toISOString());
  });

  test('an edit is later than the version it edits, a delete marker included', async () => {
    const [[tablet, onTablet], [phone, onPhone]] = [await start('sam'), await start('sam')];
    await perform(() => onTablet.now.favorites.set('part', '007', true));
    tablet.clockSkew = 4 * MINUTE;
    await perform(() => onTablet.now.favorites.set('part', '007', false));
    await sync(phone);
    await perform(() => onPhone.now.favorites.set('part', '007', true));
    await sync(tablet);
    expect([onTablet.now.favorites.has('part', '007'), onPhone.now.failed.rows]).toEqual([true, []]);
  });

  test('edits made under a clock that jumped ahead do not lose to each other', async () => {
    const [device, screen] = await start('sam');
    device.goOffline();
    device.clockSkew = 60 * MINUTE;
    await addNote(screen, 'Draft');
    await editNote(screen, 'Final');
    await perform(() => device.reconnect());
    expect([texts(screen), screen.now.failed.rows]).toEqual([['Final'], []]);
  });

  test('of two edits with one id and one time, the one that the server ignores is shown as lost', async () => {
    const [[, onTablet], [phone, onPhone]] = [await start('sam'), await start('sam')];
    await addNote(onTablet, 'First');
    await sync(phone);
    await editNote(onTablet, 'Tablet');
    await editNote(onPhone, 'Phone');
    expect(texts(onPhone)).toEqual(['Tablet']);
    expect(onPhone.now.failed.rows).toMatchObject([{ record: { text: 'Phone' } }]);
  });
});
