import { selectArchivedTours } from '../../src/store/selectors';
import {
  deleteArchivedTour,
  discardRunningTour,
  undoDeletions,
} from '../../src/store/thunks/deletionThunks';
import { updateStopName, updateTourDetails } from '../../src/store/thunks/tourThunks';
import { THREE_GUESTS } from '../domain/guestEntries';
import { launchStore } from './launchStore';
import { exportBackup, listFilePaths, loadStoredRecords, restoreFile } from './storedData';

const TABLE_NAMES = ['tours', 'stops', 'countEvents', 'guests', 'guestKeys', 'photos'];

let app;
let tourId;

beforeEach(async () => {
  app = await launchStore();
  tourId = await app.archiveTour({ title: 'Fjord', guests: THREE_GUESTS, photos: [[1], [2]] });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function listRowsAndFiles() {
  const rows = await Promise.all(
    TABLE_NAMES.map(name => app.services.sqlDriver.queryRows(`SELECT * FROM ${name}`)),
  );
  return [...rows.flat(), ...listFilePaths(app.services)];
}

function listArchivedTitles() {
  return selectArchivedTours(app.getState()).map(({ tour }) => tour.title);
}

describe('deleting an archived tour', () => {
  it('hides it at once', async () => {
    await app.dispatch(deleteArchivedTour(tourId));

    expect(listArchivedTitles()).toEqual([]);
  });

  it('only marks its row during the undo window', async () => {
    await app.dispatch(deleteArchivedTour(tourId));

    await jest.advanceTimersByTimeAsync(4999);

    expect(await loadStoredRecords(app.services)).toMatchObject([
      { tour: { deletedAt: Date.parse('2027-06-12T10:00+02:00') } },
    ]);
  });

  it('leaves no row or file when the window closes', async () => {
    await app.dispatch(deleteArchivedTour(tourId));

    await jest.advanceTimersByTimeAsync(5000);

    expect(await listRowsAndFiles()).toEqual([]);
  });

  it('leaves no row or file after a kill inside the window', async () => {
    await app.dispatch(deleteArchivedTour(tourId));

    await app.restartApp();

    expect(await listRowsAndFiles()).toEqual([]);
  });

  it('closes its window although a restore ended inside it', async () => {
    const backup = await exportBackup(app);
    await app.dispatch(deleteArchivedTour(tourId));
    await restoreFile(app, backup);

    await jest.advanceTimersByTimeAsync(5000);

    expect(app.getState().archive.deletedTourIds).toEqual([]);
  });
});

describe('undoing deletions', () => {
  it('restores both of two deleted tours', async () => {
    const secondTourId = await app.archiveTour({ title: 'Glacier' });
    await app.dispatch(deleteArchivedTour(tourId));
    await jest.advanceTimersByTimeAsync(4000);
    await app.dispatch(deleteArchivedTour(secondTourId));
    await jest.advanceTimersByTimeAsync(4000);

    app.dispatch(undoDeletions());

    expect(listArchivedTitles()).toEqual(['Glacier', 'Fjord']);
  });

  it('cancels the purge', async () => {
    const expectedData = await listRowsAndFiles();
    await app.dispatch(deleteArchivedTour(tourId));

    app.dispatch(undoDeletions());
    await jest.advanceTimersByTimeAsync(5000);
    await app.restartApp();

    expect(await listRowsAndFiles()).toEqual(expectedData);
  });
});

describe('the running tour', () => {
  let archiveData;

  beforeEach(async () => {
    archiveData = await listRowsAndFiles();
    app.startStop({ mode: 'identified' });
    app.scanCodes('T1');
    await app.addPhoto([3]);
  });

  it('cannot be deleted from the archive', async () => {
    await app.dispatch(deleteArchivedTour(app.getTourId()));

    expect(app.getRecord().tour.deletedAt).toBeNull();
  });

  it('leaves no row or file when it is discarded', async () => {
    app.dispatch(discardRunningTour());
    await app.flushWrites();

    expect(await listRowsAndFiles()).toEqual(archiveData);
  });

  it('keeps no photo that was in progress when it was discarded', async () => {
    const pendingPhoto = app.addPhoto([4]);

    app.dispatch(discardRunningTour());
    await pendingPhoto;
    await app.flushWrites();

    expect(await listRowsAndFiles()).toEqual(archiveData);
  });

  it('is not stored again by an edit that follows its discard', async () => {
    const runningTourId = app.getTourId();
    app.dispatch(discardRunningTour());

    app.dispatch(updateTourDetails(runningTourId, { notes: 'Rain' }));
    await app.flushWrites();

    expect(await listRowsAndFiles()).toEqual(archiveData);
  });

  it('does not block the write queue with a stop name that follows its discard', async () => {
    const stop = app.getStop();
    app.dispatch(discardRunningTour());

    app.dispatch(updateStopName(stop.tourId, stop.id, 'Pier'));

    expect(await app.flushWrites()).toBe(true);
  });
});
