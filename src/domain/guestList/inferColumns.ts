import { listColumnIndexes } from './guestTable';
import type { ColumnMapping, TableRow } from './types';

const LIST_MARKER = /^(\d{1,3}\s*[.):-]\s*|\d{1,3}\s+|[-–—•*·]\s*)(?=\D)/;
const ROW_NUMBER = /^([1-9]\d{0,3})[.)]?$/;
const CHECKBOX = /^([☐☑☒]|\[[ x]?\])\s*/i;

/** Removes the number, bullet or checkbox of a typed list, as in "1. Anna" and "- Anna". */
export function stripListMarker(text: string): string {
  return text.replace(LIST_MARKER, '').replace(CHECKBOX, '');
}

export function isNameLike(cell: string): boolean {
  return !/[\d@]/.test(stripListMarker(cell));
}

/** Chooses the columns of a table without a header from their content. */
export function inferColumns(rows: TableRow[]): ColumnMapping {
  const columns = listColumnIndexes(rows)
    .map(index => ({
      index,
      cells: rows.map(row => row.cells[index] ?? '').filter(cell => cell !== ''),
    }))
    .filter(({ cells }) => !isRowNumbering(cells));

  const nameColumns = columns.filter(({ cells }) => isMajority(cells, isNameLike));
  const nameColumn = nameColumns[0] ?? columns[0];
  if (nameColumn === undefined) {
    return { name: [0], key: [], note: [] };
  }
  const isNameSplit =
    nameColumns[1]?.index === nameColumn.index + 1 && isMajority(nameColumn.cells, isSingleWord);
  const name = isNameSplit ? [nameColumn.index, nameColumn.index + 1] : [nameColumn.index];

  const otherColumns = columns.filter(({ index }) => !name.includes(index));
  const keyColumn = otherColumns.find(({ cells }) => isMajority(cells, isCodeLike));
  return {
    name,
    key: keyColumn === undefined ? [] : [keyColumn.index],
    note: otherColumns.filter(column => column !== keyColumn).map(({ index }) => index),
  };
}

export function isSingleWord(cell: string): boolean {
  return !stripListMarker(cell).includes(' ');
}

function isCodeLike(cell: string): boolean {
  return /\d/.test(cell) && !/[\s@]|^\+/.test(cell);
}

/** Numbers that ascend from 1. A deleted row leaves a gap. */
function isRowNumbering(cells: string[]): boolean {
  const numbers = cells.map(cell => Number(ROW_NUMBER.exec(cell)?.[1]));
  return numbers[0] === 1 && numbers.every((number, index) => number > (numbers[index - 1] ?? 0));
}

function isMajority(cells: string[], predicate: (cell: string) => boolean): boolean {
  return cells.filter(predicate).length * 2 > cells.length;
}
