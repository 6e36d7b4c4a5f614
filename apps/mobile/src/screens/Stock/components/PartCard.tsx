import { memo, type ReactElement } from 'react';

import type { StockRow } from '@msd/domain';
import { StatusChip, Text } from '@msd/ui';

import { RecordCard } from '../../../frame/lists';
import { FavoriteButton } from '../../Favorites';

import { BranchStockRows } from './BranchStockRows';

const NUMBER_KINDS = { heat: 'Heat', tag: 'Tag' };

interface PartCardProps {
  part: StockRow;
  isOpen: boolean;
  onOpen: (partId: string) => void;
}

/** Memoized, since the last results stay on show while the next search is typed. */
export const PartCard = memo(function PartCard({ part, isOpen, onOpen }: PartCardProps): ReactElement {
  const about = [part.description, part.partId].filter((text) => text && text !== part.name).join(' · ');
  const details = (
    <>
      {about !== '' && <Text variant="caption">{about}</Text>}
      {part.foundBy.map(({ kind, number }) => (
        <StatusChip key={kind + number} tone="info" label={`${NUMBER_KINDS[kind]} ${number}`} />
      ))}
    </>
  );
  return (
    <RecordCard
      title={part.name}
      details={details}
      opens="Lots and tags"
      action={<FavoriteButton kind="part" refId={part.partId} compact />}
      isOpen={isOpen}
      onOpen={() => onOpen(part.partId)}
    >
      <BranchStockRows part={part} />
    </RecordCard>
  );
});
