import { type IsoDate, monthOf, type Named } from '@msd/domain';

import { forbidden } from '../errors';
import type { Snapshot } from '../replica/types';

import { boundsOf } from './bounds';
import { countBuyers, readLines } from './sales';
import { coversAll, visibleSalespeople } from './salespeople';
import { deriveWithin, sourceWithin } from './sharing';
import type { ScopedReader, TargetScope, TargetSource, Viewer, VisibleSalesperson } from './types';

export interface ScopeOptions {
  branch?: string;
  today: IsoDate;
  targets: TargetSource;
}

/** A branch's target is for managers; a salesperson's, for whoever sees all the branches that it is about. */
function targetTest(
  viewer: Viewer,
  branchIds: string[] | null,
  salespeople: VisibleSalesperson[],
): (target: TargetScope) => boolean {
  const branches = viewer.role === 'salesperson' ? [] : viewer.branches.filter(({ id }) => coversAll(branchIds, [id]));
  const allowed = {
    branch: new Set(branches.map(({ id }) => id)),
    salesperson: new Set(salespeople.filter((one) => coversAll(branchIds, one.targetBranchIds)).map(({ id }) => id)),
  };
  return ({ scope, scopeId }) => allowed[scope].has(scopeId);
}

/** The one door to the ERP's figures. Throws 403 for a branch outside the user's scope. */
export async function openScope(snapshot: Snapshot, viewer: Viewer, options: ScopeOptions): Promise<ScopedReader> {
  const { branch, today } = options;
  const branches = viewer.branches.filter(({ id }) => branch === undefined || id === branch);
  if (branch !== undefined && branches.length === 0) throw forbidden();
  const bounds = boundsOf(viewer, branch);
  let team: Promise<VisibleSalesperson[]> | undefined;
  const salespeople = (): Promise<VisibleSalesperson[]> => (team ??= visibleSalespeople(snapshot, viewer, bounds));

  const source = sourceWithin(snapshot, bounds, today);

  return {
    ...source,
    viewer,
    branches,
    salespeople,
    derive: (derivation) => deriveWithin(snapshot, bounds, derivation),
    salesLines: (page) => readLines(snapshot, bounds, page),
    countBuyers: (range) => countBuyers(snapshot, bounds, range),
    async findCustomer(id) {
      const [customer] = await source.query<Named>('FROM customer_names WHERE id = $id', { id });
      return customer ?? null;
    },
    async targets({ from, to }) {
      const isInView = targetTest(viewer, bounds.viewBranchIds, await salespeople());
      return (await options.targets(monthOf(from), monthOf(to))).filter(isInView);
    },
    async targetAccess() {
      const mayRead = targetTest(viewer, bounds.userBranchIds, await salespeople());
      return { mayRead, mayWrite: (target) => viewer.role !== 'salesperson' && mayRead(target) };
    },
  };
}
