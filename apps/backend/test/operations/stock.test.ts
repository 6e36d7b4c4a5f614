import { availableQty, isAged } from '@msd/domain';

import { startTestServer } from '../harness';

import { NOW, TODAY, yard } from './yard';

let server;
beforeAll(async () => (server = await startTestServer({ erp: yard(), now: NOW })));
afterAll(() => server.close());

const search = async (user, params) => (await server.as(user).read('stock', params)).rows.map((row) => row.partId);

async function withErp(changes, work) {
  const other = await startTestServer({ erp: { ...yard(), ...changes }, now: NOW });
  await work(other.as('owner'), other).finally(() => other.close());
}

describe('Stock Inquiry', () => {
  test('gives each branch its quantities and weight', async () => {
    const { rows } = await server.as('owner').read('stock', { q: 'quarter-inch A36, four by eight' });
    expect(rows).toMatchObject([
      {
        partId: 'PL/250 A',
        name: 'Plate A36 .250 × 48 × 96',
        uom: 'PC',
        branches: [
          { branchId: 'CHI', branchName: 'Chicago', onHand: 1000, reserved: 250, onOrder: 0, weightLb: 326_700 },
          { branchId: 'GAR', onHand: 8, reserved: 14, weightLb: 2613.6 },
        ],
      },
    ]);
    expect(rows[0].branches.map(availableQty)).toEqual([750, -6]);
  });

  test('filters by form, grade and availability, and pages', async () => {
    expect(await search('owner', {})).toEqual(['7', 'PL/250 A', '007']);
    expect(await search('owner', { sort: '-partId', offset: 1, limit: 1 })).toEqual(['7']);
    expect(await search('owner', { availableOnly: true })).toEqual(['7', 'PL/250 A']);
    expect(await search('owner', { availableOnly: true, branch: 'GAR' })).toEqual(['7']);
    expect(await server.as('owner').read('stock', { form: 'SHEET' })).toMatchObject({
      rowCount: 1,
      forms: ['Bar', 'Plate', 'Sheet'].map((value) => ({ value, count: 1 })),
      grades: [{ value: '304', count: 1 }],
    });
  });

  test('finds part, heat and tag numbers as text', async () => {
    expect(await search('owner', { q: '007' })).toEqual(['007']);
    expect(await search('owner', { q: 'tag 000451' })).toEqual(['PL/250 A']);
    expect(await search('owner', { q: '%' })).toEqual([]);
    const { rows } = await server.as('sam').read('stock', { q: 'h7731' });
    expect(rows).toMatchObject([{ foundBy: [{ kind: 'heat', number: 'H-7731' }] }]);
  });

  test.each(['chicago', 'sam'])('shows %s nothing of another branch', async (user) => {
    expect(await search('owner', { q: 'G55512' })).toEqual(['PL/250 A']);
    for (const q of ['G55512', '000900', '6061']) expect(await search(user, { q })).toEqual([]);
    const answers = [
      await server.as(user).read('stock', {}),
      await server.as(user).read('lots', { partId: 'PL/250 A' }),
      await server.as(user).read('inventory', {}),
    ];
    expect(JSON.stringify(answers)).not.toMatch(/GAR|Gary|G55512|6061|Bar|Aluminum/);
    expect(answers[0].overall).toEqual({ parts: 2, partsAvailable: 1, availableLb: 245_025 });
    expect(await server.as(user).read('lots', { partId: '7' })).toMatchObject({ part: null, rows: [] });
    expect((await server.as(user).tryRead('stock', { branch: 'GAR' })).status).toBe(403);
  });

  test('shows a manager with no branches nothing', async () => {
    expect(await server.as('nowhere').read('stock', {})).toMatchObject({ rows: [], forms: [], overall: { parts: 0 } });
  });

  test('lists lots oldest first, in the unit of their branch', async () => {
    const { rows, part } = await server.as('owner').read('lots', { partId: 'PL/250 A' });
    expect(part.branches).toHaveLength(2);
    expect(rows.map(({ tagNo, qty, uom, receivedDate }) => [tagNo, qty, uom, isAged(receivedDate, TODAY)])).toEqual([
      ['000452', 300, 'PC', true],
      ['000451', 600, 'PC', false],
      ['000900', 8, 'PC', false],
    ]);
  });

  test('never adds quantities in different units', () => {
    const [plate] = yard().stock_items;
    return withErp(
      { stock_items: [plate, { ...plate, branch_id: 'GAR', uom: 'LB', lb_per_uom: 1, on_hand: 5 }] },
      async (owner) => {
        expect((await owner.read('stock', {})).rows).toMatchObject([
          {
            uom: null,
            branches: [
              { uom: 'PC', onHand: 1000 },
              { uom: 'LB', onHand: 5 },
            ],
          },
        ]);
      },
    );
  });

  test('follows the ERP as quantities and text change', () =>
    withErp({}, async (owner, { erp, sync }) => {
      expect((await owner.read('stock', { q: '304', availableOnly: true })).rowCount).toBe(0);
      erp.run("UPDATE msd_stock_items SET reserved = 0 WHERE part_id = '007'");
      await sync();
      expect((await owner.read('stock', { q: '304', availableOnly: true })).rowCount).toBe(1);
      erp.run("UPDATE msd_stock_items SET grade = '316L' WHERE part_id = '007'");
      await sync();
      expect((await owner.read('stock', { q: '304' })).rowCount).toBe(0);
      expect((await owner.read('stock', { q: '316' })).rowCount).toBe(1);
    }));
});

