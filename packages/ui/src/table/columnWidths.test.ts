import { columnWidths } from './columnWidths';

const COLUMNS = [180, 300, 300].map((width) => ({ title: 'A', width, cell: () => null }));

test.each([
  ['keep their width where the table fits', 812, 180],
  ['give way where that makes it fit', 780, 148],
  ['keep their width where it must scroll anyway', 700, 180],
])('names %s', (_when, available, names) => {
  expect(columnWidths(COLUMNS, [{}], { available, fontScale: 1, reserved: 32 })).toEqual([names, 300, 300]);
});
