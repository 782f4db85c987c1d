import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { applyTourChange, createEmptyRecord, summarizeTour } from '../src/domain/tourRecord';
import { compareArchiveOrder, isInArchive } from '../src/domain/tours';

export function createInMemoryRepository() {
  const recordsById = new Map();
  let settings = DEFAULT_SETTINGS;

  const listRecords = () => [...recordsById.values()];
  const getTourId = record => record.tour.id;
  const listEntityIds = ({ tour, stops, guests, photos }) =>
    [tour, ...stops, ...guests, ...photos].map(entity => entity.id);
  const listArchivedRecords = () =>
    listRecords()
      .filter(record => isInArchive(record.tour))
      .sort((first, second) => compareArchiveOrder(first.tour, second.tour));

  const findRunningTourId = () =>
    listRecords().find(record => record.tour.status === 'running')?.tour.id ?? null;

  function storeRecord(record) {
    const { id, status } = record.tour;
    if (status === 'running' && ![null, id].includes(findRunningTourId())) {
      throw new Error(`Another tour is running: tourId=${id}`);
    }
    recordsById.set(id, record);
  }

  return {
    open: async () => {},
    loadSettings: async () => settings,
    async saveSettings(nextSettings) {
      settings = nextSettings;
    },

    async applyChange(change) {
      const record = recordsById.get(change.tourId) ?? createEmptyRecord(change.tour);
      storeRecord(applyTourChange(record, change));
    },
    async insertTour(record) {
      const storedIds = new Set(listRecords().flatMap(listEntityIds));
      if (listEntityIds(record).some(id => storedIds.has(id))) {
        throw new Error(`An id is stored already: tourId=${record.tour.id}`);
      }
      storeRecord(record);
    },
    async purgeTour(tourId) {
      recordsById.delete(tourId);
    },

    findRunningTourId: async () => findRunningTourId(),
    hasTour: async tourId => recordsById.has(tourId),
    loadTourRecord: async tourId => recordsById.get(tourId) ?? null,
    async loadTourReport(tourId) {
      const record = recordsById.get(tourId);
      return record ? { tour: record.tour, stops: record.stops, photos: record.photos } : null;
    },

    listArchivedTours: async ({ after, limit, requiresGuests }) =>
      listArchivedRecords()
        .filter(record => after === null || compareArchiveOrder(record.tour, after) > 0)
        .filter(record => !requiresGuests || record.guests.length > 0)
        .slice(0, limit)
        .map(record => summarizeTour(record.tour, record.stops)),
    listArchivedTourIds: async () => listArchivedRecords().map(getTourId),
    countArchivedTours: async () => listArchivedRecords().length,
    listDeletedTourIds: async () =>
      listRecords()
        .filter(record => record.tour.deletedAt !== null)
        .map(getTourId),
    listPhotoFilePaths: async () =>
      listRecords().flatMap(record => record.photos.map(photo => photo.filePath)),
  };
}
