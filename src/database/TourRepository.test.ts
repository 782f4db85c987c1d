import { buildRecord } from '../../test/domain/buildRecord';
import { createInMemoryRepository } from '../../test/inMemoryRepository';
import { createTestSqlDriver } from '../../test/sqliteDriver';
import { createSqliteRepository } from './sqliteRepository';

const RECORD = buildRecord('a');
const [STOP] = RECORD.stops;
const [EVENT] = RECORD.eventsByStopId[STOP.id];
const [GUEST] = RECORD.guests;
const [PHOTO] = RECORD.photos;
const NEXT_EVENT = { ...EVENT, id: 'a-0', sequenceNumber: 10, at: 0, result: 'duplicate' };
const NEXT_STOP = { ...STOP, id: 'a-1', index: 1, savedAt: null };
const NEXT_PHOTO = { ...PHOTO, id: 'a-2', createdAt: 0 };
const GUESTS_WITH_MOVED_KEYS = [
  { ...GUEST, keys: [] },
  { ...GUEST, id: 'a-3', number: 2 },
];

describe.each([
  ['the in-memory repository', async () => createInMemoryRepository()],
  ['the SQLite repository', async () => createSqliteRepository(await createTestSqlDriver())],
])('%s', (_, createRepository) => {
  let repository;

  beforeEach(async () => {
    repository = await createRepository();
    await repository.open();
    await repository.insertTour(RECORD);
  });

  describe('settings', () => {
    it('are those of a fresh install at first', async () => {
      expect(await repository.loadSettings()).toEqual({
        tutorialDone: false,
        portraitLock: false,
        theme: 'system',
        language: 'system',
        lastBackupAt: null,
      });
    });

    it('are the ones saved last', async () => {
      const settings = { tutorialDone: true, portraitLock: true, theme: 'dark', lastBackupAt: 5 };
      await repository.saveSettings({ ...settings, language: 'de' });

      await repository.saveSettings({ ...settings, language: 'nb' });

      expect(await repository.loadSettings()).toEqual({ ...settings, language: 'nb' });
    });
  });

  describe('one tour', () => {
    it.each([
      ['loadTourRecord', 'a', RECORD],
      ['loadTourRecord', 'absent', null],
      ['loadTourReport', 'a', { tour: RECORD.tour, stops: [STOP], photos: [PHOTO] }],
      ['loadTourReport', 'absent', null],
      ['hasTour', 'a', true],
      ['hasTour', 'absent', false],
    ])('is looked up by %s with tourId=%s', async (method, tourId, expectedResult) => {
      expect(await repository[method](tourId)).toEqual(expectedResult);
    });

    it('survives a second open', async () => {
      await repository.open();

      expect(await repository.loadTourRecord('a')).toEqual(RECORD);
    });

    it('cannot be inserted twice', async () => {
      await expect(repository.insertTour(RECORD)).rejects.toThrow();
    });

    it('is not inserted in part when one of its ids is taken', async () => {
      const record = { ...buildRecord('b'), photos: [{ ...PHOTO, tourId: 'b' }] };

      await Promise.allSettled([repository.insertTour(record)]);

      expect(await repository.hasTour('b')).toBe(false);
    });

    it('frees all its ids when it is purged', async () => {
      await repository.purgeTour('a');

      await expect(repository.insertTour(RECORD)).resolves.toBeUndefined();
    });
  });

  describe.each([
    ['updates the tour', { tour: { ...RECORD.tour, rating: null } }],
    ['updates a stop', { stops: [{ ...STOP, missingGuestIds: [GUEST.id] }] }],
    ['updates a guest', { guests: [{ ...GUEST, name: 'Jon' }] }],
    ['moves keys to a new guest', { guests: GUESTS_WITH_MOVED_KEYS }],
    ['appends a photo', { photos: [NEXT_PHOTO] }, { photos: [PHOTO, NEXT_PHOTO] }],
    ['removes a photo', { removedPhotoIds: [PHOTO.id] }, { photos: [] }],
    ['removes an event', { removedEvents: [EVENT] }, { eventsByStopId: { [STOP.id]: [] } }],
    [
      'appends an event',
      { events: [NEXT_EVENT] },
      { eventsByStopId: { [STOP.id]: [EVENT, NEXT_EVENT] } },
    ],
    [
      'appends a stop',
      { stops: [NEXT_STOP] },
      { stops: [STOP, NEXT_STOP], eventsByStopId: { [STOP.id]: [EVENT], [NEXT_STOP.id]: [] } },
    ],
    [
      'removes a stop with its guest',
      { removedStopIds: [STOP.id], removedGuestIds: [GUEST.id] },
      { stops: [], eventsByStopId: {}, guests: [] },
    ],
  ])('a change that %s', (_, change, expectedFields = change) => {
    it('changes nothing else', async () => {
      await repository.applyChange({ tourId: 'a', ...change });

      expect(await repository.loadTourRecord('a')).toEqual({ ...RECORD, ...expectedFields });
    });

    it('can be repeated', async () => {
      await repository.applyChange({ tourId: 'a', ...change });

      await repository.applyChange({ tourId: 'a', ...change });

      expect(await repository.loadTourRecord('a')).toEqual({ ...RECORD, ...expectedFields });
    });
  });

  describe('several tours', () => {
    beforeEach(async () => {
      await repository.insertTour(buildRecord('old', { startedAt: 999 }));
      await repository.applyChange({ tourId: 'b', tour: buildRecord('b').tour });
      await repository.insertTour(buildRecord('running', { status: 'running' }));
      await repository.insertTour(buildRecord('deleted', { deletedAt: 9500 }));
    });

    it.each([
      ['findRunningTourId', 'running'],
      ['listArchivedTourIds', ['b', 'a', 'old']],
      ['countArchivedTours', 3],
      ['listDeletedTourIds', ['deleted']],
    ])('answer %s with %j', async (method, expectedResult) => {
      expect(await repository[method]()).toEqual(expectedResult);
    });

    it.each([
      [{ after: null, limit: 2 }, ['b', 'a']],
      [{ after: { startedAt: 1000, id: 'b' }, limit: 5 }, ['a', 'old']],
      [{ after: { startedAt: 999, id: 'old' }, limit: 5 }, []],
      [{ after: null, limit: 1, requiresGuests: true }, ['a']],
    ])('give the page %j as %j', async (query, expectedTourIds) => {
      const page = await repository.listArchivedTours(query);

      expect(page.map(({ tour }) => tour.id)).toEqual(expectedTourIds);
    });

    it('are summarized by their stops', async () => {
      expect(await repository.listArchivedTours({ after: null, limit: 2 })).toMatchObject([
        { stopCount: 0, finalStop: null },
        { stopCount: 1, finalStop: STOP },
      ]);
    });

    it('keep their photo paths until they are purged', async () => {
      await repository.purgeTour('old');

      const filePaths = await repository.listPhotoFilePaths();

      expect(filePaths.sort()).toEqual([
        'photos/a.jpg',
        'photos/deleted.jpg',
        'photos/running.jpg',
      ]);
    });

    it.each([
      ['applyChange', { tourId: 'a', tour: { ...RECORD.tour, status: 'running' } }],
      ['insertTour', buildRecord('second', { status: 'running' })],
    ])('refuse a second running tour from %s', async (method, argument) => {
      await expect(repository[method](argument)).rejects.toThrow();
    });
  });
});
