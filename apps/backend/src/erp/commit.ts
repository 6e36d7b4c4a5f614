import type { Commit, Replica } from '../replica/replica';

import { type Fault, messageOf } from './faults';

/**
 * Commits all loads together. If that fails, as when one entity's sums overflow, each is committed alone, so that the
 * others, and above all the users, are not held back. Answers with the faults of those that still fail.
 */
export async function commitLoads(replica: Replica, commit: Commit): Promise<Fault[]> {
  try {
    await replica.commit(commit);
    return [];
  } catch (error) {
    if (commit.loads.length === 0 || replica.damage) throw error;
  }
  const faults: Fault[] = [];
  const unwritten = new Set(commit.loads.map(({ name }) => name));
  const commitAlone = (loads: Commit['loads']): Promise<void> => {
    const waiting = [...unwritten].filter((name) => name !== loads[0]?.name);
    return replica.commit({ ...commit, loads, heldBack: [...commit.heldBack, ...waiting] });
  };
  for (const load of commit.loads) {
    try {
      await replica.makeRoom(0);
      await commitAlone([load]);
      unwritten.delete(load.name);
    } catch (error) {
      faults.push({ entity: load.name, problem: `can't be stored: ${messageOf(error)}` });
    }
  }
  await commitAlone([]);
  return faults;
}
