import { useState } from 'react';

import type { ReadAnswer } from '@msd/domain';
import { useFilters, useRead, useSession } from '@msd/state';

import { type ScreenRead, useScreenRead } from '../../frame';

/**
 * Without an id the server shows the period's top seller, which is the read saved for offline.
 * That person stays on show when the period changes, even if someone else leads it, and opens offline by id too.
 */
export function useShownSalesperson(askedId: string | undefined): ScreenRead<ReadAnswer<'salesperson360'>> {
  const session = useSession();
  const { filter, branch, period, range } = useFilters();
  const periodKey = JSON.stringify([period, range]);
  const [first, setFirst] = useState<{ id: string; branch: string | null; periodKey: string }>();
  const keptId = first?.branch === branch && first.periodKey !== periodKey ? first.id : undefined;
  const id = askedId ?? keptId;
  const isOwn = session?.role === 'salesperson' && id === session.salespersonId;
  const read = useScreenRead('salesperson360', { id: isOwn ? undefined : id });

  const saved = useRead('salesperson360', filter, { active: false }).data;

  const shownId = read.data?.salesperson?.id;
  if (id === undefined && shownId !== undefined && (first?.id !== shownId || first.branch !== branch)) {
    setFirst({ id: shownId, branch, periodKey });
  }
  const isSaved = read.status === 'notCached' && id !== undefined && saved?.salesperson?.id === id;
  return isSaved ? { ...read, data: saved, status: 'offline' } : read;
}
