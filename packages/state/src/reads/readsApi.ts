import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, QueryStatus } from '@reduxjs/toolkit/query';

import { hasStatus, isOffline, isTimeout } from '@msd/api';
import type { ErpStatus, Page } from '@msd/domain';

import { type Account, type Context, serverTime } from '../context';
import type { RootState } from '../rootState';

import { fetchRead, type ReadEntry, savedEntry } from './fetchRead';
import { requestOf } from './keys';
import { fetchMore, fetchRows, firstPageOf, isPage, onlyFirstPage, type PageRange } from './pages';
import { keepRows, keepUnchanged } from './sharing';

const KEEP_IN_MEMORY_SECONDS = 300;

interface ReadProblem {
  kind: 'offline' | 'slow' | 'forbidden' | 'failed';
  message: string;
}

/** A failed refresh still has figures to show, so a problem is part of the data and never a query error. */
export interface HeldRead {
  entry: ReadEntry | null;
  problem: ReadProblem | null;
  /** The store's revision when the request left. */
  revision: number;
}

export type Fetch = 'refresh' | 'more';

interface ReadArgs {
  epoch: number;
  key: string;
  /** Absent to read from storage alone. */
  fetch?: Fetch;
}

type ReadsState = { reads: { queries: Partial<Record<string, { status: QueryStatus; data?: unknown }>> } };

const memoryKey = ({ epoch, key }: ReadArgs): string => `${epoch}/${key}`;

function problemOf(error: unknown): ReadProblem {
  const message = error instanceof Error ? error.message : String(error);
  if (isOffline(error)) return { kind: 'offline', message };
  if (isTimeout(error)) return { kind: 'slow', message };
  return { kind: hasStatus(error, 403) ? 'forbidden' : 'failed', message };
}

async function fetchEntry(
  context: Context,
  account: Account,
  { key, fetch }: ReadArgs,
  held: ReadEntry | null,
): Promise<ReadEntry> {
  const firstPage = firstPageOf(requestOf(key));
  const list = held && isPage(held.payload) ? held.payload : null;
  async function fetchPage(range?: PageRange): Promise<ErpStatus & Page<unknown>> {
    const page = (await fetchRead(context, account, key, range)) as ErpStatus & Page<unknown>;
    return list ? keepRows(list.rows, page, (range ?? firstPage).offset - firstPage.offset) : page;
  }

  let payload: ErpStatus;
  if (held && list && fetch === 'more') {
    const { answer, isWhollyNew } = await fetchMore(fetchPage, firstPage, list);
    if (!isWhollyNew) return { ...held, payload: answer };
    payload = answer;
  } else if (list && list.rows.length > firstPage.limit) {
    const pages = Math.ceil(list.rows.length / firstPage.limit);
    payload = await fetchRows(fetchPage, firstPage.offset, pages * firstPage.limit);
  } else {
    payload = await fetchPage();
  }
  const entry = { key, payload: keepUnchanged(held?.payload, payload), fetchedAt: serverTime(context) };
  void account.cache.put({ ...entry, payload: onlyFirstPage(payload, firstPage) });
  return entry;
}

async function load(context: Context, args: ReadArgs, held: HeldRead | undefined): Promise<HeldRead> {
  const { account, visibleRequests } = context;
  const { revision, epoch } = context.getState().sync;
  if (!account || epoch !== args.epoch) return { entry: null, problem: null, revision };
  if (!args.fetch) {
    const entry = await savedEntry(context, account, args.key);
    if (entry) void account.cache.touch(args.key);
    return { entry, problem: null, revision };
  }

  const request = fetchEntry(context, account, args, held?.entry ?? null);
  visibleRequests.add(request);
  try {
    return { entry: await request, problem: null, revision };
  } catch (error) {
    const problem = problemOf(error);
    // The quiet saving may have brought newer figures, or a 403, while this request was under way.
    const entry = problem.kind === 'forbidden' ? null : (heldRead(context, args)?.entry ?? null);
    return { entry, problem, revision };
  } finally {
    visibleRequests.delete(request);
  }
}

export function selectRead(state: RootState, args: ReadArgs): { data?: HeldRead; isLoading: boolean } {
  const query = (state as RootState & ReadsState).reads.queries[memoryKey(args)];
  return { data: query?.data as HeldRead | undefined, isLoading: query?.status === QueryStatus.pending };
}

const heldRead = ({ getState }: Context, args: ReadArgs): HeldRead | undefined => selectRead(getState(), args).data;

/** Holds in memory the reads that screens use, and lets one request at a time serve all users of a read. */
export const readsApi = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery(),
  keepUnusedDataFor: KEEP_IN_MEMORY_SECONDS,
  endpoints: (build) => ({
    read: build.query<HeldRead, ReadArgs>({
      // It matches rows by their place, and all at once. See sharing.ts.
      structuralSharing: false,
      serializeQueryArgs: ({ queryArgs }) => memoryKey(queryArgs),
      queryFn: async (args, { extra }): Promise<{ data: HeldRead }> => ({
        data: await load(extra as Context, args, heldRead(extra as Context, args)),
      }),
    }),
  }),
});

const thunks = ({ dispatch }: Context): ThunkDispatch<never, unknown, UnknownAction> => dispatch as never;

/** Brings a read from storage into memory, and keeps it there until the function returned is called. */
export const holdRead = (context: Context, args: ReadArgs): (() => void) =>
  thunks(context)(readsApi.endpoints.read.initiate(args)).unsubscribe;

export async function sendRead(context: Context, args: ReadArgs): Promise<HeldRead | undefined> {
  const dispatch = thunks(context);
  // A request made while another is under way is answered by that one, which brings no new page.
  if (args.fetch === 'more') await dispatch(readsApi.util.getRunningQueryThunk('read', args));
  return (await dispatch(readsApi.endpoints.read.initiate(args, { subscribe: false, forceRefetch: true }))).data;
}

function changeHeld(context: Context, key: string, change: (held: HeldRead) => Partial<HeldRead>): void {
  const args = { epoch: context.getState().sync.epoch, key };
  const held = heldRead(context, args);
  if (held) thunks(context)(readsApi.util.updateQueryData('read', args, () => ({ ...held, ...change(held) })));
}

export function keepFirstPage(context: Context, key: string): void {
  changeHeld(context, key, ({ entry }) => ({
    entry: entry && { ...entry, payload: onlyFirstPage(entry.payload, firstPageOf(requestOf(key))) },
  }));
}

/** Passes what the quiet saving found on to a screen that holds the same read. Null is a 403. */
export function shareWithScreens(context: Context, key: string, entry: ReadEntry | null): void {
  changeHeld(context, key, ({ entry: shown }) => {
    if (!entry) return { entry, problem: { kind: 'forbidden', message: '' } };
    const hasMorePages = isPage(shown?.payload) && shown.payload.rows.length > firstPageOf(requestOf(key)).limit;
    return hasMorePages ? {} : { entry, problem: null };
  });
}
