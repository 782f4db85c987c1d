import type { GuestKey, KeyKind } from './types';

const MAX_KEY_LENGTH = 8192;

export type KeyRejection = 'empty' | 'tooLong' | 'randomUid';

const UPC_A_PATTERN = /^\d{12}$/;
/** ISO 14443-3 reserves 4-byte UIDs that start with 08 for ids that change on every read. */
const RANDOM_UID_PATTERN = /^08[0-9A-F]{6}$/;

/** Returns the one spelling of `payload` that is stored and compared. */
export function normalizeKey(kind: KeyKind, payload: string): string {
  // The iOS SQLite binding truncates a string at NUL.
  const key = payload.trim().replaceAll('\0', '\u2400');
  if (kind === 'nfc') {
    return key.replace(/[\s:-]/g, '').toUpperCase();
  }
  // Android reports a UPC-A code with 12 digits and iOS as EAN-13, with a leading zero.
  return UPC_A_PATTERN.test(key) ? `0${key}` : key;
}

/** Returns why a normalized key cannot identify a guest, or null when it can. */
export function getKeyRejection({ key, kind }: GuestKey): KeyRejection | null {
  if (key === '') {
    return 'empty';
  }
  if (key.length > MAX_KEY_LENGTH) {
    return 'tooLong';
  }
  if (kind === 'nfc' && RANDOM_UID_PATTERN.test(key)) {
    return 'randomUid';
  }
  return null;
}
