import type { ReactElement } from 'react';

import type { StockAnswer } from '@msd/domain';
import { FilterChip, type Formatter, SearchBox, Stack, Text, Toolbar, useFormat, useIsNarrow } from '@msd/ui';

import { useViewParams } from '../../../frame';
import { OptionMenu } from '../../../frame/lists';

function summaryOf({ rowCount, overall }: StockAnswer, format: Formatter): string {
  if (rowCount !== overall.parts) return `${format.number(rowCount)} of ${format.count(overall.parts, 'part')}`;
  const { availableLb, partsAvailable } = overall;
  const available = availableLb === null ? format.number(partsAvailable) : format.tons(availableLb);
  return `${format.count(rowCount, 'part')} · ${available} available`;
}

export function StockFilters({ answer }: { answer: StockAnswer | undefined }): ReactElement {
  const [view, setView] = useViewParams();
  const format = useFormat();
  const isAvailableOnly = view.available === 'yes';
  return (
    <Stack>
      <SearchBox
        label="Search stock"
        placeholder={
          useIsNarrow()
            ? 'Size, grade, part or heat'
            : 'Size, grade or form, such as 1/4 A36 4x8, or a part, heat or tag number'
        }
        value={view.q ?? ''}
        onSearch={(q) => setView({ q })}
      />
      <Toolbar
        end={
          answer && (
            <Text variant="caption" role="status">
              {summaryOf(answer, format)}
            </Text>
          )
        }
      >
        <OptionMenu
          label="Form"
          all="All forms"
          options={answer?.forms}
          value={view.form}
          onChange={(form) => setView({ form })}
        />
        <OptionMenu
          label="Grade"
          all="All grades"
          options={answer?.grades}
          value={view.grade}
          onChange={(grade) => setView({ grade })}
        />
        <FilterChip
          label="Available only"
          selected={isAvailableOnly}
          onPress={() => setView({ available: isAvailableOnly ? undefined : 'yes' })}
        />
      </Toolbar>
    </Stack>
  );
}
