import { KG_PER_LB, UNASSIGNED } from '@msd/domain';

import type { ScopedSource } from '../../scope/types';

const LB_PER_UNIT = [
  { units: ['lb', 'lbs', 'pound', 'pounds', '#'], pounds: 1 },
  { units: ['cwt'], pounds: 100 },
  { units: ['kg', 'kgs'], pounds: 1 / KG_PER_LB },
];

const poundsWhen = ({ units, pounds }: (typeof LB_PER_UNIT)[number]): string =>
  `WHEN lower(uom) IN ('${units.join("', '")}') THEN ${pounds.toFixed(6)}`;

/** Stock that is counted by weight needs no factor from the ERP. Tons are left to it, as there are three kinds. */
const POUNDS_EACH = `coalesce(lb_per_uom, CASE ${LB_PER_UNIT.map(poundsWhen).join(' ')} END)`;

/** Widened first, since a product of two DECIMAL(18) can overflow. */
export const times = (quantity: string, factor: string): string => `(${quantity})::DECIMAL(28,4) * ${factor}`;
export const weightOf = (quantity: string): string => times(quantity, POUNDS_EACH);
export const LACKS_WEIGHT = `on_hand <> 0 AND ${POUNDS_EACH} IS NULL`;

/** Without the ERP's weights, a total would cover only the stock counted by weight. */
export const mayTotalWeight = (reader: ScopedSource, rowsWithoutWeight: number): boolean =>
  reader.has('stock_weight') || rowsWithoutWeight === 0;

export const BRANCH_COLUMNS = `coalesce(branches.id, '${UNASSIGNED.id}') AS "branchId",
  coalesce(branches.name, '${UNASSIGNED.name}') AS "branchName"`;
