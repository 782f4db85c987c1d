import type { Photo } from '../../src/domain/types';
import { createPhoto } from '../../src/photos/photoFiles';
import type { Services } from '../../src/services/Services';
import type { MemoryFileSystem } from '../standIns/memoryFileSystem';
import { buildSampleTour, type SampleTour } from './buildSampleTour';
import { drawLandscape } from './drawLandscape';

const DAY_MS = 24 * 60 * 60_000;
const SEASON_REPEAT_COUNT = 4;
const PHOTO_COUNTS = [3, 4, 1, 0, 2];

const SAMPLE_TOURS: SampleTour[] = [
  {
    title: 'Geiranger fjord day',
    place: 'Geiranger',
    groupSize: 48,
    mode: 'identified',
    stopNames: ['Cruise pier', 'Flydalsjuvet', 'Eagle Road', 'Dalsnibba'],
    shortStopIndex: 1,
    rating: 4,
    notes:
      'One guest stayed on the coach at Flydalsjuvet. Allow ten more minutes at Eagle Road next time.',
  },
  {
    title: 'Briksdal glacier hike',
    place: 'Olden',
    groupSize: 12,
    mode: 'simple',
    stopNames: ['Car park', 'Kleivafossen', 'Glacier lake', 'Mountain lodge', 'Car park'],
    rating: 4,
  },
  {
    title: 'Flåm railway',
    place: 'Flåm',
    groupSize: 42,
    mode: 'identified',
    stopNames: ['Flåm station', 'Kjosfossen', 'Myrdal', 'Vatnahalsen', 'Stegastein', 'Harbour'],
    shortStopIndex: 5,
    rating: 2,
    notes: 'One guest walked back to the ship alone and told the port agent.',
  },
  {
    title: 'Bryggen walk',
    place: 'Bergen',
    groupSize: 26,
    mode: 'simple',
    stopNames: ['Fish market', 'Bryggen', 'Rosenkrantz Tower'],
    rating: 3,
  },
  {
    title: 'Atlantic Road',
    place: 'Molde',
    groupSize: 48,
    mode: 'simple',
    stopNames: ['Quay', 'Varden', 'Bud', 'Askevågen', 'Storseisundet', 'Eldhusøya', 'Quay'],
    rating: 4,
  },
  { title: '', place: 'Ålesund', groupSize: 19, mode: 'simple', stopNames: ['', ''] },
];

/** Stores an invented season, with one tour every third day up to yesterday. */
export async function insertSampleTours(
  services: Services,
  fileSystem: MemoryFileSystem,
): Promise<void> {
  const firstStart = new Date().setUTCHours(7, 0, 0, 0) - DAY_MS;
  const season = Array.from({ length: SEASON_REPEAT_COUNT }, () => SAMPLE_TOURS).flat();
  for (const [index, sample] of season.entries()) {
    const record = buildSampleTour(sample, firstStart - 3 * index * DAY_MS, services.generateId);
    const photos: Photo[] = [];
    while (photos.length < (PHOTO_COUNTS[index] ?? 0)) {
      const path = fileSystem.writeTemporaryFile(drawLandscape(index + photos.length, 1600, 1200));
      photos.push(await createPhoto(services, record.tour.id, path));
    }
    await services.repository.insertTour({ ...record, photos });
  }
}
