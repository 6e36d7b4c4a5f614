import { useMemo } from 'react';

import {
  type BranchFilter,
  type DateRange,
  DEFAULT_PERIOD,
  type Period,
  type PresetPeriod,
  rangeProblem,
  type SalesFilter,
} from '@msd/domain';

import { useAppSelector, useAppStore } from '../provider';

import { selectBranch, selectFilter } from './selectors';
import { filterChosen } from './slice';

interface Filters {
  /** Parameters for a read that has a period. Defaults are left out. */
  filter: SalesFilter;
  /** Parameters for a read that is as of now. */
  branchFilter: BranchFilter;
  /** Null for all of the session's branches. Never a branch outside them. */
  branch: string | null;
  period: Period;
  /** Set when `period` is `custom`. */
  range: DateRange | null;
  setBranch(branch: string | null): void;
  setPeriod(period: PresetPeriod): void;
  /** Throws on a range that `rangeProblem` finds fault with. */
  setRange(range: DateRange): void;
}

/** The top bar's filters, which start from the user's prefs. */
export function useFilters(): Filters {
  const { dispatch } = useAppStore().redux;
  const filter = useAppSelector(selectFilter);
  const branch = useAppSelector(selectBranch);
  return useMemo(
    () => ({
      filter,
      branchFilter: branch === null ? {} : { branch },
      branch,
      period: filter.period ?? DEFAULT_PERIOD,
      range: filter.from && filter.to ? { from: filter.from, to: filter.to } : null,
      setBranch: (chosen) => void dispatch(filterChosen({ branch: chosen })),
      setPeriod: (period) => void dispatch(filterChosen({ period: { period } })),
      setRange({ from, to }) {
        const problem = rangeProblem({ from, to });
        if (problem) throw new Error(problem);
        dispatch(filterChosen({ period: { period: 'custom', from, to } }));
      },
    }),
    [filter, branch, dispatch],
  );
}
