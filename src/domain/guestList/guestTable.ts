import type { ColumnMapping, GuestTable, TableRow } from './types';

export function getHeaderRow({ rows, hasHeader, headerIndex }: GuestTable): TableRow | undefined {
  return hasHeader ? rows[headerIndex] : undefined;
}

export function getDataRows({ rows, hasHeader, headerIndex }: GuestTable): TableRow[] {
  return hasHeader ? rows.slice(headerIndex + 1) : rows;
}

/** Returns the indexes of the columns that are not empty. */
export function listColumnIndexes(rows: TableRow[]): number[] {
  const columnCount = Math.max(0, ...rows.map(row => row.cells.length));
  return Array.from({ length: columnCount }, (_, index) => index).filter(index =>
    rows.some(row => row.cells[index]),
  );
}

/** Adds the column to `field`, or removes it. The key keeps only the newest column. */
export function toggleColumn(
  table: GuestTable,
  field: keyof ColumnMapping,
  columnIndex: number,
): GuestTable {
  const indexes = table.columns[field];
  const otherIndexes = field === 'key' ? [] : indexes.filter(index => index !== columnIndex);
  const nextIndexes = indexes.includes(columnIndex) ? otherIndexes : [...otherIndexes, columnIndex];
  return { ...table, columns: { ...table.columns, [field]: nextIndexes } };
}
