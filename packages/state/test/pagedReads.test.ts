import { usePagedRead, useRead } from '../src';

import { MINUTE, perform, setUpWorld, wait } from './device';

const world = setUpWorld();

describe('a paged read', () => {
  const addCustomers = (count: number) =>
    (world.backend.company.customers = Array.from({ length: count }, (_, index) => ({
      id: `C${index}`,
      name: `Customer ${index}`,
      branchId: 'CHI',
      salespersonId: 'S1',
      sales: 10_000 - index,
    })));
  const idsOf = ({ data }: { data?: { rows: { id: string }[] } }) => data?.rows.map(({ id }) => id);
  const ranking = () => [...world.backend.company.customers].sort((a, b) => b.sales - a.sales).map(({ id }) => id);

  test('has neither a gap nor a repeat when the ranking changes between pages', async () => {
    const customers = addCustomers(830);
    const screen = await world.show(await world.device('owen'), () => usePagedRead('customers', {}));
    for (let page = 2; screen.now.hasMore; page += 1) {
      if (page % 2 === 1) customers[830 - page]!.sales = 20_000 + page;
      await perform(() => screen.now.loadMore());
      expect(idsOf(screen.now)).toEqual(ranking().slice(0, page * 100));
    }
    expect(idsOf(screen.now)).toHaveLength(830);
  });

  test('refreshes all its pages together, and saves the first under the key of the plain read', async () => {
    const customers = addCustomers(250);
    const device = await world.device('owen');
    device.link.trouble = { delaySeconds: 1 };
    const screen = await world.show(device, () => usePagedRead('customers', { limit: 100, q: '' }));
    await wait(1000);
    await perform(() => [screen.now.refresh(), screen.now.loadMore(), screen.now.loadMore()]);
    await wait(3000);
    customers[249]!.sales = 20_000;
    screen.renders.length = 0;
    await wait(MINUTE);
    expect(idsOf(screen.now)).toEqual(ranking().slice(0, 200));
    expect(new Set(screen.renders.map((render) => idsOf(render)?.length))).toEqual(new Set([200]));

    await screen.close();
    const nextVisit = await world.show(device, () => usePagedRead('customers', {}));
    expect(idsOf(nextVisit.now)).toHaveLength(100);
    await nextVisit.close();
    device.goOffline();
    await perform(() => device.launch());
    await perform(() => device.unlock());
    expect(idsOf((await world.show(device, () => useRead('customers', {}))).now)).toEqual(ranking().slice(0, 100));
  });

  test('hands over as new only the rows that a refresh changed, wherever the others moved', async () => {
    const customers = addCustomers(700);
    const screen = await world.show(await world.device('owen'), () => usePagedRead('customers', {}));
    while (screen.now.hasMore) await perform(() => screen.now.loadMore());
    const before = screen.now.data!.rows;
    await perform(() => screen.now.refresh());
    expect(screen.now.data!.rows).toBe(before);

    customers[650]!.sales = 20_000;
    await perform(() => screen.now.refresh());
    expect(idsOf(screen.now)).toEqual(ranking());
    expect(screen.now.data!.rows.filter((row) => !before.includes(row))).toMatchObject([{ id: 'C650', sales: 20_000 }]);
  });

  test("keeps the previous search's rows on show, flagged, but never another branch's", async () => {
    const device = await world.device('owen');
    const screen = await world.show(
      device,
      (params: object) => usePagedRead('customers', params, { keepPrevious: true }),
      {},
    );
    device.link.trouble = { delaySeconds: 1 };
    await screen.change({ q: 'gulf' });
    expect([idsOf(screen.now), screen.now.isPrevious]).toEqual([['C1', 'C2'], true]);
    await wait(1000);
    expect([idsOf(screen.now), screen.now.isPrevious]).toEqual([['C2'], false]);
    await screen.change({ q: 'gulf', branch: 'CHI' });
    expect(screen.now).toMatchObject({ data: undefined, status: 'loading' });
    await wait(1000);
    device.goOffline();
    await screen.change({ q: 'prairie', branch: 'CHI' });
    expect(screen.now).toMatchObject({ data: undefined, status: 'notCached' });
  });
});
