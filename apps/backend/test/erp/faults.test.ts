import { readErpUsers } from '../../src/erp';

import { createErp, ENGINES, fact, mappingWith, NOW, openReplica, user } from './fixture';

const LATER = '2025-03-18T16:00:00.000Z';

describe.each(ENGINES)('faults in %s', (engine) => {
  it('keeps an entity’s last good data until its row is mended, and lets the others go on', async () => {
    const erp = await createErp(engine);
    let now = NOW;
    const replica = await openReplica(erp.url, { now: () => new Date(now) });
    now = LATER;
    await erp.insert('sales_facts', [fact({ date: '2020-01-01', type: 'rebate', document_no: 'R1', sales: 1 })]);
    await replica.syncNow();
    await erp.insert('sales_facts', [fact({ sales: 10 })]);
    await erp.run("UPDATE msd_branches SET name = 'Renamed'");
    await replica.syncNow('recent');

    expect(await replica.sales()).toBe(100);
    expect(await replica.values('SELECT DISTINCT name FROM erp.branches')).toEqual(['Renamed']);
    expect(await replica.status()).toMatchObject({ stale: true, refreshedAt: NOW });
    expect(replica.log.filter((message) => message.includes('rebate'))).toEqual([
      expect.stringMatching(/sales_facts, column type: "rebate" is not one of .*document_no R1/),
    ]);

    await erp.run("UPDATE msd_sales_facts SET type = 'invoice'");
    await replica.syncNow('recent');
    expect(await replica.sales()).toBe(111);
    expect(await replica.status()).toMatchObject({ stale: false, refreshedAt: LATER });
  });

  it.each([
    ['a repeated key', 'customers', { id: 'C1', name: 'Twin' }, 'customers, column id: "C1" is a duplicate key'],
    ['a key repeated with padding', 'customers', { id: ' C1', name: 'Twin' }, '"C1" is a duplicate key'],
    ['no key', 'customers', { id: ' ', name: 'Nameless' }, 'customers, column id: is empty'],
    ['a separator', 'customers', { id: 'C3', name: 'a\x1fb' }, 'customers: a value holds the control character'],
    ['no amount', 'sales_facts', fact({ sales: null }), 'sales_facts, column sales: is empty'],
    ['no date', 'sales_facts', fact({ date: null }), 'sales_facts, column date: is empty'],
    ['a second company', 'company', { name: 'Other' }, 'company: must be one row'],
  ])('names a row with %s', async (_name, entity, row, message) => {
    const erp = await createErp(engine, { company: [{ name: 'Acme' }] });
    const replica = await openReplica(erp.url);
    const before = await replica.rows(`FROM erp.${entity} ORDER BY ALL`);
    await erp.insert(entity, [row]);
    await replica.syncNow('recent');
    expect(replica.log.join()).toContain(message);
    expect(await replica.rows(`FROM erp.${entity} ORDER BY ALL`)).toEqual(before);
    expect((await replica.status()).stale).toBe(true);
  });

  it('applies good users at once, and denies faulty ones', async () => {
    const erp = await createErp(engine, { users: ['ann', 'bob', 'cy', 'di'].map((name) => user(name)) });
    const replica = await openReplica(erp.url);
    await erp.run("UPDATE msd_users SET role = 'boss' WHERE username = 'ann'");
    await erp.run("DELETE FROM msd_users WHERE username = 'cy'");
    await erp.insert('users', [user('BOB ', { role: 'manager' }), user('eve'), user('')]);
    await replica.syncNow('recent');

    expect(await replica.values('SELECT username FROM erp.users ORDER BY 1')).toEqual(['di', 'eve']);
    expect(await readErpUsers({ erpUrl: erp.url, timeZone: 'UTC' })).toMatchObject([
      { username: 'di' },
      { username: 'eve' },
    ]);
    expect(replica.log.join()).toMatch(/users, column role: "boss".*username ann/);
    expect(replica.log.join()).toContain('users, column username: "bob" is a duplicate key');
    expect((await replica.status()).stale).toBe(false);
  });

  it('removes a user even when another entity cannot be stored', async () => {
    const erp = await createErp(engine, { users: [user('ann'), user('bob')] });
    const replica = await openReplica(erp.url);
    await erp.insert('sales_facts', Array(2).fill(fact({ sales: 90_000_000_000_000 })));
    await erp.run("DELETE FROM msd_users WHERE username = 'bob'");
    await replica.syncNow('recent');
    expect(await replica.values('SELECT username FROM erp.users')).toEqual(['ann']);
    expect([await replica.sales(), (await replica.status()).stale]).toEqual([100, true]);
    expect(replica.log.join()).toContain("sales_facts: can't be stored");
  });

  it('serves the rest when an optional entity’s SELECT fails or lacks a column', async () => {
    const erp = await createErp(engine, { company: [{ name: 'Acme' }] });
    const mappingDir = mappingWith({
      'stock_items.sql': 'SELECT * FROM no_such_table',
      'quotes.sql': "SELECT 'Q' AS quote_no, 1 AS valeu",
      'company.sql': 'SELECT * FROM msd_company',
    });
    const replica = await openReplica(erp.url, { mappingDir });
    expect(await replica.values('SELECT name FROM erp.company')).toEqual(['Acme']);
    expect(await replica.status()).toMatchObject({
      stale: true,
      missing: expect.arrayContaining(['stock_items', 'quotes']),
    });
    expect(replica.log.join()).toMatch(/stock_items: .*no_such_table/);
    expect(replica.log.join()).toContain('quotes, column value: is not in the mapping, which has quote_no, valeu');
  });

  it('is stale while an entity that has never loaded has a faulty row', async () => {
    const quote = { quote_no: 'Q1', customer_id: 'C1', value: 5 };
    const erp = await createErp(engine, { quotes: [quote, { ...quote, value: 6 }] });
    const replica = await openReplica(erp.url);
    await replica.syncNow('recent');
    expect((await replica.status()).stale).toBe(true);

    await erp.run('DELETE FROM msd_quotes WHERE value = 6');
    await replica.syncNow('recent');
    expect(await replica.status()).toMatchObject({ stale: false, missing: expect.not.arrayContaining(['quotes']) });
  });

  it('is not ready until every required entity has loaded', async () => {
    const erp = await createErp(engine);
    await erp.run('DROP TABLE msd_salespeople');
    const replica = await openReplica(erp.url);
    expect(replica.reader.ready).toBe(false);
    expect(replica.log.join()).toContain('no table or view msd_salespeople');

    await erp.run('CREATE VIEW msd_salespeople AS SELECT id, name, id AS branch_id FROM msd_branches');
    await replica.syncNow('recent');
    expect(await replica.sales()).toBe(100);
  });
});
