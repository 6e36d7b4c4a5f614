import type {
  Named,
  Page,
  SalespeopleAnswer,
  Salesperson360Answer,
  Salesperson360Params,
  SalespersonProfile,
  Sums,
} from '@msd/domain';

import { forbidden } from '../../errors';
import type { ScopedReader, VisibleSalesperson } from '../../scope/types';
import { BY_ID, byField, sortedPage } from '../paging';

import { loadOpenWork } from './openWork';
import { type ComparedPeriod, comparedPeriodOf } from './period';
import { loadProgress } from './progress';
import { loadSlipping, salesLostBy } from './slipping';
import { loadStandings, type Standings } from './standings';
import { compareSpans, MOST_SALES } from './sums';

const SHOWN = { limit: 10 };

async function topCustomers(reader: ScopedReader, { range }: ComparedPeriod, id: string): Promise<Page<Named & Sums>> {
  const sold = await reader.sales({ ranges: [range], by: ['customer'], where: { salesperson: id } });
  const customers = compareSpans(reader, sold, ({ customer }) => customer);
  const { rows, rowCount } = sortedPage(customers, [MOST_SALES, BY_ID], SHOWN);
  return { rows: rows.map(({ named, sums }) => ({ ...named, ...sums })), rowCount };
}

async function slippingAccounts(reader: ScopedReader, id: string): Promise<SalespersonProfile['slipping']> {
  const held = (await loadSlipping(reader)).filter(({ holderId }) => holderId === id).map(({ customer }) => customer);
  return sortedPage(held, [{ read: salesLostBy, descending: true }, byField('id')], SHOWN);
}

async function profileOf(
  reader: ScopedReader,
  period: ComparedPeriod,
  standings: Standings,
  salesperson: VisibleSalesperson,
): Promise<SalespersonProfile> {
  const { id, name, branch } = salesperson;
  const { current, prior, goals } = standings.figures(salesperson);
  const [{ progress }, top, slipping, openWork] = await Promise.all([
    loadProgress(reader, period, goals, id),
    topCustomers(reader, period, id),
    slippingAccounts(reader, id),
    loadOpenWork(reader, { heldBy: id }),
  ]);
  return {
    id,
    name,
    branchName: branch?.name ?? null,
    current,
    prior,
    progress,
    topCustomers: top,
    slipping,
    ...openWork,
  };
}

export async function salesperson360(
  reader: ScopedReader,
  params: Salesperson360Params,
): Promise<Salesperson360Answer> {
  const team = await reader.salespeople();
  const asked = team.find(({ id }) => id === params.id);
  if (params.id !== undefined && !asked) throw forbidden();
  const period = comparedPeriodOf(reader, params);
  const standings = await loadStandings(reader, period, asked?.id);
  const shown = asked ?? standings.leader();
  return {
    ...period,
    salespeople: team.map(({ id, name }) => ({ id, name })),
    salesperson: shown ? await profileOf(reader, period, standings, shown) : null,
  };
}

export async function salespeople(reader: ScopedReader): Promise<SalespeopleAnswer> {
  const { mayWrite } = await reader.targetAccess();
  const rows = (await reader.salespeople()).map(({ id, name, branch }) => ({
    id,
    name,
    branchName: branch?.name ?? null,
    mayEditTarget: mayWrite({ scope: 'salesperson', scopeId: id }),
  }));
  return { rows, rowCount: rows.length };
}
