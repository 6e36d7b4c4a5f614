import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordKind } from '@msd/domain';

import { sessionEnded } from '../session/slice';
import { figuresDropped } from '../sync/slice';

import type { Edit, Versions } from './types';

export interface RecordsState {
  /** A kind is absent until it has been read from the server or from storage. */
  confirmed: Partial<Record<RecordKind, Versions>>;
  /** Oldest first. */
  edits: Edit[];
}

const initialState: RecordsState = { confirmed: {}, edits: [] };

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsRestored: (_, { payload }: PayloadAction<RecordsState>) => payload,
    versionsConfirmed(state, { payload }: PayloadAction<{ kind: RecordKind; versions: Versions }>) {
      state.confirmed[payload.kind] = payload.versions;
    },
    editQueued(state, { payload }: PayloadAction<Edit>) {
      state.edits.push(payload);
    },
    editChanged(state, { payload }: PayloadAction<Edit>) {
      state.edits = state.edits.map((edit) => (edit.id === payload.id ? payload : edit));
    },
    editRemoved(state, { payload }: PayloadAction<string>) {
      state.edits = state.edits.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(figuresDropped, (state, { payload }) => {
        // Targets are the company's figures; the other kinds are the user's own.
        if (payload === 'scopeChanged') delete state.confirmed.targets;
      }),
});

export const { recordsRestored, versionsConfirmed, editQueued, editChanged, editRemoved } = recordsSlice.actions;
