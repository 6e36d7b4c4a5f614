import { createSelector } from '@reduxjs/toolkit';

import { DEFAULT_PERIOD, type PeriodFilter, type PresetPeriod, type SalesFilter } from '@msd/domain';

import { selectPrefs } from '../records/selectors';
import type { RootState } from '../rootState';

const withinSession = ({ session }: RootState, branch: string | null | undefined): string | null =>
  typeof branch === 'string' && session.session?.branchIds.includes(branch) ? branch : null;

export const selectDefaultBranch = (state: RootState): string | null =>
  withinSession(state, selectPrefs(state)?.defaultBranchId);

export const selectDefaultPeriod = (state: RootState): PresetPeriod =>
  selectPrefs(state)?.defaultPeriod ?? DEFAULT_PERIOD;

export const selectBranch = (state: RootState): string | null =>
  state.filters.branch === undefined ? selectDefaultBranch(state) : withinSession(state, state.filters.branch);

const toFilter = (branch: string | null, period: PeriodFilter): SalesFilter => ({
  ...(branch === null ? {} : { branch }),
  ...(period.period === DEFAULT_PERIOD ? {} : period),
});

export const selectDefaultFilter = createSelector([selectDefaultBranch, selectDefaultPeriod], (branch, period) =>
  toFilter(branch, { period }),
);

export const selectFilter = createSelector(
  [selectBranch, ({ filters }: RootState) => filters.period, selectDefaultPeriod],
  (branch, chosen, period) => toFilter(branch, chosen ?? { period }),
);
