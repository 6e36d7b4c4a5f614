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
import { queryPage } from '../paging';

import { loadOpenWork } from './openWork';
import { type ComparedPeriod, comparedPeriodOf } from './period';
import { loadProgress } from './progress';
import { loadSlipping } from './slipping';
import { loadStandings, type Standings } from './standings';
import { type SumColumns, sumColumns, toSums } from './sums';

const LIST_LENGTH = 10;

async function topCustomers(reader: ScopedReader, { range }: ComparedPeriod, id: string): Promise<Page<Named & Sums>> {
  const { rows, rowCount } = await queryPage<Named & SumColumns>(
    reader,
    {
      sql: `SELECT customer_id AS id, customer_name AS name, ${sumColumns()} FROM sold GROUP BY ALL`,
      orderBy: 'sales DESC, id',
      sales: { sold: { ranges: [range], by: ['customer'], where: { salesperson: id } } },
    },
    { limit: LIST_LENGTH },
  );
  return { rows: rows.map((row) => ({ id: row.id, name: row.name, ...toSums(reader, row) })), rowCount };
}

async function profileOf(
  reader: ScopedReader,
  period: ComparedPeriod,
  standings: Standings,
  salesperson: VisibleSalesperson,
): Promise<SalespersonProfile> {
  const { id, name, branch } = salesperson;
  const { current, prior, goals } = standings.figures(salesperson);
  const slipping = (await loadSlipping(reader)).find(({ salespersonId }) => salespersonId === id);
  return {
    id,
    name,
    branchName: branch?.name ?? null,
    current,
    prior,
    progress: (await loadProgress(reader, period, goals, id)).progress,
    topCustomers: await topCustomers(reader, period, id),
    slipping: { rows: slipping?.rows ?? [], rowCount: slipping?.rowCount ?? 0 },
    ...(await loadOpenWork(reader, { heldBy: id })),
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
