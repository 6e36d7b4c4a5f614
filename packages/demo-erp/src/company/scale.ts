import { YEAR } from '../calendar';

export const DEFAULT_FACTS = 150_000;
export const MAX_FACTS = 50_000_000;
export const HISTORY_DAYS = 3 * YEAR + 1;

/** A booking, a shipment and an invoice, plus the odd back order or credit. */
const FACTS_PER_LINE = 3.05;
const MAX_LINES_ON_FILE = 500_000;

export interface Scale {
  branches: number;
  salespeople: number;
  customers: number;
  parts: number;
  linesPerDay: number;
  /** How long a finished order stays on file before only its sales history is left. */
  archiveAfterDays: number;
}

/** A larger company has more of everything, but its branches and its staff grow more slowly than its sales. */
export function scaleFor(facts: number): Scale {
  const size = facts / DEFAULT_FACTS;
  const grown = (usual: number, exponent: number, least = usual) =>
    Math.max(least, Math.round(usual * size ** exponent));
  const linesPerDay = facts / FACTS_PER_LINE / HISTORY_DAYS;
  return {
    branches: grown(4, 0.31),
    salespeople: grown(12, 0.46),
    customers: grown(600, 1, 60),
    parts: grown(1300, 0.65, 500),
    linesPerDay,
    archiveAfterDays: Math.min(YEAR, Math.round(MAX_LINES_ON_FILE / linesPerDay)),
  };
}
