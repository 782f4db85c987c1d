import * as v from 'valibot';
import type { TourRecord, ZonedTime } from '../domain/types';
import type { ProgressListener } from '../lib/ProgressListener';
import type { PickedFile } from '../services/FilePicker';
import type { FileSystem } from '../services/FileSystem';
import type { Services } from '../services/Services';
import { createWorkingDirectory, discardPaths } from '../services/temporaryFiles';
import { BackupError, type BackupErrorCode } from './BackupError';
import {
  assertFreeSpace,
  assertSizeLimit,
  FORMAT_VERSION,
  formatHeaderSchema,
  getTourFilePath,
  MANIFEST_FILE_NAME,
  manifestSchema,
  MAX_BACKUP_BYTES,
  MAX_JSON_FILE_BYTES,
  type Manifest,
} from './format';
import { tourRecordSchema } from './tourRecordSchema';

/** What restoring a validated backup adds. */
export interface RestorePlan {
  /** The extracted backup, which the caller deletes. */
  directory: string;
  createdAt: ZonedTime;
  newTourIds: string[];
  newPhotoCount: number;
  existingTourCount: number;
}

/** Extracts and validates a whole backup without writing to the database. */
export async function planRestore(
  services: Services,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const directory = await createWorkingDirectory(services);
  try {
    await extractBackup(services, file, directory);
    const { createdAt, tourIds } = await readManifest(services.fileSystem, directory);
    const newTourIds: string[] = [];
    const entityIds = new Set<string>();
    let newPhotoCount = 0;
    for (const [index, tourId] of tourIds.entries()) {
      const record = await readTour(services.fileSystem, directory, tourId);
      addEntityIds(entityIds, record);
      if (!(await services.repository.hasTour(tourId))) {
        newTourIds.push(tourId);
        newPhotoCount += record.photos.length;
      }
      onProgress((index + 1) / tourIds.length);
    }
    const existingTourCount = tourIds.length - newTourIds.length;
    return { directory, createdAt, newTourIds, newPhotoCount, existingTourCount };
  } catch (error) {
    await discardPaths(services, [directory]);
    throw error;
  }
}

export async function readTour(
  fileSystem: FileSystem,
  directory: string,
  tourId: string,
): Promise<TourRecord> {
  const json = await readJson(fileSystem, getTourFilePath(directory, tourId));
  const record = parseJson(tourRecordSchema, json, 'damaged');
  if (record.tour.id !== tourId) {
    throw new BackupError('damaged', `tourId=${tourId}, tour.id=${record.tour.id}`);
  }
  for (const { filePath } of record.photos) {
    if (!(await fileSystem.pathExists(`${directory}/${filePath}`))) {
      throw new BackupError('damaged', `missing filePath=${filePath}`);
    }
  }
  return record;
}

/** Throws for an id that an earlier tour has, which the database would reject mid-restore. */
function addEntityIds(entityIds: Set<string>, { stops, guests, photos }: TourRecord): void {
  for (const { id } of [...stops, ...guests, ...photos]) {
    if (entityIds.has(id)) {
      throw new BackupError('damaged', `repeated id=${id}`);
    }
    entityIds.add(id);
  }
}

async function extractBackup(
  services: Services,
  file: PickedFile,
  directory: string,
): Promise<void> {
  const { fileSystem, zipArchiver } = services;
  assertSizeLimit(file.sizeBytes ?? 0, MAX_BACKUP_BYTES);
  await assertFreeSpace(fileSystem, file.sizeBytes ?? 0);
  const zipPath = await file.copyToCache();
  try {
    const contentBytes = await zipArchiver
      .getUncompressedBytes(zipPath)
      .catch(rethrowAs(/\.zip$/i.test(file.name) ? 'damaged' : 'notBackup'));
    assertSizeLimit(contentBytes, MAX_BACKUP_BYTES);
    // The content is stored twice: extracted, and then in the database and the photo directory.
    await assertFreeSpace(fileSystem, 2 * contentBytes);
    await zipArchiver.extractZip(zipPath, directory).catch(rethrowAs('damaged'));
  } finally {
    await discardPaths(services, [zipPath]);
  }
}

async function readManifest(fileSystem: FileSystem, directory: string): Promise<Manifest> {
  const path = `${directory}/${MANIFEST_FILE_NAME}`;
  if (!(await fileSystem.pathExists(path))) {
    throw new BackupError('notBackup', `missing ${MANIFEST_FILE_NAME}`);
  }
  const json = await readJson(fileSystem, path);
  const { version } = parseJson(formatHeaderSchema, json, 'notBackup');
  if (version > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `version=${version}`);
  }
  return parseJson(manifestSchema, json, 'damaged');
}

async function readJson(fileSystem: FileSystem, path: string): Promise<unknown> {
  const sizeBytes = await fileSystem.getFileSize(path).catch(rethrowAs('damaged'));
  assertSizeLimit(sizeBytes, MAX_JSON_FILE_BYTES);
  return fileSystem
    .readText(path)
    .then((text): unknown => JSON.parse(text))
    .catch(rethrowAs('damaged'));
}

function parseJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  json: unknown,
  errorCode: BackupErrorCode,
): Output {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new BackupError(errorCode, `field=${v.getDotPath(issue)}, issue=${issue.type}`);
  }
  return result.output;
}

function rethrowAs(code: BackupErrorCode): (cause: unknown) => never {
  return cause => {
    throw new BackupError(code, String(cause));
  };
}
