import { strToU8, zipSync } from 'fflate';
import { createEntry, readGuestList } from '../../../test/domain/guestEntries';
import { decodeGuestListFile } from './decodeText';

const TEXT = 'Name;Ticket\r\nJörg Brühl;007301\r\nSølvi Ålgård;007302\r\nHélène Carré;007305\r\n';

it.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
])('decodes %s', (_, buffer) => {
  expect(decodeGuestListFile(Uint8Array.from(buffer))).toBe(TEXT);
});

it.each([
  [
    'German CSV export in Windows-1252',
    'latin1',
    'Ausflug zum Gletscher;;;\r\n;;;\r\nNACHNAME;VORNAME;Ticket-Nr.;Kabine\r\nBrühl;Sølvi ;0073;412\r\n',
  ],
  ['Unicode text export', 'utf16le', '\ufeffNavn\tBillett\tLugar\r\nSølvi Brühl\t0073\t412\r\n'],
])("reads Excel's %s", (_, encoding, text) => {
  const bytes = Uint8Array.from(Buffer.from(text, encoding));

  const { entries } = readGuestList(decodeGuestListFile(bytes));

  expect(entries).toEqual([createEntry('Sølvi Brühl', '0073', '412')]);
});

it.each(['utf8', 'latin1'])('decodes %s whose first accent follows 12 KB of ASCII', encoding => {
  const text = 'Tom Hill;1\r\n'.repeat(1000) + TEXT;

  expect(decodeGuestListFile(Uint8Array.from(Buffer.from(text, encoding)))).toBe(text);
});

it.each([
  ['an xlsx workbook', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['an xls workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1)],
  ['a PDF', strToU8('%PDF-1.7\n')],
  ['an RTF document', strToU8('{\\rtf1 Ida}')],
  ['a web page', strToU8('<html><table><tr><td>Ida</td></tr></table></html>')],
  ['JSON', strToU8('[{"name":"Ida"}]')],
  ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16)],
  ['other binary data', Uint8Array.from({ length: 512 }, (_, index) => (index * 37) % 256)],
])('refuses %s as not text', (_, bytes) => {
  expect(() => readGuestList(decodeGuestListFile(bytes))).toThrow('code=notText');
});
