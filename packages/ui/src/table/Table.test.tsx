import { fireEvent, screen } from '@testing-library/react-native';

import { renderInKit, us } from '../../test/render';
import { SearchBox } from '../controls/SearchBox';
import { textWidth } from '../layout/textWidth';

import { columnWidths } from './columnWidths';
import { Table } from './Table';

const customers = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ id: `C${index}`, name: `Customer ${index}`, sales: index * 10 }));

const columns = [
  { title: 'Customer', sortKey: 'name', cell: (row) => row.name },
  { title: 'Sales', sortKey: 'sales', numeric: true, cell: (row) => us.money(row.sales), total: '$9,999.00' },
];
const table = (props) => (
  <Table label="Customers" columns={columns} rowKey={(row) => row.id} rows={customers(3)} {...props} />
);

// FlashList reports its first load on a timer.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([{ plain: true }, { plain: false }])('with plain $plain', (mode) => {
  test('rows come with their total', () => {
    renderInKit(table(mode));
    expect(screen.getAllByText(/^\$/).map(({ props }) => props.children)).toEqual([
      '$0.00',
      '$10.00',
      '$20.00',
      '$9,999.00',
    ]);
    expect(screen.getByText('Total')).toBeOnTheScreen();
  });

  test.each([
    ['name', 'Sales', '-sales'],
    ['-sales', 'Sales', 'sales'],
    ['sales', 'Sales', '-sales'],
    ['-sales', 'Customer', 'name'],
    ['name', 'Customer', '-name'],
  ])('sorted by %s, the %s header asks for %s', (sort, header, next) => {
    const onSort = jest.fn();
    renderInKit(table({ ...mode, sort, onSort }));
    fireEvent.press(screen.getByRole('button', { name: header }));
    expect(onSort).toHaveBeenCalledWith(next);
  });

  test('a row opens by a tap or by its named button, unless it cannot', () => {
    const onRowPress = jest.fn();
    renderInKit(table({ ...mode, onRowPress, canPress: (row) => row.id !== 'C0' }));
    fireEvent.press(screen.getByText('Customer 0'));
    fireEvent.press(screen.getByText('$10.00'));
    fireEvent.press(screen.getByRole('button', { name: 'Open Customer 2' }));
    expect(onRowPress.mock.calls.map(([row]) => row.id)).toEqual(['C1', 'C2']);
  });

  test('no rows give the empty state and no total', () => {
    renderInKit(table({ ...mode, rows: [] }));
    expect(screen.getByText('No matching records')).toBeOnTheScreen();
    expect(screen.queryByText('Total')).toBeNull();
  });
});

test('of 5,000 rows only those near the screen are drawn, with the total in view', () => {
  const onEndReached = jest.fn();
  renderInKit(table({ rows: customers(5000), onEndReached }));
  expect(screen.getAllByText(/^Customer \d/).length).toBeLessThan(60);
  expect(screen.getByText('$9,999.00')).toBeOnTheScreen();
  expect(onEndReached).not.toHaveBeenCalled();
});

test('the next page is asked for when the end is near', () => {
  const onEndReached = jest.fn();
  renderInKit(table({ rows: customers(20), onEndReached }));
  expect(onEndReached).toHaveBeenCalled();
});

test('what is typed above the table stays while its rows come and go', () => {
  const above = <SearchBox label="Search" value="" onSearch={() => {}} />;
  renderInKit(table({ above }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'halv');
  screen.rerender(table({ above, rows: [] }));
  screen.rerender(table({ above, rows: customers(500) }));
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('halv');
});

test('a number always has room, and a long name never takes over a phone', () => {
  const rows = [{ name: 'Consolidated Structural Steel Fabricators of the Upper Midwest', sales: -9_876_543_210.12 }];
  const [name, sales] = columnWidths([columns[0], { ...columns[1], width: 60 }], rows, {
    available: 390,
    fontScale: 2,
  });
  expect(name).toBeLessThan(390 / 2);
  expect(sales).toBeGreaterThan(textWidth('−$9,876,543,210.12', 28));
});
