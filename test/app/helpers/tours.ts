import { buildSampleTour } from '../../../dev/sampleData/buildSampleTour';
import { applyTourChange } from '../../../src/domain/tourRecord';
import { resumeTour } from '../../../src/domain/tours';
import { createPhoto } from '../../../src/photos/photoFiles';

const DAY_MS = 86_400_000;

/** With `daysAgo: 1`, it ran on Friday 11 June 2027 from 09:00 to 10:46. */
const SAMPLE_TOUR = {
  title: 'Fjord walk',
  place: 'Flåm',
  groupSize: 3,
  mode: 'simple',
  stopNames: ['Pier', 'Waterfall'],
};

/** The codes of the guests whom the sample tour has in identified mode. */
export const TICKETS = { anna: '004417', bjorn: '004418', chloe: '004419' };

/** Stores the sample tour with its photo files and returns its record. */
export async function storeTour(
  services,
  { daysAgo = 1, photoCount = 0, isRunning = false, ...sample } = {},
) {
  const { clock, repository, generateId } = services;
  const startedAt = clock.getTime().timestamp - daysAgo * DAY_MS;
  let record = buildSampleTour({ ...SAMPLE_TOUR, ...sample }, startedAt, generateId);
  const tourId = record.tour.id;
  for (const path of writeImageFiles(services, photoCount)) {
    record = applyTourChange(record, {
      tourId,
      photos: [await createPhoto(services, tourId, path)],
    });
  }
  if (isRunning) {
    record = applyTourChange(record, resumeTour(record, clock.getTime()));
  }
  await repository.insertTour(record);
  return record;
}

/** Writes what a picker would hand over, and returns the paths. */
export function writeImageFiles({ fileSystem }, fileCount) {
  return Array.from({ length: fileCount }, (_, index) =>
    fileSystem.writeTemporaryFile(Uint8Array.of(index)),
  );
}

export function listPhotoFiles({ fileSystem }) {
  return [...fileSystem.files.keys()].filter(path => path.startsWith(fileSystem.documentDirectory));
}

export async function loadRunningRecord({ repository }) {
  return repository.loadTourRecord(await repository.findRunningTourId());
}

/** Makes a service's method reject until the returned spy is restored. */
export function failMethod(service, methodName) {
  return jest
    .spyOn(service, methodName)
    .mockRejectedValue(new Error(`I/O error: method=${methodName}`));
}
