export function printTable(rows: string[][]): void {
  const widthOf = (column: number): number => Math.max(...rows.map((row) => row[column]?.length ?? 0));
  const widths = rows[0]?.map((_heading, column) => widthOf(column)) ?? [];
  for (const row of rows) {
    const cells = widths.map((width, column) => row[column]?.padEnd(width));
    console.log(cells.join('  ').trimEnd());
  }
}
