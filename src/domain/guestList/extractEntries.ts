import { getKeyRejection, normalizeKey } from '../guestKeys';
import type { GuestKey } from '../types';
import { getDataRows, getHeaderRow } from './guestTable';
import { stripListMarker } from './inferColumns';
import type { GuestListEntry, GuestTable, RowIssue, TableRow } from './types';

const TOTAL_ROW_PATTERN = /^(total|totalt|sum|summe|gesamt|insgesamt)[\s:]*(\d.*)?$/i;
/** Nothing, a ruled line, or a list marker alone. */
const NO_NAME_PATTERN = /^([-–—_=*•·`:]*|\d+[.)])$/;
/** What a spreadsheet leaves of a long number, such as 4.00638E+12. */
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const NO_VALUE_PATTERN = /^([-–—?]*|#?n\/a|null)$/i;
const NFC_UID_PATTERN = /^([0-9a-f]{2}:){3,}[0-9a-f]{2}$/i;

export interface ExtractedEntries {
  entries: GuestListEntry[];
  /** Every row that is left out or changed. */
  issues: RowIssue[];
}

export function extractEntries(table: GuestTable): ExtractedEntries {
  const header = getHeaderRow(table);
  const entries: GuestListEntry[] = [];
  const issues: RowIssue[] = [];
  const rowNumbersByKey = new Map<string, number>();

  function extractKeys(row: TableRow): GuestKey[] {
    const { rowNumber } = row;
    const code = getCells(row, table.columns.key).join('').replace(/^'/, '');
    if (NO_VALUE_PATTERN.test(code)) {
      return [];
    }
    const kind = NFC_UID_PATTERN.test(code) ? 'nfc' : 'qr';
    const key = normalizeKey(kind, code);
    if (ROUNDED_NUMBER_PATTERN.test(code) || getKeyRejection({ key, kind }) !== null) {
      issues.push({ type: 'damagedKey', rowNumber });
      return [];
    }
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber !== undefined) {
      issues.push({ type: 'repeatedKey', rowNumber, firstRowNumber });
      return [];
    }
    rowNumbersByKey.set(key, rowNumber);
    return [{ key, kind }];
  }

  // A list of several pages repeats its header.
  const guestRows = getDataRows(table).filter(row => row.cells.join() !== header?.cells.join());
  for (const row of guestRows) {
    const { rowNumber, cells } = row;
    const name = stripListMarker(joinText(getCells(row, table.columns.name), ' '));
    if (NO_NAME_PATTERN.test(name)) {
      issues.push({ type: 'missingName', rowNumber });
    } else if (row === guestRows.at(-1) && TOTAL_ROW_PATTERN.test(name)) {
      issues.push({ type: 'totalRow', rowNumber });
    } else {
      if (header !== undefined && cells.slice(header.cells.length).some(cell => cell !== '')) {
        issues.push({ type: 'extraCells', rowNumber });
      }
      const note = joinText(getCells(row, table.columns.note), ' · ');
      entries.push({ name, note, keys: extractKeys(row) });
    }
  }
  return { entries, issues };
}

function getCells(row: TableRow, columnIndexes: number[]): string[] {
  return columnIndexes.map(index => row.cells[index] ?? '').filter(cell => cell !== '');
}

function joinText(cells: string[], separator: string): string {
  return cells.join(separator).replace(/\s+/g, ' ').normalize('NFC');
}
