import {
  type AgedPart,
  type InventoryAnswer,
  type InventoryParams,
  type InventoryRow,
  type InventorySums,
  inventoryTurns,
  lastTwelveMonths,
  type Named,
  type Page,
  STOCK_AGE_BANDS,
  sumAmounts,
  UNASSIGNED,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { branchOf } from '../branchOf';
import { groupBy } from '../groupBy';
import { byField, pageOf, sortedPage } from '../paging';
import { remembered } from '../remembered';

import { loadPartNames } from './catalog';
import { AGED_STOCK, ageParams, BAND_COLUMNS, sumShare } from './stockAges';
import { BRANCH_COLUMNS, LACKS_WEIGHT, mayTotalWeight } from './stockSql';

/** The stock of one branch, product group and form. */
interface Holding {
  branchId: string | null;
  productGroup: string | null;
  form: string | null;
  value: number | null;
  weightLb: number | null;
  agedValue: number | null;
  undatedValue: number | null;
  bandValues: (number | null)[];
  withoutWeight: number;
}

const loadHoldings = remembered(['stock_items', 'stock_lots'], (reader) =>
  reader.query<Holding>(
    `SELECT branch_id AS "branchId", product_group AS "productGroup", form, round(sum(value), 4) AS value,
       round(sum(weight_lb), 4) AS "weightLb", ${sumShare('value', 'aged')} AS "agedValue",
       ${sumShare('value', 'undated')} AS "undatedValue",
       [${BAND_COLUMNS.map((band) => sumShare('value', band))}] AS "bandValues",
       count(*) FILTER (lacks_weight) AS "withoutWeight"
     FROM (${AGED_STOCK}) GROUP BY 1, 2, 3`,
    ageParams(reader.today),
  ),
);

const sumOf = (holdings: Holding[], pick: (holding: Holding) => number | null | undefined): number =>
  sumAmounts(holdings.map((holding) => pick(holding) ?? 0));

const isWeighed = (reader: ScopedReader, holdings: Holding[]): boolean =>
  mayTotalWeight(
    reader,
    sumOf(holdings, ({ withoutWeight }) => withoutWeight),
  );

function sumsOf(holdings: Holding[], weighed: boolean): InventorySums {
  const known = (field: keyof InventorySums): number | null =>
    holdings.length > 0 && holdings.every((each) => each[field] === null)
      ? null
      : sumOf(holdings, (each) => each[field]);
  return { value: known('value'), weightLb: weighed ? known('weightLb') : null, agedValue: known('agedValue') };
}

const loadYearsSales = remembered(['sales'], (source) =>
  source.sales({ ranges: [lastTwelveMonths(source.today)], by: ['branch', 'productGroup'] }),
);

/** The last 12 months' cost of sales by row id, or in all under null. Null for those who see no turns. */
async function loadCosts(
  reader: ScopedReader,
  by?: 'branch' | 'productGroup',
): Promise<Map<string | null, number> | null> {
  if (reader.viewer.role === 'salesperson' || !reader.has('cost')) return null;
  const rowsById = groupBy(await loadYearsSales(reader), (row) => (by ? row[by].id : null));
  return new Map([...rowsById].map(([id, rows]) => [id, sumAmounts(rows.map(({ sums }) => sums.cost ?? 0))]));
}

export async function loadInventoryTotal(
  reader: ScopedReader,
): Promise<Pick<InventoryAnswer, 'total' | 'costOfSales'>> {
  const holdings = await loadHoldings(reader);
  const costs = await loadCosts(reader);
  const cost = costs && (costs.get(null) ?? 0);
  const sums = sumsOf(holdings, isWeighed(reader, holdings));
  return {
    total: { ...sums, turns: inventoryTurns(cost, sums.value) },
    costOfSales: cost === null ? null : { ...lastTwelveMonths(reader.today), cost },
  };
}

async function loadRows(
  reader: ScopedReader,
  by: 'branch' | 'productGroup',
  rowOf: (holding: Holding) => Named,
): Promise<InventoryRow[]> {
  const holdings = await loadHoldings(reader);
  const costs = await loadCosts(reader, by);
  const weighed = isWeighed(reader, holdings);
  const groups = groupBy(holdings, (holding) => rowOf(holding).id);
  // Where sales are grouped by other names than stock, a group with no cost of sales has unknown turns, not zero.
  const unsold = [...groups.keys()].some((id) => costs?.has(id)) ? 0 : null;
  return [...groups]
    .map(([id, group]) => {
      const sums = sumsOf(group, weighed);
      return { ...rowOf(group[0]), ...sums, turns: inventoryTurns(costs?.get(id) ?? unsold, sums.value) };
    })
    .sort((a, b) => (b.value ?? 0) - (a.value ?? 0) || a.name.localeCompare(b.name));
}

type Gaps = Pick<InventoryAnswer, 'partsWithoutCost' | 'partsWithoutWeight'>;

const loadGaps = remembered(['stock_items'], async (reader): Promise<Gaps> => {
  const [gaps] = await reader.query<Gaps>(
    `SELECT count(DISTINCT part_id) FILTER (on_hand <> 0 AND unit_cost IS NULL) AS "partsWithoutCost",
       count(DISTINCT part_id) FILTER (${LACKS_WEIGHT}) AS "partsWithoutWeight" FROM stock_items`,
  );
  return { partsWithoutCost: 0, partsWithoutWeight: 0, ...gaps };
});

const loadAgedStock = remembered(['stock_items', 'stock_lots', 'branches'], (reader) =>
  reader.query<Omit<AgedPart, 'name'>>(
    `SELECT part_id AS "partId", ${BRANCH_COLUMNS}, min(uom) AS uom, ${sumShare('on_hand', 'aged')} AS qty,
       ${sumShare('value', 'aged')} AS value, ${sumShare('weight_lb', 'aged')} AS "weightLb", min(oldest_date) AS "oldestDate"
     FROM (${AGED_STOCK}) LEFT JOIN branches ON branches.id = branch_id WHERE aged_share > 0
     GROUP BY part_id, branches.id, branches.name, lower(uom) ORDER BY 6 DESC NULLS LAST, 1, 2, 4`,
    ageParams(reader.today),
  ),
);

async function loadAgedParts(reader: ScopedReader, params: InventoryParams): Promise<Page<AgedPart>> {
  const all = await loadAgedStock(reader);
  const { rows, rowCount } = params.sort ? sortedPage(all, [byField(params.sort)], params) : pageOf(all, params);
  const nameOf = await loadPartNames(reader);
  return { rows: rows.map((row) => ({ ...row, name: nameOf(row.partId) ?? row.partId })), rowCount };
}

export async function inventory(reader: ScopedReader, params: InventoryParams): Promise<InventoryAnswer> {
  const holdings = await loadHoldings(reader);
  const groupedByForm = holdings.length > 0 && holdings.every(({ productGroup }) => productGroup === null);
  function groupOf({ productGroup, form }: Holding): Named {
    const name = groupedByForm ? form : productGroup;
    return name === null ? UNASSIGNED : { id: name, name };
  }
  const totals = await loadInventoryTotal(reader);
  const bands = totals.total.value === null ? [] : STOCK_AGE_BANDS;
  return {
    ...(await loadAgedParts(reader, params)),
    ...totals,
    ...(await loadGaps(reader)),
    byBranch: await loadRows(reader, 'branch', ({ branchId }) => branchOf(reader, branchId)),
    byProductGroup: await loadRows(reader, 'productGroup', groupOf),
    groupedByForm,
    ageProfile: bands.map(({ id }, at) => ({ band: id, value: sumOf(holdings, (each) => each.bandValues[at]) })),
    undatedValue: sumOf(holdings, ({ undatedValue }) => undatedValue),
  };
}
