import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useFormat } from '../format/FormatProvider';
import { useColors } from '../theme/themes';
import type { Colors } from '../theme/tokens';

import { ChartFrame, type ChartPoint, type ChartProps, type Plot } from './ChartFrame';
import type { DrawnSeries } from './keys';
import { known, linePath } from './scale';

interface ChartSeries {
  name: string;
  /** One for each point. Null is a gap. */
  values: readonly (number | null)[];
  /** Navy for the present, pale blue for what it is compared with, or teal. In that order unless given. */
  color?: keyof Colors['series'];
}

interface BarChartProps extends ChartProps {
  /** What is shown, for screen readers: "Sales by month". */
  label: string;
  points: readonly ChartPoint[];
  /** Up to three, drawn side by side in this order. */
  bars: readonly ChartSeries[];
  /** A percentage on a second axis, such as margin. */
  line?: ChartSeries;
  /** The bars' values when read, and on the axis. Money unless given. */
  formatValue?: (value: number | null) => string;
  formatTick?: (value: number) => string;
}

const BAR_COLORS = ['current', 'prior', 'second'] as const;
const WIDEST_BAR = 28;

/** All of one series' bars as one path, each rounded at its far end. */
function barsPath({ x, y, slot }: Plot, values: ChartSeries['values'], position: number, count: number): string {
  const pitch = Math.min(WIDEST_BAR, (slot * 0.76) / count);
  const width = pitch > 4 ? pitch - 1 : pitch;
  return values
    .map((value, index) => {
      if (!value) return '';
      const left = x(index) + (position - count / 2) * pitch;
      const length = Math.max(1, Math.abs(y(value) - y(0)));
      const radius = Math.min(2, width / 2, length);
      const [rise, curve] = [-Math.sign(value) * (length - radius), -Math.sign(value) * radius];
      return `M${left} ${y(0)}v${rise}q0 ${curve} ${radius} ${curve}h${width - 2 * radius}q${radius} 0 ${radius} ${-curve}v${-rise}z`;
    })
    .join('');
}

function describe({ name, values, format }: DrawnSeries, points: readonly ChartPoint[]): string {
  const present = known(values);
  if (present.length === 0) return `${name}: none.`;
  const at = (value: number): string => {
    const point = points[values.indexOf(value)];
    return `${format(value)} (${point?.title ?? point?.label})`;
  };
  const [low, high] = [Math.min(...present), Math.max(...present)];
  return low === high ? `${name}: ${format(low)}.` : `${name}: from ${at(low)} to ${at(high)}.`;
}

/** Grouped bars, with an optional line on a second axis. */
export function BarChart({
  label,
  points,
  bars,
  line,
  formatValue,
  formatTick,
  ...frame
}: BarChartProps): ReactElement {
  const format = useFormat();
  const colors = useColors();
  const barSeries = bars.map(({ name, values, color }, index): DrawnSeries => ({
    name,
    values,
    color: colors.series[color ?? BAR_COLORS[index] ?? 'current'],
    mark: 'bar',
    format: formatValue ?? format.money,
  }));
  const lineSeries: DrawnSeries | undefined =
    line && known(line.values).length > 0
      ? { ...line, color: colors.series[line.color ?? 'line'], mark: 'line', format: format.percent }
      : undefined;
  const series = lineSeries ? [...barSeries, lineSeries] : barSeries;

  return (
    <ChartFrame
      {...frame}
      summary={[`${label}.`, ...series.map((each) => describe(each, points))].join(' ')}
      points={points}
      series={series}
      axis={{ values: bars.flatMap(({ values }) => values), format: formatTick ?? format.moneyCompact }}
      secondAxis={lineSeries && { values: lineSeries.values, format: (tick) => format.percent(tick, 0) }}
    >
      {(plot) => (
        <>
          {plot.picked !== null && (
            <Rect
              x={plot.x(plot.picked - 0.5)}
              y={plot.top}
              width={plot.slot}
              height={plot.bottom - plot.top}
              fill={colors.pressed}
            />
          )}
          {barSeries.map(({ name, values, color }, position) => (
            <Path key={name} d={barsPath(plot, values, position, bars.length)} fill={color} />
          ))}
          {lineSeries && (
            <G fill="none" strokeLinejoin="round" strokeLinecap="round">
              {/* A rim of the card's colour keeps the line clear of the bars that it crosses. */}
              <Path d={linePath(lineSeries.values, plot.x, plot.secondY)} stroke={colors.surface} strokeWidth={4} />
              <Path d={linePath(lineSeries.values, plot.x, plot.secondY)} stroke={lineSeries.color} strokeWidth={2} />
            </G>
          )}
          {plot.slot > 8 &&
            lineSeries?.values.map(
              (value, index) =>
                value !== null && (
                  <Circle
                    key={index}
                    cx={plot.x(index)}
                    cy={plot.secondY(value)}
                    r={index === plot.picked ? 4 : 2.5}
                    fill={lineSeries.color}
                  />
                ),
            )}
        </>
      )}
    </ChartFrame>
  );
}
