import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query';

import { hasStatus, isOffline, isTimeout } from '@msd/api';
import type { ErpStatus, Page } from '@msd/domain';

import { type Account, type Context, serverTime } from '../context';

import { fetchRead, type ReadEntry, savedEntry } from './fetchRead';
import { requestOf } from './keys';
import { fetchMore, fetchRows, firstPageOf, isPage, type PageRange } from './pages';

const KEEP_IN_MEMORY_SECONDS = 300;

export interface ReadProblem {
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

export interface ReadArgs {
  epoch: number;
  key: string;
  /** Absent to read from storage alone. */
  fetch?: 'refresh' | 'more';
}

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
  const fetchPage = (range: PageRange): Promise<ErpStatus & Page<unknown>> =>
    fetchRead(context, account, key, range) as Promise<ErpStatus & Page<unknown>>;
  const list = held && isPage(held.payload) ? held.payload : null;

  let payload: ErpStatus;
  if (held && list && fetch === 'more') {
    const { answer, isWhollyNew } = await fetchMore(fetchPage, firstPage, list);
    if (!isWhollyNew) return { ...held, payload: answer };
    payload = answer;
  } else if (list && list.rows.length > firstPage.limit) {
    payload = await fetchRows(
      fetchPage,
      firstPage.offset,
      Math.ceil(list.rows.length / firstPage.limit) * firstPage.limit,
    );
  } else {
    const entry = { key, payload: await fetchRead(context, account, key), fetchedAt: serverTime(context) };
    void account.cache.put(entry);
    return entry;
  }
  const entry = { key, payload, fetchedAt: serverTime(context) };
  void account.cache.put({
    ...entry,
    payload: { ...payload, rows: isPage(payload) && payload.rows.slice(0, firstPage.limit) },
  });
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

function heldRead(context: Context, args: ReadArgs): HeldRead | undefined {
  return readsApi.endpoints.read.select(args)(context.getState() as never).data;
}

/** Holds in memory the reads that screens use, and lets one request at a time serve all users of a read. */
export const readsApi = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery(),
  keepUnusedDataFor: KEEP_IN_MEMORY_SECONDS,
  endpoints: (build) => ({
    read: build.query<HeldRead, ReadArgs>({
      serializeQueryArgs: ({ queryArgs: { epoch, key } }) => `${epoch}/${key}`,
      queryFn: async (args, { extra }): Promise<{ data: HeldRead }> => ({
        data: await load(extra as Context, args, heldRead(extra as Context, args)),
      }),
    }),
  }),
});

/** Passes what the quiet saving found on to a screen that holds the same read. Null is a 403. */
export function shareWithScreens(context: Context, key: string, entry: ReadEntry | null): void {
  const args = { epoch: context.getState().sync.epoch, key };
  const shown = heldRead(context, args)?.entry;
  const hasMorePages = isPage(shown?.payload) && shown.payload.rows.length > firstPageOf(requestOf(key)).limit;
  if (entry && hasMorePages) return;
  const problem: ReadProblem | null = entry ? null : { kind: 'forbidden', message: '' };
  context.dispatch(
    readsApi.util.updateQueryData('read', args, (held) => void Object.assign(held, { entry, problem })) as never,
  );
}
