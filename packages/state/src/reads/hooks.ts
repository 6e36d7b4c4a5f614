import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { IsoTime, Page, ReadAnswer, ReadName, ReadParams, ReadRequest } from '@msd/domain';

import { useAppSelector, useAppStore } from '../provider';
import { selectIsInUse } from '../rootState';
import { POLL_MS } from '../sync/syncLoop';

import { readKey } from './keys';
import { firstPageOf, isPage } from './pages';
import { type HeldRead, type ReadArgs, readsApi } from './readsApi';

/**
 * - `loading`: nothing to show yet.
 * - `ready`: `data` is there, from the cache or the server.
 * - `offline`: `data` is there, and the server can't be reached.
 * - `notCached`: offline with nothing saved.
 * - `slow`: no answer in 15 seconds; `data` is there if it was saved. It ends when a retry starts.
 * - `forbidden`: a 403; never any `data`.
 * - `failed`: see `message`; `data` is there if it was saved.
 */
export type ReadStatus = 'loading' | 'ready' | 'offline' | 'notCached' | 'slow' | 'forbidden' | 'failed';

export interface ReadResult<Answer> {
  /** Always the answer to these very parameters, for this user. */
  data: Answer | undefined;
  /** When the device got `data`. `data.refreshedAt` is when the server last read the ERP. */
  fetchedAt: IsoTime | undefined;
  status: ReadStatus;
  /** The cause, when `status` is `failed`. */
  message: string | undefined;
  /** A `refresh()` is under way. Polls don't set it, so it can drive a pull-to-refresh spinner. */
  refreshing: boolean;
  /** Any request for this read is under way. */
  fetching: boolean;
  /** Never rejects. */
  refresh(): Promise<void>;
}

export interface ReadOptions {
  /** The screen is on show. When false, it gets what is saved and nothing is fetched. True by default. */
  active?: boolean;
}

export interface PagedReadResult<Answer> extends ReadResult<Answer> {
  hasMore: boolean;
  loadingMore: boolean;
  /** Adds the next page to `data.rows`. Safe to call at any time, and often. */
  loadMore(): void;
  /** With `keepPrevious`: `data` is still that of the previous `q` or `sort`, and `status` is `ready`. */
  isPrevious: boolean;
}

export interface PagedReadOptions extends ReadOptions {
  /** While a new `q` or `sort` loads, keep the rows on show. A change to any other parameter never does. */
  keepPrevious?: boolean;
}

export type PagedReadName = { [Name in ReadName]: ReadAnswer<Name> extends Page<unknown> ? Name : never }[ReadName];

function statusOf(held: HeldRead | undefined, online: boolean, isSettled: boolean): ReadStatus {
  if (!held) return 'loading';
  const problem = held.problem?.kind;
  if (problem === 'forbidden') return problem;
  if (!online || problem === 'offline') return held.entry ? 'offline' : 'notCached';
  if (problem && isSettled) return problem;
  return held.entry ? 'ready' : 'loading';
}

/** Runs `task`, and is true for as long as it runs for the current `id`. */
function useBusy(id: string): [boolean, (task: () => Promise<unknown>) => Promise<void>] {
  const [busyId, setBusyId] = useState<string | null>(null);
  const track = useCallback(
    async (task: () => Promise<unknown>) => {
      setBusyId(id);
      await task();
      setBusyId((current) => (current === id ? null : current));
    },
    [id],
  );
  return [busyId === id, track];
}

type Fetch = (fetch: NonNullable<ReadArgs['fetch']>) => Promise<unknown>;

