import type { ReactElement } from 'react';

import { AGED_AFTER_DAYS, AGED_SORTS } from '@msd/domain';
import { useSession } from '@msd/state';
import { Columns, EmptyState, Table, Text, Toolbar, useFormat, useIsNarrow } from '@msd/ui';

import { Screen, sortOf, useOpen, useRefreshControl, useScreenPages, useViewParams } from '../../frame';

import { agedColumns } from './components/agedColumns';
import { AgeProfile } from './components/AgeProfile';
import { Breakdown } from './components/Breakdown';
import { InventoryCards } from './components/InventoryCards';

const DEFAULT_SORT = '-value';
const AGED_TITLE = `Stock aged over ${AGED_AFTER_DAYS} days`;

export function InventoryScreen(): ReactElement {
  const [view, setView] = useViewParams();
  const sort = sortOf(view.sort, AGED_SORTS);
  const read = useScreenPages('inventory', { sort });
  const refreshControl = useRefreshControl(read);
  const seesTurns = useSession()?.role !== 'salesperson';
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const open = useOpen();

  return (
    <Screen title="Inventory" read={read} needs="stock_items" fill>
      {(answer) => (
        <Table
          label={AGED_TITLE}
          above={
            <>
              <InventoryCards answer={answer} seesTurns={seesTurns} />
              <Columns weights={[5, 3]} stackBelow={780}>
                <Breakdown answer={answer} />
                <AgeProfile answer={answer} />
              </Columns>
              <Toolbar end={<Text variant="caption">{format.count(answer.rowCount, 'item')}</Text>}>
                <Text variant="heading" role="heading" aria-level={2}>
                  {AGED_TITLE}
                </Text>
              </Toolbar>
            </>
          }
          columns={agedColumns(format, answer, isNarrow)}
          rows={answer.rows}
          rowKey={({ partId, branchId, uom }) => JSON.stringify([partId, branchId, uom])}
          sort={sort ?? DEFAULT_SORT}
          onSort={(next) => setView({ sort: next === DEFAULT_SORT ? undefined : next })}
          onRowPress={({ partId }) => open.part(partId)}
          empty={
            <EmptyState
              compact
              title="No aged stock"
              message={`Nothing on hand came in over ${AGED_AFTER_DAYS} days ago.`}
            />
          }
          onEndReached={read.loadMore}
          loadingMore={read.loadingMore}
          refreshControl={refreshControl}
        />
      )}
    </Screen>
  );
}
