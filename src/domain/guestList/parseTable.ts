import Papa from 'papaparse';
import { MAX_GUEST_LIST_BYTES, MAX_LISTED_GUEST_COUNT } from '../limits';
import { GuestListError } from './GuestListError';
import { getDataRows } from './guestTable';
import { matchHeader } from './headers';
import { inferColumns, isNameLike, isSingleWord } from './inferColumns';
import type { GuestTable, TableRow } from './types';

/** The comma is last because names and notes contain it most often. */
const DELIMITERS = ['\t', ';', '|', ','];
/** How many rows from the top are searched for the header. */
const HEADER_SEARCH_ROW_COUNT = 30;
/** Leaves room for titles, repeated headers and rows without a name. */
const MAX_ROW_COUNT = 2 * MAX_LISTED_GUEST_COUNT;
/** A control or private-use character, or the start of an HTML, XML or JSON document. */
const NOT_TEXT_PATTERN = /[^\s -\uffff]|[\ue000-\uefff]|^\s*(<[!?a-z]|[[{]\s*["{])/i;

interface Candidate {
  table: GuestTable;
  /** Higher for a delimiter that fits the text better. */
  score: number;
  brokenRowNumber: number | null;
}

/** Reads typed names or delimited text into a table, and chooses its header and columns. */
export function parseGuestTable(text: string): GuestTable {
  if (text.length > MAX_GUEST_LIST_BYTES) {
    throw new GuestListError('tooLarge');
  }
  if (NOT_TEXT_PATTERN.test(text)) {
    throw new GuestListError('notText');
  }
  // Excel starts some exports with a line such as "sep=;".
  const lines = text.replace(/\r\n?/g, '\n').replace(/^sep=.$/m, '');
  const { table, brokenRowNumber } = DELIMITERS.map(delimiter =>
    parseCandidate(lines, delimiter),
  ).reduce((best, candidate) => (candidate.score > best.score ? candidate : best));

  if (brokenRowNumber !== null) {
    throw new GuestListError('brokenQuote', brokenRowNumber);
  }
  if (getDataRows(table).length === 0) {
    throw new GuestListError('empty');
  }
  return table;
}

function parseCandidate(text: string, delimiter: string): Candidate {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cleanCell) }))
    .filter(row => row.cells.some(cell => cell !== ''));
  if (rows.length > MAX_ROW_COUNT || rows.some(row => row.cells.length > MAX_ROW_COUNT)) {
    throw new GuestListError('tooManyGuests');
  }
  const quoteError = errors.find(error => error.type === 'Quotes');
  const brokenRowNumber = quoteError === undefined ? null : (quoteError.row ?? 0) + 1;

  const splitRowShare = rows.filter(row => row.cells.length > 1).length / Math.max(rows.length, 1);
  const header = findHeader(rows);
  if (header !== undefined) {
    const table = { rows, hasHeader: true, headerIndex: header.index, columns: header.columns };
    // "Nr.;Name" names one column whether or not it is split, so splitting it wins the tie.
    return { table, score: 1 + header.matchCount + (header.isSplit ? 0.5 : 0), brokenRowNumber };
  }
  const guestRows = splitSingleLine(rows);
  const table = {
    rows: guestRows,
    hasHeader: false,
    headerIndex: 0,
    columns: inferColumns(guestRows),
  };
  return { table, score: splitRowShare > 0.5 ? splitRowShare : 0, brokenRowNumber };
}

/** Returns the row that names the most columns, since a title such as "Guests" can match too. */
function findHeader(rows: TableRow[]) {
  const headers = rows.slice(0, HEADER_SEARCH_ROW_COUNT).flatMap((row, index) => {
    const columns = matchHeader(row.cells, index === 0);
    if (columns === null) {
      return [];
    }
    const matchCount = columns.name.length + columns.key.length + columns.note.length;
    return [{ index, columns, matchCount, isSplit: row.cells.length > 1 }];
  });
  const maxMatchCount = Math.max(...headers.map(header => header.matchCount));
  return headers.find(header => header.matchCount === maxMatchCount);
}

/** Turns "Anna, Bjørn, Chloé" into one row per name. "Müller, Anna" stays one guest. */
function splitSingleLine(rows: TableRow[]): TableRow[] {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    return rows;
  }
  const names = row.cells.filter(cell => cell !== '');
  const isNameList = names.every(isNameLike) && (names.length > 2 || !names.some(isSingleWord));
  return isNameList ? names.map(name => ({ ...row, cells: [name] })) : rows;
}

/** Also unwraps quotes that follow a space, and ="004417", which keeps leading zeros in Excel. */
function cleanCell(cell: string): string {
  return cell
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .trim();
}
