import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { renderInKit } from '../../test/render';
import { textWidth } from '../layout/textWidth';

import { BarChart } from './BarChart';
import { ProgressChart } from './ProgressChart';
import { placeLabels, roundScale } from './scale';

test('ticks are round', () => {
  expect(roundScale([7_600_000, 4_820_000], 2).ticks).toEqual([0, 4_000_000, 8_000_000]);
  expect(roundScale([-120, 380], 5).ticks).toEqual([-200, 0, 200, 400]);
  expect(roundScale([0, null], 4).ticks).toEqual([0]);
  expect(roundScale([22.6], 3, true).ticks).toEqual([0, 10, 20, 30]);
});

test('an axis holds zero and every value', () => {
  const amounts = fc.array(fc.integer({ min: -1e11, max: 1e11 }).map((cents) => cents / 100));
  fc.assert(
    fc.property(amounts, fc.integer({ min: 2, max: 5 }), fc.boolean(), (values, intervals, exact) => {
      const { ticks, share } = roundScale(values, intervals, exact);
      expect(ticks.some((tick) => tick === 0)).toBe(true);
      expect(ticks.length).toBeLessThanOrEqual(intervals + 1);
      expect(values.filter((value) => !(share(value) >= 0 && share(value) <= 1))).toEqual([]);
    }),
    { seed: 3 },
  );
});

test('labels never touch each other or leave the chart', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 120 }), fc.integer({ min: 200, max: 1200 }), (count, width) => {
      const labels = Array.from({ length: count }, (_, index) => `Mar ${index + 1}`);
      const placed = placeLabels(labels, (index) => ((index + 0.5) / count) * width, { width, fontSize: 11 });
      const edges = placed.flatMap(({ index, x }) =>
        [-1, 1].map((side) => x + (side * textWidth(labels[index], 11)) / 2),
      );
      expect(placed.length).toBeGreaterThan(0);
      expect([0, ...edges, width]).toEqual([0, ...edges, width].sort((a, b) => a - b));
    }),
    { seed: 4 },
  );
});

const months = [{ label: 'Jan' }, { label: 'Feb' }, { label: 'Mar', title: 'March 2025' }];
const bars = (
  <BarChart
    label="Sales by month"
    points={months}
    bars={[{ name: 'Sales', values: [100, -40, 1250.5] }]}
    line={{ name: 'Margin', values: [20, null, 22.6] }}
  />
);

test('a chart is summed up for screen readers, which can step through it', () => {
  renderInKit(bars);
  const chart = screen.getByLabelText(/^Sales by month\. Sales: from −\$40\.00 \(Feb\) to \$1,250\.50 \(March 2025\)/);
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ text: 'Jan, Sales $100.00, Margin 20.0%' });
});

test('a tap reads the nearest point, and another puts it away', () => {
  renderInKit(bars);
  const tapAtTheEnd = () =>
    fireEvent(screen.getByLabelText(/^Sales by month/), 'responderRelease', { nativeEvent: { locationX: 5000 } });
  tapAtTheEnd();
  expect(screen.getByText('$1,250.50')).toBeOnTheScreen();
  expect(screen.getByText('22.6%')).toBeOnTheScreen();
  tapAtTheEnd();
  expect(screen.queryByText('$1,250.50')).toBeNull();
});

test.each([[[]], [[0]], [[0, 0]], [[-5]], [[null, 3]]])('charts of %j draw real coordinates', (values) => {
  const points = values.map((sales, index) => ({ date: `2025-03-0${index + 1}`, label: 'Day', sales, target: null }));
  renderInKit(
    <>
      <BarChart label="Sales" points={points} bars={[{ name: 'Sales', values }]} line={{ name: 'Margin', values }} />
      <ProgressChart from="2025-03-01" points={points} />
    </>,
  );
  const paths = screen.UNSAFE_root.findAll(({ props }) => typeof props.d === 'string').map(({ props }) => props.d);
  expect(paths.length).toBeGreaterThan(0);
  expect(paths.join()).not.toMatch(/NaN|Infinity/);
});

test('progress is told against the target so far and in all', () => {
  const points = [
    { date: '2025-03-01', sales: 90, target: 100 },
    { date: '2025-03-02', sales: 250, target: 200 },
    { date: '2025-03-03', sales: null, target: 300 },
  ];
  renderInKit(<ProgressChart from="2025-03-01" points={points} />);
  expect(screen.getByLabelText('Sales so far: $250.00. Target so far: $200 of $300.')).toBeOnTheScreen();
});
