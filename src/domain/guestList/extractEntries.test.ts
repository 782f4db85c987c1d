import { createEntry, readGuestList } from '../../../test/domain/guestEntries';
import { extractEntries } from './extractEntries';
import { toggleColumn } from './guestTable';
import { parseGuestTable } from './parseTable';

const FIRST_FOUR_ROWS = 'Fjord cruise\nName,Ticket\nIda,T1\n\n';

describe('issues', () => {
  it.each([
    [',T2', { type: 'missingName' }],
    ['---,---', { type: 'missingName' }],
    ['Jon,T1', { type: 'repeatedKey', firstRowNumber: 3 }],
    ['Jon,4.00638E+12', { type: 'damagedKey' }],
    ['Jon,08:A1:B2:C3', { type: 'damagedKey' }],
    ['Hill, Jon,T2', { type: 'extraCells' }],
    ['Total,1', { type: 'totalRow' }],
    ['Total: 1 guest', { type: 'totalRow' }],
  ])('report the fifth row "%s" as %j', (row, expectedIssue) => {
    const { issues } = readGuestList(FIRST_FOUR_ROWS + row);

    expect(issues).toEqual([{ ...expectedIssue, rowNumber: 5 }]);
  });
});

describe('codes', () => {
  it.each(['T1', '4.00638E+12', '', '-', 'n/a'])(
    'keep a guest whose code "%s" is unusable',
    code => {
      const { entries } = readGuestList(`${FIRST_FOUR_ROWS}Jon,${code}`);

      expect(entries).toEqual([createEntry('Ida', 'T1'), createEntry('Jon')]);
    },
  );

  it.each([
    ['04:a1:b2:c3', { key: '04A1B2C3', kind: 'nfc' }],
    ['036000291452', { key: '0036000291452', kind: 'qr' }],
  ])('spell %s as a read of it does', (code, expectedKey) => {
    const { entries } = readGuestList(`Name,Code\nIda,${code}`);

    expect(entries[0].keys).toEqual([expectedKey]);
  });
});

describe('a column that the guide chooses', () => {
  it.each([
    ['replaces the key column', 'key', 3, createEntry('Ida', 'B7', '412')],
    ['joins the note', 'note', 3, createEntry('Ida', 'T1', '412 · B7')],
    ['is dropped when it was chosen already', 'key', 1, createEntry('Ida', '', '412')],
  ])('%s', (_, field, columnIndex, expectedEntry) => {
    const table = parseGuestTable('Name,Ticket,Cabin,Booking\nIda,T1,412,B7');

    const { entries } = extractEntries(toggleColumn(table, field, columnIndex));

    expect(entries).toEqual([expectedEntry]);
  });
});
