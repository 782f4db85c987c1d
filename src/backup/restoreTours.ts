import { applyTourChange } from '../domain/tourRecord';
import { finishTour } from '../domain/tours';
import type { Photo, TourRecord } from '../domain/types';
import type { ProgressListener } from '../lib/ProgressListener';
import { copyIntoPhotoDirectory, discardPhotoFiles } from '../photos/photoFiles';
import type { Services } from '../services/Services';
import { readTour, type RestorePlan } from './readBackup';

/** Adds each new tour in its own transaction, so an interruption leaves only whole tours. */
export async function restoreTours(
  services: Services,
  plan: RestorePlan,
  onProgress: ProgressListener,
): Promise<void> {
  for (const [index, tourId] of plan.newTourIds.entries()) {
    const record = await readTour(services.fileSystem, plan.directory, tourId);
    await insertTour(services, plan, await archiveIfAnotherRuns(services, plan, record));
    onProgress((index + 1) / plan.newTourIds.length);
  }
}

/** The tour then ends at the time of the backup. */
async function archiveIfAnotherRuns(
  { repository }: Services,
  plan: RestorePlan,
  record: TourRecord,
): Promise<TourRecord> {
  if (record.tour.status === 'running' && (await repository.findRunningTourId()) !== null) {
    return applyTourChange(record, finishTour(record, plan.createdAt));
  }
  return record;
}

async function insertTour(
  services: Services,
  plan: RestorePlan,
  record: TourRecord,
): Promise<void> {
  const photos: Photo[] = [];
  try {
    for (const photo of record.photos) {
      const sourcePath = `${plan.directory}/${photo.filePath}`;
      photos.push({ ...photo, filePath: await copyIntoPhotoDirectory(services, sourcePath) });
    }
    await services.repository.insertTour({ ...record, photos });
  } catch (error) {
    await discardPhotoFiles(services, photos);
    throw error;
  }
}
