import { getKeyRejection, normalizeKey } from './guestKeys';

describe('normalizeKey', () => {
  it.each(['04a1b2c3', '04:A1:B2:C3', ' 04 a1 b2 c3\n'])('writes the UID %j as plain hex', uid => {
    expect(normalizeKey('nfc', uid)).toBe('04A1B2C3');
  });

  it('trims a payload', () => {
    expect(normalizeKey('qr', ' \t004417\r\n')).toBe('004417');
  });

  it('keeps the spelling of a payload', () => {
    expect(normalizeKey('qr', 'aB-c d:E')).toBe('aB-c d:E');
  });

  it('never truncates a payload', () => {
    expect(normalizeKey('qr', 'x'.repeat(9000))).toHaveLength(9000);
  });

  it('escapes NUL', () => {
    expect(normalizeKey('qr', 'A\0B\0')).toBe('A␀B␀');
  });

  it.each(['036000291452', '0036000291452'])('writes the UPC-A code %s as EAN-13', code => {
    expect(normalizeKey('qr', code)).toBe('0036000291452');
  });
});

describe('getKeyRejection', () => {
  it.each([
    [0, 'empty'],
    [1, null],
    [8192, null],
    [8193, 'tooLong'],
  ])('for a payload of %i characters is %s', (length, expectedRejection) => {
    expect(getKeyRejection({ kind: 'qr', key: 'x'.repeat(length) })).toBe(expectedRejection);
  });

  it.each([
    ['nfc', '08A1B2C3', 'randomUid'],
    ['nfc', '04A1B2C3', null],
    ['nfc', '08A1B2C3D4E5F6', null],
    ['qr', '08123456', null],
  ])('for the %s key %s is %s', (kind, key, expectedRejection) => {
    expect(getKeyRejection({ kind, key })).toBe(expectedRejection);
  });
});
