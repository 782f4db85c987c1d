import * as v from 'valibot';
import type { FileSystem } from '../services/FileSystem';
import { BackupError } from './BackupError';
import { idSchema, zonedTimeSchema } from './tourRecordSchema';

export const FORMAT_NAME = 'tutti-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';
export const TOUR_DIRECTORY_NAME = 'tours';

export const MAX_BACKUP_BYTES = 16 * 1024 ** 3;
/** A JSON file is read into memory whole. */
export const MAX_JSON_FILE_BYTES = 64 * 1024 ** 2;

/** The part of the manifest that every format version keeps. */
export const formatHeaderSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.number(),
});

export const manifestSchema = v.object({
  ...formatHeaderSchema.entries,
  version: v.literal(FORMAT_VERSION),
  createdAt: zonedTimeSchema,
  tourIds: v.pipe(
    v.array(idSchema),
    v.check(tourIds => new Set(tourIds).size === tourIds.length, 'tourIds has a repeated id'),
  ),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export function getTourFilePath(directory: string, tourId: string): string {
  return `${directory}/${TOUR_DIRECTORY_NAME}/${tourId}.json`;
}

export function assertSizeLimit(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new BackupError('tooLarge', `sizeBytes=${sizeBytes}, maxBytes=${maxBytes}`);
  }
}

export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new BackupError('storageFull', `freeBytes=${freeBytes}, requiredBytes=${requiredBytes}`);
  }
}
