import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { daysBetween, type IsoDate, type ProgressPoint } from '@msd/domain';

import { useFormat } from '../format/FormatProvider';
import { useColors } from '../theme/themes';

import { ChartFrame, type ChartProps } from './ChartFrame';
import type { DrawnSeries } from './keys';
import { known, linePath } from './scale';

interface ProgressChartProps extends ChartProps {
  /** An answer's `progress`. */
  points: readonly ProgressPoint[];
  /** The period's first day, where the totals start from nothing. */
  from: IsoDate;
}

/** Sales adding up day by day, against the target's dashed line where there is one. */
export function ProgressChart({ points, from, ...frame }: ProgressChartProps): ReactElement {
  const format = useFormat();
  const colors = useColors();
  const sales = points.map((point) => point.sales);
  const target = points.map((point) => point.target);
  const hasTarget = known(target).length > 0;
  const series: DrawnSeries[] = [
    { name: 'Sales', color: colors.series.current, mark: 'line', values: sales, format: format.money },
    ...(hasTarget
      ? [{ name: 'Target', color: colors.muted, mark: 'dashes' as const, values: target, format: format.moneyWhole }]
      : []),
  ];
  const daysTo = (date: IsoDate): number => daysBetween(from, date) + 1;
  const allDays = daysTo(points.at(-1)?.date ?? from);
  const latest = known(sales).length - 1;
  const now = points[latest];
  const summary = [
    `Sales so far: ${format.money(now?.sales)}.`,
    hasTarget && `Target so far: ${format.moneyWhole(now?.target)} of ${format.moneyWhole(target.at(-1))}.`,
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <ChartFrame
      {...frame}
      summary={summary}
      points={points.map(({ date }) => ({
        label: allDays > 366 ? format.monthShort(date, true) : format.monthDay(date),
        title: `By ${format.weekdayDate(date)}`,
      }))}
      positions={points.map(({ date }) => daysTo(date) / allDays)}
      series={series}
      axis={{ values: [...sales, ...target], format: format.moneyCompact }}
    >
      {({ x, y, left, top, bottom, picked }) => {
        const fromZero = (values: (number | null)[]): string =>
          linePath([0, ...values], (index) => (index === 0 ? left : x(index - 1)), y);
        const marked = picked ?? latest;
        const markedSales = sales[marked] ?? null;
        return (
          <>
            {picked !== null && <Line x1={x(picked)} x2={x(picked)} y1={top} y2={bottom} stroke={colors.outline} />}
            {now && <Path d={`${fromZero(sales)}V${y(0)}z`} fill={colors.series.current} fillOpacity={0.1} />}
            {hasTarget && (
              <Path d={fromZero(target)} fill="none" stroke={colors.muted} strokeWidth={1.25} strokeDasharray="4 4" />
            )}
            <Path
              d={fromZero(sales)}
              fill="none"
              stroke={colors.series.current}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {markedSales !== null && <Circle cx={x(marked)} cy={y(markedSales)} r={4} fill={colors.series.current} />}
          </>
        );
      }}
    </ChartFrame>
  );
}
