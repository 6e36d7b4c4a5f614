import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { IsoTime } from '@msd/domain';

import { sessionEnded, sessionOpened } from '../session/slice';

interface SyncState {
  foreground: boolean;
  /** Our backend answered the latest request that did not time out. */
  online: boolean;
  /** Goes up when the figures on show should be fetched again. */
  revision: number;
  /** Goes up when the figures held must never show again. Answers to earlier requests are then thrown away. */
  epoch: number;
  savedAt: IsoTime | null;
  saving: boolean;
}

const initialState: SyncState = { foreground: true, online: true, revision: 0, epoch: 0, savedAt: null, saving: false };

export const figuresDropped = createAction<'scopeChanged' | 'cleared'>('sync/figuresDropped');
export const syncRequested = createAction('sync/requested');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.foreground = payload;
    },
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    refreshRequested(state) {
      state.revision += 1;
    },
    savingChanged(state, { payload }: PayloadAction<Partial<Pick<SyncState, 'savedAt' | 'saving'>>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(figuresDropped, sessionOpened, sessionEnded), (state) => {
      state.epoch += 1;
      state.savedAt = null;
    }),
});

export const { foregroundChanged, onlineChanged, refreshRequested, savingChanged } = syncSlice.actions;
