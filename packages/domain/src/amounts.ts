const SCALE = 10_000;

/** Adds as whole ten-thousandths, so that the four decimal places of ERP amounts stay exact. */
export const sumAmounts = (amounts: readonly number[]): number =>
  amounts.reduce((total, amount) => total + Math.round(amount * SCALE), 0) / SCALE;

export const subtractAmounts = (amount: number, ...others: number[]): number =>
  sumAmounts([amount, ...others.map((other) => -other)]);

/** Null when the whole is zero or negative, where a percentage would mislead. */
export const percentOf = (part: number, whole: number): number | null => (whole > 0 ? (part / whole) * 100 : null);

export const percentChange = (current: number, prior: number): number | null =>
  percentOf(subtractAmounts(current, prior), prior);

export const KG_PER_LB = 0.45359237;
