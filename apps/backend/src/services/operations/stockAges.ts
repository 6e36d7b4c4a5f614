import { addDays, AGED_AFTER_DAYS, type IsoDate, STOCK_AGE_BANDS } from '@msd/domain';

import type { SqlParams } from '../../scope/types';

import { LACKS_WEIGHT, times, weightOf } from './stockSql';

const BANDS = STOCK_AGE_BANDS.map(({ lastDay }, at) => ({
  column: `band${at}`,
  afterDays: STOCK_AGE_BANDS[at - 1]?.lastDay ?? -Infinity,
  lastDay,
}));

export const BAND_COLUMNS = BANDS.map(({ column }) => column);

/** Each share's test of `received_date`. */
const SHARES = [{ column: 'aged', afterDays: AGED_AFTER_DAYS, lastDay: Infinity }, ...BANDS].map(
  ({ column, afterDays, lastDay }) => {
    const tests = [
      ...(Number.isFinite(afterDays) ? [`received_date < $daysAgo${afterDays}::DATE`] : []),
      ...(Number.isFinite(lastDay) ? [`received_date >= $daysAgo${lastDay}::DATE`] : []),
    ];
    return { column, test: tests.join(' AND ') };
  },
);
SHARES.push({ column: 'undated', test: 'received_date IS NULL' });

export const ageParams = (today: IsoDate): SqlParams =>
  Object.fromEntries(BANDS.slice(1).map(({ afterDays }) => [`daysAgo${afterDays}`, addDays(today, -afterDays)]));

const LOTS = `SELECT part_id, branch_id, sum(qty)::DOUBLE AS total, min(received_date) AS oldest,
    ${SHARES.map(({ column, test }) => `sum(CASE WHEN ${test} THEN qty ELSE 0 END)::DOUBLE AS ${column}`)}
  FROM stock_lots WHERE qty > 0 GROUP BY ALL`;

const POSITIONS = `SELECT * REPLACE (total - undated AS total, 0 AS undated), greatest(total, held) AS base
  FROM (${LOTS}) JOIN (
    SELECT part_id, coalesce(branch_id, '') AS branch_key, sum(on_hand)::DOUBLE AS held FROM stock_items GROUP BY ALL
  ) stocked USING (part_id) WHERE branch_key = coalesce(branch_id, '')`;

/**
 * Each stock row with its value and weight, and the share of it (0 to 1) that is `aged`, `undated` and in each band.
 * Dated lots age on their own dates and the rest on the row's, so the shares add up even where lots and stock disagree.
 */
export const AGED_STOCK = `SELECT item.part_id, item.branch_id, product_group, form, uom, on_hand,
    ${times('on_hand', 'unit_cost')} AS value, ${weightOf('on_hand')} AS weight_lb,
    ${LACKS_WEIGHT} AS lacks_weight,
    coalesce(1 - lots.total / lots.base, 1) AS own_share,
    least(lots.oldest, CASE WHEN own_share > 0 THEN received_date END) AS oldest_date,
    ${SHARES.map(
      ({ column, test }) =>
        `coalesce(lots.${column} / lots.base, 0) + CASE WHEN ${test} THEN own_share ELSE 0 END AS ${column}_share`,
    )}
  FROM stock_items item
  LEFT JOIN (${POSITIONS}) lots ON lots.part_id = item.part_id AND lots.branch_key = coalesce(item.branch_id, '')
  WHERE on_hand <> 0`;

/** The sum of `measure` over one of the shares above, back at four exact places. */
export const sumShare = (measure: string, share: string): string =>
  `round(sum((${measure} * ${share}_share)::DECIMAL(38,8)), 4)`;
