import type { HomeAnswer, SalesFilter } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { inventoryHeadline, ordersHeadline, scheduleHeadline, stockHeadline } from '../operations/headlines';

import { customersHeadline } from './customerList';
import { snapshotHeadline } from './dailySnapshot';
import { loadAllDue } from './due';
import { type ComparedPeriod, comparedPeriodOf } from './period';
import { loadProgress } from './progress';
import { loadStandings } from './standings';

async function salesHeadlines(
  reader: ScopedReader,
  period: ComparedPeriod,
): Promise<Pick<HomeAnswer, 'sales' | 'salesperson'>> {
  const standings = await loadStandings(reader, period);
  const { current, prior, goals } = standings.figures();
  const leader = standings.leader();
  return {
    sales: { current, prior, ...(await loadProgress(reader, period, goals)) },
    salesperson: leader ? { id: leader.id, name: leader.name, ...standings.figures(leader).current } : null,
  };
}

/** Each headline comes from its own dashboard's code, so that a tile and its dashboard can't disagree. */
export async function home(reader: ScopedReader, filter: SalesFilter): Promise<HomeAnswer> {
  const period = comparedPeriodOf(reader, filter);
  const [sales, snapshot, customers, due, stock, orders, schedule, inventory] = await Promise.all([
    salesHeadlines(reader, period),
    snapshotHeadline(reader),
    customersHeadline(reader, period.range),
    reader.has('invoices') ? loadAllDue(reader) : null,
    stockHeadline(reader),
    ordersHeadline(reader),
    scheduleHeadline(reader),
    inventoryHeadline(reader),
  ]);
  return { ...period, ...sales, snapshot, customers, receivables: due && { due }, stock, orders, schedule, inventory };
}