describe('Inventory', () => {
  test('values stock, ages it by lot, and takes turns from 12 months of invoices', async () => {
    expect(await server.as('owner').read('inventory', {})).toMatchObject({
      total: { value: 105_000, agedValue: 30_200, weightLb: 331_413.6, turns: 4 },
      costOfSales: { from: '2024-03-19', to: TODAY, cost: 420_000 },
      byBranch: [
        { name: 'Chicago', value: 104_000, agedValue: 30_000 },
        { name: 'Gary', value: 1000, agedValue: 200, turns: 20 },
      ],
      byProductGroup: [
        { name: 'Carbon', value: 100_800 },
        { name: 'Stainless', value: 4000, turns: 0 },
        { name: 'Aluminum', value: 200 },
      ],
      // The 100 plates that no lot accounts for take the date of their stock row.
      ageProfile: [10_800, 0, 64_000, 30_200, 0].map((value) => ({ value })),
      rows: [
        {
          partId: 'PL/250 A',
          branchName: 'Chicago',
          qty: 300,
          uom: 'PC',
          value: 30_000,
          weightLb: 98_010,
          oldestDate: '2024-09-18',
        },
        { partId: '7', qty: 50, value: 200 },
      ],
    });
  });

  test('ages stock overnight with no change in the ERP', () =>
    withErp({}, async (owner, { setNow }) => {
      expect((await owner.read('inventory', {})).total.agedValue).toBe(30_200);
      setNow('2025-03-19T15:00:00Z');
      expect((await owner.read('inventory', {})).total.agedValue).toBe(94_200);
    }));

  test('keeps turns from a salesperson', async () => {
    const { total, byBranch, byProductGroup, costOfSales } = await server.as('sam').read('inventory', {});
    expect([costOfSales, ...[total, ...byBranch, ...byProductGroup].map(({ turns }) => turns)]).toEqual(
      Array(5).fill(null),
    );
  });

  test('adds up when lots exceed the stock, and when branch, date or cost is unknown', () => {
    const [plate, , sheet, bar] = yard().stock_items;
    const stock_items = [
      { ...plate, on_hand: 450 },
      { ...sheet, branch_id: null, received_date: null },
      { ...bar, unit_cost: null },
    ];
    return withErp({ stock_items }, async (owner) => {
      expect(await owner.read('inventory', {})).toMatchObject({
        total: { value: 49_000, agedValue: 15_000 },
        byBranch: [{ value: 45_000 }, { name: 'Unassigned', value: 4000 }, { name: 'Gary', value: null }],
        ageProfile: [0, 0, 30_000, 15_000, 0].map((value) => ({ value })),
        undatedValue: 4000,
        partsWithoutCost: 1,
      });
    });
  });

  test('gives no value, never zero, for an ERP without costs', () =>
    withErp({ stock_items: yard().stock_items.map((item) => ({ ...item, unit_cost: null })) }, async (owner) => {
      expect((await owner.read('home', {})).inventory).toBeNull();
      expect(await owner.read('inventory', {})).toMatchObject({
        total: { value: null, agedValue: null, turns: null },
        ageProfile: [],
        rowCount: 2,
      });
    }));

  test('gives no total weight, and groups by form, for an ERP without those columns', () => {
    const stock_items = yard().stock_items.map(({ lb_per_uom: _weight, product_group: _group, ...item }) => item);
    return withErp({ stock_items }, async (owner) => {
      expect((await owner.read('stock', {})).overall.availableLb).toBeNull();
      expect(await owner.read('inventory', {})).toMatchObject({
        total: { weightLb: null },
        groupedByForm: true,
        byProductGroup: ['Plate', 'Sheet', 'Bar'].map((name) => ({ name, turns: null })),
      });
    });
  });
});
