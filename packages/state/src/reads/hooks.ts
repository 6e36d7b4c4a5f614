import { useCallback, useEffect, useState } from 'react';

import type { ReadAnswer, ReadName, ReadParams, ReadRequest } from '@msd/domain';

import { useAppSelector, useAppStore } from '../provider';
import { selectIsInUse } from '../rootState';
import { POLL_MS } from '../sync/syncLoop';

import { readKey } from './keys';
import { firstPageOf, isPage } from './pages';
import { type Fetch, type HeldRead, holdRead, keepFirstPage, selectRead, sendRead } from './readsApi';
import type { PagedReadName, PagedReadOptions, PagedReadResult, ReadOptions, ReadResult, ReadStatus } from './types';

const NONE: string[] = [];

function statusOf(held: HeldRead | undefined, online: boolean, isSettled: boolean): ReadStatus {
  if (!held) return 'loading';
  if (held.problem?.kind === 'forbidden') return 'forbidden';
  const problem = isSettled ? held.problem?.kind : undefined;
  if (!online || problem === 'offline') return held.entry ? 'offline' : 'notCached';
  return problem ?? (held.entry ? 'ready' : 'loading');
}

/** Runs `task`, and is true for as long as it runs for the current `id`. */
function useBusy(id: string): [boolean, (task: () => Promise<unknown>) => Promise<void>] {
  const [busyId, setBusyId] = useState<string | null>(null);
  // Ending here, in the render that brings the new id, spares the screen another when the task settles.
  if (busyId !== null && busyId !== id) setBusyId(null);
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

type Send = (fetch: Fetch) => Promise<HeldRead | undefined>;

/** A request that starts or ends changes nothing here unless it changes what is shown: each render is of a whole screen. */
function useHeldRead<Answer>(key: string, active: boolean): ReadResult<Answer> & { id: string; send: Send } {
  const { context } = useAppStore();
  const epoch = useAppSelector(({ sync }) => sync.epoch);
  const online = useAppSelector(({ sync }) => sync.online);
  const isWatched = useAppSelector(selectIsInUse) && active;
  const revision = useAppSelector(({ sync }) => (isWatched ? sync.revision : null));
  const held = useAppSelector((state) => selectRead(state, { epoch, key }).data);
  const isRetrying = useAppSelector((state) => !!held?.problem && selectRead(state, { epoch, key }).isLoading);
  const isRestored = held !== undefined;

  // A failure from an earlier visit is not reported: the request that this visit makes will tell.
  const id = `${epoch}/${key}`;
  const [failedIds, setFailedIds] = useState(NONE);
  const send = useCallback<Send>(
    async (fetch) => {
      const result = await sendRead(context, { epoch, key, fetch });
      if (result?.problem) setFailedIds((ids) => (ids.includes(id) ? ids : [...ids, id]));
      return result;
    },
    [context, epoch, key, id],
  );

  useEffect(() => holdRead(context, { epoch, key }), [context, epoch, key]);

  useEffect(() => {
    if (revision === null || !isRestored) return;
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout>;
    const poll = async (): Promise<void> => {
      const result = await send('refresh');
      // A request that was under way when the revision went up may have missed the change.
      if (isCurrent) timer = setTimeout(() => void poll(), result && result.revision < revision ? 0 : POLL_MS);
    };
    void poll();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      setFailedIds(NONE);
    };
  }, [revision, isRestored, send]);

  const [refreshing, track] = useBusy(id);
  const refresh = useCallback(() => track(() => send('refresh')), [track, send]);
  const status = statusOf(held, online, failedIds.includes(id) && !isRetrying);
  return {
    data: held?.entry?.payload as Answer | undefined,
    fetchedAt: held?.entry?.fetchedAt,
    status,
    message: status === 'failed' ? held?.problem?.message : undefined,
    refreshing,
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
  const { context } = useAppStore();
  const key = readKey(request);
  const { id, send, ...result } = useHeldRead<ReadAnswer<Name>>(key, active);
  const { data, fetchedAt, status } = result;
  const loaded = isPage(data) ? data.rows.length : 0;
  const hasMore = isPage(data) && firstPageOf(request).offset + loaded < data.rowCount;

  // Loading ends with the render that brings the rows: a list tells of each end only once, and may do so right then.
  const [loadingMore, track] = useBusy(`${id}/${loaded}`);
  const [pagedKey, setPagedKey] = useState<string | null>(null);
  const loadMore = useCallback(() => {
    if (!hasMore || loadingMore) return;
    setPagedKey(key);
    void track(() => send('more'));
  }, [hasMore, loadingMore, key, send, track]);
  // The next visit starts at the top, and should not have to refresh all that this one scrolled through.
  useEffect(() => (pagedKey === key ? () => keepFirstPage(context, key) : undefined), [context, key, pagedKey]);

  const epoch = useAppSelector(({ sync }) => sync.epoch);
  const family = `${epoch}/${readKey({ name, params: { ...params, q: undefined, sort: undefined } } as ReadRequest)}`;
  const [last, setLast] = useState({ family, data, fetchedAt });
  if (keepPrevious && status !== 'loading' && last.data !== data) setLast({ family, data, fetchedAt });
  const isPrevious = keepPrevious && status === 'loading' && last.family === family && last.data !== undefined;

  const shown = isPrevious ? { data: last.data, fetchedAt: last.fetchedAt, status: 'ready' as const } : {};
  return { ...result, ...shown, hasMore, loadingMore, loadMore, isPrevious };
}
