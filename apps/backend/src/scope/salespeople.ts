import type { Named } from '@msd/domain';

import type { Derivation, Snapshot } from '../replica/types';

import type { Bounds } from './bounds';
import { VIEWERS } from './directory';
import type { Viewer, VisibleSalesperson } from './types';

interface TeamMember extends Named {
  homeBranchId: string | null;
  /** Their own branch, and that of each sale or customer that names them. */
  knownInBranchIds: string[];
  targetBranchIds: string[] | null;
}

const TEAM: Derivation<TeamMember[]> = {
  entities: ['salespeople', 'users', 'branches', 'customers', 'sales_facts'],
  async build(snapshot) {
    const users = [...(await snapshot.derive(VIEWERS)).values()];
    const members = await snapshot.query<Omit<TeamMember, 'targetBranchIds'>>(
      `SELECT s.id, s.name, s.branch_id AS "homeBranchId", list(links.branch_id) AS "knownInBranchIds"
       FROM erp.salespeople s JOIN (
         SELECT id AS salesperson_id, branch_id FROM erp.salespeople
         UNION SELECT salesperson_id, branch_id FROM erp.day_activity
         UNION SELECT salesperson_id, branch_id FROM erp.customers
       ) links ON links.salesperson_id = s.id GROUP BY s.id, s.name, s.branch_id ORDER BY lower(s.name), s.id`,
    );
    return members.map((member) => {
      const profiles = users.filter(({ salespersonId }) => salespersonId === member.id);
      const profile = profiles.find(({ role }) => role === 'salesperson') ?? profiles[0];
      // Someone with no profile, or none with branches, answers for their home branch.
      const home = member.homeBranchId === null ? null : [member.homeBranchId];
      return { ...member, targetBranchIds: profile?.branches.length ? profile.branches.map(({ id }) => id) : home };
    });
  },
};

/** Null stands for every branch, on both sides. */
export const coversAll = (held: string[] | null, wanted: string[] | null): boolean =>
  held === null || (wanted !== null && wanted.every((id) => held.includes(id)));

export async function visibleSalespeople(
  snapshot: Snapshot,
  viewer: Viewer,
  { userBranchIds, viewBranchIds, salesperson }: Bounds,
): Promise<VisibleSalesperson[]> {
  const isVisible = ({ id, knownInBranchIds }: TeamMember): boolean => {
    if (userBranchIds === null) return true;
    if (salesperson) return id === salesperson.id && userBranchIds.length > 0;
    return knownInBranchIds.some((branchId) => userBranchIds.includes(branchId));
  };
  return (await snapshot.derive(TEAM)).filter(isVisible).map(({ id, name, homeBranchId, targetBranchIds }) => ({
    id,
    name,
    branch: viewer.branches.find((branch) => branch.id === homeBranchId) ?? null,
    targetBranchIds,
    targetInView: coversAll(viewBranchIds, targetBranchIds),
    basedInView: coversAll(viewBranchIds, homeBranchId === null ? null : [homeBranchId]),
  }));
}
