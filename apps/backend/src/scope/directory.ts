import { createHash } from 'node:crypto';

import { type Named, normalizeName, type Role } from '@msd/domain';

import type { Derivation, Snapshot } from '../replica/types';

import type { Viewer } from './types';

export interface Company {
  name: string | null;
  supportsPasswordReset: boolean;
}

interface UserRow extends Omit<Viewer, 'branches' | 'scopeKey'> {
  branchIds: string | null;
}

function branchesOf(role: Role, branchIds: string | null, branches: Named[]): Named[] {
  if (role === 'management') return branches;
  const ids = new Set(branchIds?.split(',').map((id) => id.trim()));
  return branches.filter(({ id }) => ids.has(id));
}

function toViewer({ branchIds, ...user }: UserRow, allBranches: Named[]): Viewer {
  const branches = branchesOf(user.role, branchIds, allBranches);
  const scope = JSON.stringify([user.role, user.salespersonId, branches.map(({ id }) => id).sort()]);
  return { ...user, branches, scopeKey: createHash('sha256').update(scope).digest('base64url').slice(0, 16) };
}

export const VIEWERS: Derivation<Map<string, Viewer>> = {
  entities: ['users', 'branches'],
  async build(snapshot) {
    const branches = await snapshot.query<Named>('SELECT id, name FROM erp.branches ORDER BY lower(name), id');
    const users = await snapshot.query<UserRow>(
      `SELECT username AS "userId", erp_user_code AS "erpUserCode", name, email, role,
         branch_ids AS "branchIds", salesperson_id AS "salespersonId" FROM erp.users`,
    );
    return new Map(users.map((user) => [user.userId, toViewer(user, branches)]));
  },
};

const COMPANY: Derivation<Company> = {
  entities: ['company'],
  async build(snapshot) {
    const [company] = await snapshot.query<Company>(
      'SELECT name, coalesce(supports_password_reset, false) AS "supportsPasswordReset" FROM erp.company',
    );
    return company ?? { name: null, supportsPasswordReset: false };
  },
};

export const findViewer = async (snapshot: Snapshot, username: string): Promise<Viewer | null> =>
  (await snapshot.derive(VIEWERS)).get(normalizeName(username)) ?? null;

export const findCompany = (snapshot: Snapshot): Promise<Company> => snapshot.derive(COMPANY);
