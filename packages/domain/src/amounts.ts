const SCALE = 10_000;

/** Amounts are added as whole ten-thousandths, so that the four decimal places of the ERP's stay exact. */
export const toUnits = (amount: number): number => Math.round(amount * SCALE);
export const fromUnits = (units: number): number => units / SCALE;

export const sumAmounts = (amounts: readonly number[]): number =>
  fromUnits(amounts.reduce((total, amount) => total + toUnits(amount), 0));

export const subtractAmounts = (amount: number, ...others: number[]): number =>
  sumAmounts([amount, ...others.map((other) => -other)]);

/** Half away from zero, as ledgers round. Engines differ on halves, and would print a tiny loss as `-0`. */
export function roundTo(value: number, digits: number): number {
  const scaled = Number((Math.abs(value) * 10 ** digits).toPrecision(15));
  return (Math.sign(value) * Math.round(scaled)) / 10 ** digits || 0;
}

/** Null when the whole is zero or negative, where a percentage would mislead. */
export const percentOf = (part: number, whole: number): number | null => (whole > 0 ? (part / whole) * 100 : null);

export const percentChange = (current: number, prior: number): number | null =>
  percentOf(subtractAmounts(current, prior), prior);

export const KG_PER_LB = 0.45359237;
