import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button, Table, Text, useFormat } from '@msd/ui';

const FOLDED_ROWS = 5;

type ShortTableProps<Row> = ComponentProps<typeof Table<Row>> & {
  /** How many there are in all, where the server sends only the first. */
  rowCount?: number;
};

/** A table in a card that shows its first rows, and the others on request. */
export function ShortTable<Row>({ rows, rowCount = rows.length, ...table }: ShortTableProps<Row>): ReactElement {
  const format = useFormat();
  const [isUnfolded, setIsUnfolded] = useState(false);
  // A button in place of a single row would save no room.
  const folds = rows.length > FOLDED_ROWS + 1;
  const shown = folds && !isUnfolded ? rows.slice(0, FOLDED_ROWS) : rows;
  return (
    <>
      <Table {...table} plain rows={shown} />
      {shown.length === rows.length && rowCount > rows.length && (
        <Text variant="caption">{`The first ${format.number(rows.length)} of ${format.number(rowCount)}`}</Text>
      )}
      {folds && (
        <Button
          kind="plain"
          label={isUnfolded ? 'Show fewer' : `Show ${format.number(rows.length - FOLDED_ROWS)} more`}
          endIcon={isUnfolded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      )}
    </>
  );
}
