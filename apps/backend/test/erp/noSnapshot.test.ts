import { ENTITIES } from '../../src/erp/entities';
import { readMapping } from '../../src/erp/mapping';
import { openSource } from '../../src/erp/sources';
import { type Session, type Source, toBatch } from '../../src/erp/sources/types';
import { Sync } from '../../src/erp/sync';
import { Replica } from '../../src/replica/replica';

import { afterTest, createErp, fact, NOW, scratchFolder } from './fixture';

/** As SQL Server without snapshot isolation: each query sees the latest data. `meddle` runs before rows are read. */
function withoutSnapshots(source: Source, meddle: () => unknown): Source {
  const session: Session = {
    isolated: false,
    hasTable: (name) => source.read((moment) => moment.hasTable(name)),
    columns: (select) => source.read((moment) => moment.columns(select)),
    rows: (sql) => source.read((moment) => moment.rows(sql)),
    async *lines(sql) {
      await meddle();
      yield toBatch((await session.rows(sql)).map(({ line }) => String(line)));
    },
    recover: async () => {},
  };
  return { ...source, read: (work) => work(session) };
}

async function start() {
  const erp = await createErp('sqlite', { sales_facts: [fact({ date: '2020-01-01', sales: 7 }), fact()] });
  const edits: string[] = [];
  const source = withoutSnapshots(openSource(erp.url, 'UTC'), () => edits[0] && erp.run(edits.shift()!));
  const replica = await Replica.open(scratchFolder(), '');
  afterTest(() => Promise.all([source.close(), replica.close()]));
  const mapping = await readMapping(undefined, source.dialect);
  const sync = new Sync(replica, { source, mapping, entities: ENTITIES, timeZone: 'UTC' });
  await sync.run(NOW);
  async function salesAfterSync() {
    expect((await sync.run(NOW, 20250201)).faults).toEqual([]);
    return (await replica.writer.query<any>('SELECT sum(sales) AS total FROM erp.sales_facts'))[0].total;
  }
  return { erp, edits, salesAfterSync };
}

describe('an ERP with no snapshots', () => {
  it('has a sale counted once that moves into a day while that day is read', async () => {
    const { erp, edits, salesAfterSync } = await start();
    await erp.insert('sales_facts', [fact({ sales: 20 })]);
    edits.push("UPDATE msd_sales_facts SET date = '2025-03-18'");
    expect(await salesAfterSync()).toBe(127);
  });

  it('has a day read again that never held still, even if it ends as it was surveyed', async () => {
    const { erp, edits, salesAfterSync } = await start();
    const setSales = (amount: number) => `UPDATE msd_sales_facts SET sales = ${amount} WHERE date = '2025-03-18'`;
    await erp.run(setSales(200));
    edits.push(setSales(300), setSales(400), setSales(500));
    expect(await salesAfterSync()).toBe(507);
    await erp.run(setSales(400));
    expect(await salesAfterSync()).toBe(407);
  });
});
