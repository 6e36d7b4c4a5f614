import type { ReactElement } from 'react';

import { subtractAmounts, type TargetProgress } from '@msd/domain';
import { FigureCard, paceRemark, TargetBar, targetText, Text, useFormat } from '@msd/ui';

export function TargetFigure({ progress }: { progress: TargetProgress }): ReactElement {
  const format = useFormat();
  const { target, targetSales, targetHidden } = progress;
  const toGo = target ? subtractAmounts(target, targetSales) : null;
  return (
    <FigureCard
      label={target ? `Of ${format.moneyWhole(target)} target` : 'Target'}
      value={targetText(format, progress)}
      remark={target === null && !targetHidden ? null : paceRemark(format, progress)}
    >
      {toGo !== null && (
        <Text variant="caption">{`${format.moneyWhole(Math.abs(toGo))} ${toGo > 0 ? 'to go' : 'above target'}`}</Text>
      )}
      <TargetBar progress={progress} bare />
    </FigureCard>
  );
}
