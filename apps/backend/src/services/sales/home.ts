import type { HomeAnswer, SalesFilter } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { inventoryHeadline, ordersHeadline, scheduleHeadline, stockHeadline } from '../operations/headlines';

import { customersHeadline } from './customerList';
import { snapshotHeadline } from './dailySnapshot';
import { comparedPeriodOf } from './period';
import { loadProgress } from './progress';
import { loadDue } from './receivables';
import { loadStandings } from './standings';

/** Each headline comes from its own dashboard's code, so that a tile and its dashboard can't disagree. */
export async function home(reader: ScopedReader, filter: SalesFilter): Promise<HomeAnswer> {
  const period = comparedPeriodOf(reader, filter);
  const standings = await loadStandings(reader, period);
  const { current, prior, goals } = standings.figures();
  const leader = standings.leader();
  return {
    ...period,
    sales: { current, prior, ...(await loadProgress(reader, period, goals)) },
    snapshot: await snapshotHeadline(reader),
    customers: await customersHeadline(reader, period.range),
    salesperson: leader ? { id: leader.id, name: leader.name, ...standings.figures(leader).current } : null,
    receivables: reader.has('invoices') ? { due: await loadDue(reader) } : null,
    stock: await stockHeadline(reader),
    orders: await ordersHeadline(reader),
    schedule: await scheduleHeadline(reader),
    inventory: await inventoryHeadline(reader),
  };
}
