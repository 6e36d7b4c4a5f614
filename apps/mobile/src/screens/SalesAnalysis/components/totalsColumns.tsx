import {
  shownMarginChange,
  type ANALYSIS_SORTS,
  type ComparedSums,
  profitChange,
  type Named,
  percentChange,
  percentOf,
  type SalesAnalysisAnswer,
  type SalesDimension,
  salesChange,
} from '@msd/domain';
import { type Column, type Formatter, type Tone } from '@msd/ui';

import { DrillName } from '../../shared/DrillName';
import { sumsColumns } from '../../shared/sumsColumns';
import { GROUPING_LABELS } from '../drillPath';

type AnalysisSortKey = (typeof ANALYSIS_SORTS)[number];
type TotalsColumn = Column<Named & ComparedSums, AnalysisSortKey>;

/** The sorts whose columns are in one of the two sets alone. */
export const CHANGE_SORTS = ['prior', 'change', 'profitChange', 'marginChange'] as const;
export const TOTALS_SORTS = ['profit', 'weight', 'price'] as const;

const salesGrowth = ({ sales, prior }: ComparedSums): number | null => percentChange(sales, prior.sales);

function nameColumn(by: SalesDimension): TotalsColumn {
  const column = { title: GROUPING_LABELS[by], sortKey: 'name', grow: 12 } as const;
  return by === 'customer' || by === 'salesperson'
    ? { ...column, width: 190, cell: (row) => <DrillName kind={by} record={row} /> }
    : { ...column, strong: true, cell: ({ name }) => name };
}

export function totalsColumns(
  format: Formatter,
  { total, priorRange }: Pick<SalesAnalysisAnswer, 'total' | 'priorRange'>,
  { by, showsChange }: { by: SalesDimension; showsChange: boolean },
): TotalsColumn[] {
  const { sales, profit, margin, weight, price } = sumsColumns(format, total);
  const figure = (title: string, cell: (sums: ComparedSums) => string, sortKey?: AnalysisSortKey): TotalsColumn => ({
    title,
    cell,
    sortKey,
    numeric: true,
    total: cell(total),
  });
  const change = (
    title: string,
    sortKey: AnalysisSortKey,
    measure: (sums: ComparedSums) => number | null,
    write: (value: number | null) => string,
  ): TotalsColumn => ({
    ...figure(title, (sums) => write(measure(sums)), sortKey),
    tone(row): Tone {
      const value = measure(row) ?? 0;
      // What rounds to nothing has no sign, and so no colour.
      return write(value) === write(0) ? 'neutral' : value > 0 ? 'good' : 'bad';
    },
  });

  if (showsChange) {
    return [
      nameColumn(by),
      change('Sales change', 'change', (sums) => salesChange(sums, sums.prior), format.moneyChange),
      sales,
      figure(format.range(priorRange), ({ prior }) => format.money(prior.sales), 'prior'),
      change('Profit change', 'profitChange', (sums) => profitChange(sums, sums.prior), format.moneyChange),
      margin,
      change('Margin change', 'marginChange', (sums) => shownMarginChange(sums, sums.prior), format.points),
    ];
  }
  return [
    nameColumn(by),
    sales,
    change('Change', 'change', salesGrowth, format.change),
    figure('Share', (sums) => format.percent(percentOf(sums.sales, total.sales))),
    profit,
    margin,
    weight,
    price,
  ];
}
