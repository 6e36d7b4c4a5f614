import {
  type Breadcrumb,
  HOUSE_ACCOUNTS,
  type Named,
  NARROWING_PARAM,
  OTHER_ACCOUNTS,
  SALES_DIMENSIONS,
  type SalesDimension,
  type SalesNarrowing,
  UNASSIGNED,
} from '@msd/domain';

import { forbidden } from '../../errors';
import type { SalesSelection, ScopedReader } from '../../scope/types';

const among = (rows: Named[], id: string): Named | undefined => rows.find((row) => row.id === id);

const FINDERS: Record<SalesDimension, (reader: ScopedReader, id: string) => Promise<Named | null | undefined>> = {
  branch: async (reader, id) => among([UNASSIGNED, ...reader.viewer.branches], id),
  customer: async (reader, id) => among([UNASSIGNED, OTHER_ACCOUNTS], id) ?? reader.findCustomer(id),
  productGroup: async (_reader, id) => among([UNASSIGNED], id) ?? { id, name: id },
  salesperson: async (reader, id) => among([HOUSE_ACCOUNTS, ...(await reader.salespeople())], id),
};

/** Names the rows drilled into, and refuses any outside the scope. */
export async function resolveNarrowing(
  reader: ScopedReader,
  params: SalesNarrowing,
): Promise<{ narrowedTo: Breadcrumb[]; where: SalesSelection['where'] }> {
  const narrowedTo: Breadcrumb[] = [];
  for (const dimension of SALES_DIMENSIONS) {
    const id = params[NARROWING_PARAM[dimension]];
    if (id === undefined) continue;
    const row = await FINDERS[dimension](reader, id);
    if (!row) throw forbidden();
    narrowedTo.push({ dimension, id, name: row.name });
  }
  return { narrowedTo, where: Object.fromEntries(narrowedTo.map(({ dimension, id }) => [dimension, id])) };
}
