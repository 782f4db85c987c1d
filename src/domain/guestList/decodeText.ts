import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';
import { GuestListError } from './GuestListError';

/** The first bytes of zip (xlsx, ods, numbers, docx), xls, PDF, RTF, PNG and JPEG files. */
const DOCUMENT_SIGNATURES = [
  'PK\x03\x04',
  '\xd0\xcf\x11\xe0',
  '%PDF',
  '{\\rtf',
  '\x89PNG',
  '\xff\xd8\xff',
];

/** chardet takes about 20 ms per kilobyte on Hermes. */
const SAMPLE_BYTES = 8192;

export function decodeGuestListFile(bytes: Uint8Array): string {
  const prefix = String.fromCharCode(...bytes.subarray(0, 8));
  if (DOCUMENT_SIGNATURES.some(signature => prefix.startsWith(signature))) {
    throw new GuestListError('notText');
  }
  try {
    return legacyHookDecode(bytes, detect(getSample(bytes)) ?? undefined);
  } catch {
    throw new GuestListError('notText');
  }
}

/** Returns the bytes around the first one that is not ASCII. */
function getSample(bytes: Uint8Array): Uint8Array {
  const startIndex = Math.max(bytes.findIndex(byte => byte > 0x7f) - SAMPLE_BYTES / 2, 0);
  return bytes.subarray(startIndex, startIndex + SAMPLE_BYTES);
}
