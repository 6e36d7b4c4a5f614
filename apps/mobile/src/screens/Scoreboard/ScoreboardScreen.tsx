import type { ReactElement } from 'react';

import {
  earlier,
  isCatchAllId,
  monthEnd,
  paceMark,
  type ReadAnswer,
  SCOREBOARD_GROUPINGS,
  SCOREBOARD_SORTS,
  type ScoreboardRow,
  workingDays,
} from '@msd/domain';
import { useFilters, useSession } from '@msd/state';
import { Breadcrumbs, SegmentedControl, Table, Text, Toolbar, uncostedText, useFormat, useIsNarrow } from '@msd/ui';

import { oneOf, Screen, sortOf, useOpen, useRefreshControl, useScreenPages, useViewParams } from '../../frame';
import { useDrillDown } from '../shared/useDrillDown';

import { scoreboardColumns } from './components/columns';
import { TotalCards } from './components/TotalCards';

const GROUPINGS = [
  { value: 'salesperson', label: 'Salespeople' },
  { value: 'branch', label: 'Branches' },
] as const;
const DEFAULT_SORT = '-sales';

/** Targets run to the end of the month, in a quarter or a year too. */
function workingDayNote({ period, range, today }: ReadAnswer<'scoreboard'>): string | null {
  if (period === 'today' || period === 'custom') return null;
  const elapsed = workingDays({ from: range.from, to: earlier(range.to, today) });
  return elapsed === 0
    ? null
    : `working day ${elapsed} of ${workingDays({ from: range.from, to: monthEnd(range.to) })}`;
}

export function ScoreboardScreen(): ReactElement {
  const format = useFormat();
  const open = useOpen();
  const drill = useDrillDown();
  const isNarrow = useIsNarrow();
  const session = useSession();
  const filters = useFilters();
  const [view, setView] = useViewParams();

  const comparesBranches = session?.role !== 'salesperson';
  // A branch picked in the top bar takes over from the one that was drilled into.
  const inBranch = session?.branches.find(({ id }) => id === view.inBranch && (filters.branch ?? id) === id);
  const by = (comparesBranches && !inBranch && oneOf(view.by, SCOREBOARD_GROUPINGS)) || 'salesperson';
  const sort = sortOf(view.sort, SCOREBOARD_SORTS) ?? DEFAULT_SORT;
  const read = useScreenPages('scoreboard', {
    by: by === 'branch' ? by : undefined,
    sort: sort === DEFAULT_SORT ? undefined : sort,
    ...(inBranch && { branch: inBranch.id }),
  });
  const refreshControl = useRefreshControl(read);

  function openRow({ id }: ScoreboardRow): void {
    if (by === 'branch') drill.down({ inBranch: id, sort: view.sort });
    else open.salesperson(id);
  }

  const grouping = inBranch ? (
    <Breadcrumbs
      steps={[
        { label: 'Branches', onPress: () => drill.up({ by: 'branch' }, (earlierView) => !earlierView.inBranch) },
        { label: inBranch.name },
      ]}
    />
  ) : (
    <SegmentedControl
      label="Rank"
      options={GROUPINGS}
      value={by}
      stretch={isNarrow}
      onChange={(chosen) => setView({ by: chosen === 'branch' ? chosen : undefined, inBranch: undefined })}
    />
  );

  return (
    <Screen
      title={inBranch ? `Scoreboard: ${inBranch.name}` : 'Scoreboard'}
      read={read}
      note={workingDayNote}
      skeleton="dashboard"
      fill
    >
      {(scoreboard) => {
        const { rows, total } = scoreboard;
        const notes = [
          [total, ...rows].some((row) => paceMark(row) !== null) && 'The tick on a bar marks today’s pace.',
          comparesBranches &&
            by === 'salesperson' &&
            total.target !== null &&
            'The total is set against branch targets.',
          uncostedText(format, total),
        ].filter(Boolean);
        return (
          <Table
            label={by === 'branch' ? 'Branches' : 'Salespeople'}
            columns={scoreboardColumns(format, by === 'branch' ? 'Branch' : 'Salesperson', scoreboard)}
            rows={rows}
            rowKey={({ id }) => id}
            rowName={({ name }) => name}
            sort={sort}
            onSort={(next) => setView({ sort: next === DEFAULT_SORT ? undefined : next })}
            onRowPress={openRow}
            canPress={({ id }) => !isCatchAllId(id)}
            onEndReached={read.loadMore}
            loadingMore={read.loadingMore}
            refreshControl={refreshControl}
            above={
              <>
                <TotalCards scoreboard={scoreboard} />
                {comparesBranches && <Toolbar>{grouping}</Toolbar>}
              </>
            }
            below={notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
          />
        );
      }}
    </Screen>
  );
}
