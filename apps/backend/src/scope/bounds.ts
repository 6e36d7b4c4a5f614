import type { SqlParams } from '../replica/types';

import type { Viewer } from './types';

/** The edges of what one request may read. A null list means no limit; an empty one, nothing. */
export interface Bounds {
  userBranchIds: string[] | null;
  viewBranchIds: string[] | null;
  /** Set for a salesperson, who sees only their own part of those branches. */
  salesperson: { id: string | null } | null;
}

export function boundsOf(viewer: Viewer, branch: string | undefined): Bounds {
  const userBranchIds = viewer.role === 'management' ? null : viewer.branches.map(({ id }) => id);
  return {
    userBranchIds,
    viewBranchIds: branch === undefined ? userBranchIds : [branch],
    salesperson: viewer.role === 'salesperson' ? { id: viewer.salespersonId } : null,
  };
}

/** Writes the bounds as SQL conditions, and collects the values that those bind. */
export class Conditions {
  readonly params: SqlParams = {};
  private count = 0;

  constructor(readonly bounds: Bounds) {}

  bind(value: string | number | null, type: 'VARCHAR' | 'DATE' | 'INTEGER' | 'BIGINT' = 'VARCHAR'): string {
    const name = `scope_${this.count++}`;
    this.params[name] = value;
    return `$${name}::${type}`;
  }

  private bindAll(values: string[]): string {
    return values.map((value) => this.bind(value)).join(', ');
  }

  inBranches(ids: string[] | null, column = 'branch_id'): string {
    if (ids === null) return 'true';
    return ids.length === 0 ? 'false' : `${column} IN (${this.bindAll(ids)})`;
  }

  inView(): string {
    return this.inBranches(this.bounds.viewBranchIds);
  }

  /** For `erp.accounts`: one of the branches is the customer's own, or has a row that names it. */
  knownTo(ids: string[] | null): string {
    if (ids === null) return 'true';
    return ids.length === 0 ? 'false' : `coalesce(list_has_any(branch_ids, [${this.bindAll(ids)}]), false)`;
  }

  /** For a table with `salesperson_id`. A profile with no salesperson matches nothing. */
  isOwn(table = ''): string {
    const { salesperson } = this.bounds;
    return salesperson ? `${table && `${table}.`}salesperson_id = ${this.bind(salesperson.id)}` : 'true';
  }

  ofOwnAccount(): string {
    return this.bounds.salesperson ? `customer_id IN (SELECT id FROM erp.customers WHERE ${this.isOwn()})` : 'true';
  }
}
