import { getTourStart } from '../domain/tours';
import type { TourReport } from '../domain/types';
import { toIsoDate } from '../domain/zonedTime';
import type { Localization } from '../i18n/localization';
import type { ProgressListener } from '../lib/ProgressListener';
import { filterExistingPhotos, resolvePhotoPath } from '../photos/photoFiles';
import type { Services } from '../services/Services';
import type { ShareContent } from '../services/ShareSheet';
import { createWorkingDirectory, discardPaths } from '../services/temporaryFiles';
import { buildShareText } from './shareText';

/** Above either limit, receivers truncate or refuse a share, so it goes as one file. */
const MAX_INLINE_TEXT_LENGTH = 50_000;
const MAX_INLINE_PHOTO_COUNT = 30;
const TOUR_SEPARATOR = '\n\n———\n\n';

export interface ShareOptions {
  includesPhotos: boolean;
  localization: Localization;
  onProgress: ProgressListener;
}

interface ShareRequest extends ShareOptions {
  title: string;
  tourIds: string[];
  loadReport: (tourId: string) => Promise<TourReport | null>;
}

/** The files stay in the cache until the next launch, because a receiver may read them late. */
export async function prepareShareContent(
  services: Services,
  request: ShareRequest,
): Promise<ShareContent> {
  const workingDirectory = await createWorkingDirectory(services);
  try {
    return await writeShareContent(services, request, workingDirectory);
  } catch (error) {
    await discardPaths(services, [workingDirectory]);
    throw error;
  }
}

async function writeShareContent(
  services: Services,
  request: ShareRequest,
  workingDirectory: string,
): Promise<ShareContent> {
  const { fileSystem, zipArchiver, clock } = services;
  const { title } = request;
  const contentDirectory = `${workingDirectory}/content`;
  await fileSystem.createDirectory(contentDirectory);
  const { text, photoPaths } = await collectTours(services, request, contentDirectory);
  if (text.length <= MAX_INLINE_TEXT_LENGTH && photoPaths.length <= MAX_INLINE_PHOTO_COUNT) {
    return { title, text, filePaths: photoPaths };
  }

  const baseName = `tutti-tours-${toIsoDate(clock.getTime())}`;
  const textPath = `${contentDirectory}/${baseName}.txt`;
  await fileSystem.writeText(textPath, text);
  if (photoPaths.length === 0) {
    return { title, filePaths: [textPath] };
  }
  const zipPath = `${workingDirectory}/${baseName}.zip`;
  await zipArchiver.createZip(contentDirectory, zipPath);
  await discardPaths(services, [contentDirectory]);
  return { title, filePaths: [zipPath] };
}

/** Reads one tour at a time and copies its photos from file to file. */
async function collectTours(
  { fileSystem, clock }: Services,
  request: ShareRequest,
  directory: string,
) {
  const now = clock.getTime().timestamp;
  const texts: string[] = [];
  const photoPaths: string[] = [];
  for (const [index, tourId] of request.tourIds.entries()) {
    const report = await request.loadReport(tourId);
    if (report === null) {
      throw new Error(`Tour not found: tourId=${tourId}`);
    }
    texts.push(buildShareText(report, now, request.localization));
    const photos = request.includesPhotos ? report.photos : [];
    for (const photo of await filterExistingPhotos(fileSystem, photos)) {
      const path = `${directory}/${toIsoDate(getTourStart(report.tour))}-${photoPaths.length + 1}.jpg`;
      await fileSystem.copyFile(resolvePhotoPath(fileSystem, photo.filePath), path);
      photoPaths.push(path);
    }
    request.onProgress((index + 1) / request.tourIds.length);
  }
  return { text: texts.join(TOUR_SEPARATOR), photoPaths };
}
