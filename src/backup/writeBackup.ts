import { toIsoDate } from '../domain/zonedTime';
import type { ProgressListener } from '../lib/ProgressListener';
import { filterExistingPhotos, PHOTO_DIRECTORY_NAME, resolvePhotoPath } from '../photos/photoFiles';
import type { Services } from '../services/Services';
import { createWorkingDirectory, discardPaths } from '../services/temporaryFiles';
import {
  assertFreeSpace,
  assertSizeLimit,
  FORMAT_NAME,
  FORMAT_VERSION,
  getTourFilePath,
  MANIFEST_FILE_NAME,
  MAX_BACKUP_BYTES,
  MAX_JSON_FILE_BYTES,
  TOUR_DIRECTORY_NAME,
  type Manifest,
} from './format';

/** Zips every tour and lets the guide choose where to save it. Returns false when they cancel. */
export async function writeBackup(
  services: Services,
  onProgress: ProgressListener,
): Promise<boolean> {
  const workingDirectory = await createWorkingDirectory(services);
  try {
    const contentDirectory = `${workingDirectory}/content`;
    const manifest = await writeContent(services, contentDirectory, onProgress);
    const zipPath = `${workingDirectory}/${FORMAT_NAME}-${toIsoDate(manifest.createdAt)}.zip`;
    await services.zipArchiver.createZip(contentDirectory, zipPath);
    await discardPaths(services, [contentDirectory]);
    return await services.filePicker.exportFile(zipPath, 'application/zip');
  } finally {
    await discardPaths(services, [workingDirectory]);
  }
}

async function writeContent(
  services: Services,
  directory: string,
  onProgress: ProgressListener,
): Promise<Manifest> {
  const { repository, fileSystem, clock } = services;
  const runningTourId = await repository.findRunningTourId();
  const archivedTourIds = await repository.listArchivedTourIds();
  const tourIds = runningTourId === null ? archivedTourIds : [runningTourId, ...archivedTourIds];

  await fileSystem.createDirectory(`${directory}/${TOUR_DIRECTORY_NAME}`);
  await fileSystem.createDirectory(`${directory}/${PHOTO_DIRECTORY_NAME}`);
  let contentBytes = 0;
  for (const [index, tourId] of tourIds.entries()) {
    contentBytes += await writeTour(services, directory, tourId);
    // A backup that a restore would refuse is never written.
    assertSizeLimit(contentBytes, MAX_BACKUP_BYTES);
    // The zip needs as much space again as the content.
    await assertFreeSpace(fileSystem, contentBytes);
    onProgress((index + 1) / tourIds.length);
  }

  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: clock.getTime(),
    tourIds,
  };
  await fileSystem.writeText(`${directory}/${MANIFEST_FILE_NAME}`, JSON.stringify(manifest));
  return manifest;
}

/** Returns the number of bytes written. A photo whose file is missing is left out. */
async function writeTour(
  { repository, fileSystem }: Services,
  directory: string,
  tourId: string,
): Promise<number> {
  const record = await repository.loadTourRecord(tourId);
  if (record === null) {
    throw new Error(`Tour not found: tourId=${tourId}`);
  }
  const photos = await filterExistingPhotos(fileSystem, record.photos);
  for (const { filePath } of photos) {
    await fileSystem.copyFile(resolvePhotoPath(fileSystem, filePath), `${directory}/${filePath}`);
  }
  const tourFilePath = getTourFilePath(directory, tourId);
  await fileSystem.writeText(tourFilePath, JSON.stringify({ ...record, photos }));
  const tourFileBytes = await fileSystem.getFileSize(tourFilePath);
  assertSizeLimit(tourFileBytes, MAX_JSON_FILE_BYTES);
  return photos.reduce((totalBytes, photo) => totalBytes + photo.bytes, tourFileBytes);
}
