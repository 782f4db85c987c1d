import { createGuestEntries, createGuestListCsv } from '../../dev/sampleData/guestNames';

export function createFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** Returns a CSV manifest with the names and ticket codes that it holds. */
export function createGuestList(guestCount, extraRows = []) {
  const entries = createGuestEntries(guestCount);
  return {
    file: createFile('manifest.csv', [createGuestListCsv(guestCount), ...extraRows].join('\n')),
    names: entries.map(entry => entry.name),
    codes: entries.map(entry => entry.keys[0].key),
  };
}
