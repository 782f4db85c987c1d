import type { Guest } from '../types';

export type GuestListEntry = Pick<Guest, 'name' | 'note' | 'keys'>;

export interface TableRow {
  /** One-based and counting empty rows, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

/** The column indexes whose cells are joined into each field. `key` has at most one. */
export interface ColumnMapping {
  name: number[];
  key: number[];
  note: number[];
}

export interface GuestTable {
  /** The rows that are not empty. */
  rows: TableRow[];
  hasHeader: boolean;
  /** The header's index in `rows`, if it has one. Rows above the header are a title. */
  headerIndex: number;
  columns: ColumnMapping;
}

export type RowIssue =
  | { type: 'missingName' | 'damagedKey' | 'extraCells' | 'totalRow'; rowNumber: number }
  | { type: 'repeatedKey'; rowNumber: number; firstRowNumber: number };