function useHeldRead<Answer>(key: string, active: boolean): ReadResult<Answer> & { id: string; send: Fetch } {
  const dispatch = useAppStore().redux.dispatch as ThunkDispatch<never, unknown, UnknownAction>;
  const epoch = useAppSelector(({ sync }) => sync.epoch);
  const online = useAppSelector(({ sync }) => sync.online);
  const isWatched = useAppSelector(selectIsInUse) && active;
  const revision = useAppSelector(({ sync }) => (isWatched ? sync.revision : null));
  const select = useMemo(() => readsApi.endpoints.read.select({ epoch, key }), [epoch, key]);
  const { data: held, isLoading, requestId } = useAppSelector((state) => select(state as never));
  const isRestored = held !== undefined;
  const fetching = isRestored && isLoading;

  const send = useCallback<Fetch>(
    async (fetch) => {
      const args = { epoch, key, fetch };
      // A request made while another is under way is answered by that one, which brings no new page.
      if (fetch === 'more') await dispatch(readsApi.util.getRunningQueryThunk('read', args));
      await dispatch(readsApi.endpoints.read.initiate(args, { subscribe: false, forceRefetch: true }));
    },
    [dispatch, epoch, key],
  );

  useEffect(() => dispatch(readsApi.endpoints.read.initiate({ epoch, key })).unsubscribe, [dispatch, epoch, key]);

  // A time-out or error from an earlier visit is not reported: the request that this visit makes will tell.
  const id = `${epoch}/${key}`;
  const [triedId, setTriedId] = useState<string | null>(null);
  useEffect(() => {
    if (!isWatched || !isRestored) return;
    let isCurrent = true;
    void send('refresh').then(() => isCurrent && setTriedId(id));
    return () => {
      isCurrent = false;
      setTriedId(null);
    };
  }, [isWatched, isRestored, id, send]);

  // A request that left before the revision went up may have missed the change, so another follows it.
  const isBehind = isRestored && held.revision !== revision;
  useEffect(() => {
    if (!isWatched || !isRestored || fetching) return;
    if (isBehind) return void send('refresh');
    const timer = setTimeout(() => void send('refresh'), POLL_MS);
    return () => clearTimeout(timer);
  }, [isWatched, isRestored, isBehind, fetching, requestId, send]);

  const [refreshing, track] = useBusy(id);
  const refresh = useCallback(() => track(() => send('refresh')), [track, send]);
  const status = statusOf(held, online, triedId === id && !fetching);
  return {
    data: held?.entry?.payload as Answer | undefined,
    fetchedAt: held?.entry?.fetchedAt,
    status,
    message: status === 'failed' ? held?.problem?.message : undefined,
    refreshing,
    fetching,
    refresh,
    id,
    send,
  };
}

/** Paints from the cache, refreshes behind it, and polls every 60 seconds while `active` and in the foreground. */
export function useRead<Name extends ReadName>(
  name: Name,
  params: ReadParams<Name>,
  { active = true }: ReadOptions = {},
): ReadResult<ReadAnswer<Name>> {
  return useHeldRead(readKey({ name, params } as ReadRequest), active);
}

/** `useRead` for a list: `data.rows` holds every page loaded so far, and they refresh together. */
export function usePagedRead<Name extends PagedReadName>(
  name: Name,
  params: ReadParams<Name>,
  { active = true, keepPrevious = false }: PagedReadOptions = {},
): PagedReadResult<ReadAnswer<Name>> {
  const request = { name, params } as ReadRequest;
  const { id, send, ...result } = useHeldRead<ReadAnswer<Name>>(readKey(request), active);
  const { data, fetchedAt, status } = result;
  const hasMore = isPage(data) && firstPageOf(request).offset + data.rows.length < data.rowCount;

  const [loadingMore, track] = useBusy(id);
  const loadMore = useCallback(() => {
    if (hasMore && !loadingMore) void track(() => send('more'));
  }, [hasMore, loadingMore, send, track]);

  const epoch = useAppSelector(({ sync }) => sync.epoch);
  const family = `${epoch}/${readKey({ name, params: { ...params, q: undefined, sort: undefined } } as ReadRequest)}`;
  const [last, setLast] = useState({ family, data, fetchedAt });
  if (keepPrevious && status !== 'loading' && last.data !== data) setLast({ family, data, fetchedAt });
  const isPrevious = keepPrevious && status === 'loading' && last.family === family && last.data !== undefined;

  const shown = isPrevious ? { data: last.data, fetchedAt: last.fetchedAt, status: 'ready' as const } : {};
  return { ...result, ...shown, hasMore, loadingMore, loadMore, isPrevious };
}
