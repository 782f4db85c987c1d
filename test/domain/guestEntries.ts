import { extractEntries } from '../../src/domain/guestList/extractEntries';
import { parseGuestTable } from '../../src/domain/guestList/parseTable';

export function createEntry(name, key = '', note = '') {
  return { name, note, keys: key === '' ? [] : [{ key, kind: 'qr' }] };
}

/** Returns the keys T1, T2 and so on. */
export function createKeys(keyCount) {
  return Array.from({ length: keyCount }, (_, index) => `T${index + 1}`);
}

export function readGuestList(text) {
  return extractEntries(parseGuestTable(text));
}

export const THREE_GUESTS = [
  createEntry('Ida', 'T1'),
  createEntry('Jon', 'T2'),
  createEntry('Kai', 'T3'),
];
