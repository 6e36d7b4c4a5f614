import { type Named, UNASSIGNED } from '@msd/domain';

import type { ScopedReader } from '../scope/types';

export const branchOf = (reader: ScopedReader, id: string | null): Named =>
  reader.viewer.branches.find((branch) => branch.id === id) ?? UNASSIGNED;
