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

const DATED_LOTS = `SELECT part_id, branch_id, sum(qty)::DOUBLE AS total, min(received_date) AS oldest,
    ${SHARES.map(({ column, test }) => `sum(CASE WHEN ${test} THEN qty ELSE 0 END)::DOUBLE AS ${column}`)}
  FROM stock_lots WHERE qty > 0 AND received_date IS NOT NULL GROUP BY ALL`;

/**
 * Each stock row with its value and weight, and the share of it (0 to 1) that is `aged`, `undated` and in each band.
 * Lots age on their own dates and the rest on the row's, so the shares add up even where lots and stock disagree.
 */
export const AGED_STOCK = `SELECT item.part_id, item.branch_id, product_group, form, uom, on_hand,
    ${times('on_hand', 'unit_cost')} AS value, ${weightOf('on_hand')} AS weight_lb, ${LACKS_WEIGHT} AS lacks_weight,
    greatest(lots.total, on_hand::DOUBLE) AS base, coalesce(1 - lots.total / base, 1) AS own_share,
    least(lots.oldest, CASE WHEN own_share > 0 THEN received_date END) AS oldest_date,
    ${SHARES.map(
      ({ column, test }) =>
        `coalesce(lots.${column} / base, 0) + CASE WHEN ${test} THEN own_share ELSE 0 END AS ${column}_share`,
    )}
  FROM stock_items item
  LEFT JOIN (${DATED_LOTS}) lots ON lots.part_id = item.part_id AND lots.branch_id IS NOT DISTINCT FROM item.branch_id
  WHERE on_hand <> 0`;

/** The sum of `measure` over one of the shares above, back at four exact places. */
export const sumShare = (measure: string, share: string): string =>
  `round(sum((${measure} * ${share}_share)::DECIMAL(18,6)), 4)`;
