import type { EntityName } from '../replica/types';

/** Why an entity, or some of its rows, can't be read. */
export interface Fault {
  entity: EntityName;
  problem: string;
  column?: string;
  value?: string | null;
  /** How many rows have this fault. */
  rows?: number;
  /** How to find one of them. */
  example?: string;
}

export const count = (rows: number): string => rows.toLocaleString('en-US');

export function describeFault({ entity, column, value, problem, rows = 1, example }: Fault): string {
  const subject = value == null ? '' : `${JSON.stringify(value)} `;
  const where = [rows > 1 && `${count(rows)} rows`, example].filter(Boolean).join(', such as ');
  return `${entity}${column ? `, column ${column}` : ''}: ${subject}${problem}${where && ` (${where})`}`;
}

/** Drivers throw plain errors, aggregates with no message of their own, and arrays. */
export function messageOf(error: unknown): string {
  if (Array.isArray(error)) return error.map(messageOf).join('; ');
  if (error instanceof AggregateError && !error.message) return messageOf(error.errors);
  return (error as Partial<Error> | undefined)?.message ?? String(error);
}
