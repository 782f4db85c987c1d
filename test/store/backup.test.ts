import { selectArchivedTours, selectSettings } from '../../src/store/selectors';
import { loadNextArchivePage } from '../../src/store/thunks/archiveThunks';
import { restoreBackup } from '../../src/store/thunks/backupThunks';
import { deleteArchivedTour, discardRunningTour } from '../../src/store/thunks/deletionThunks';
import { loadTour, updateTourDetails } from '../../src/store/thunks/tourThunks';
import { UnsavedChangesError } from '../../src/store/writeQueue';
import { launchCounter, launchStore } from './launchStore';
import { launchSampleSeason } from './sampleSeason';
import {
  exportBackup,
  failWrites,
  inspectFile,
  listFilePaths,
  loadRecordsWithPhotoContent,
  loadStoredRecords,
  restoreFile,
} from './storedData';

let sourceApp;
let sourceRecords;
let backup;

beforeEach(async () => {
  sourceApp = await launchSampleSeason();
  sourceRecords = await loadRecordsWithPhotoContent(sourceApp.services);
  backup = await exportBackup(sourceApp);
});

afterEach(() => jest.useRealTimers());

describe('saving a backup', () => {
  it('exports one zip with the date in its name', () => {
    expect(backup.name).toBe('tutti-backup-2027-06-12.zip');
  });

  it('leaves only the photos on the phone', () => {
    expect(listFilePaths(sourceApp.services)).toHaveLength(3);
  });

  it('is not recorded when the guide cancels', async () => {
    const app = await launchCounter();
    app.services.filePicker.exportFile.mockResolvedValue(false);

    await exportBackup(app);

    expect(selectSettings(app.getState()).lastBackupAt).toBeNull();
  });

  it('is refused while a count is not stored', async () => {
    failWrites(sourceApp.services);
    sourceApp.tapCounter();

    await expect(exportBackup(sourceApp)).rejects.toThrow(UnsavedChangesError);
  });

  it('leaves out a photo whose file is missing', async () => {
    await sourceApp.services.fileSystem.deletePath(listFilePaths(sourceApp.services)[0]);

    const file = await exportBackup(sourceApp);

    expect(await inspectFile(await launchStore(), file)).toMatchObject({ newPhotoCount: 2 });
  });
});

describe('restoring on an erased phone', () => {
  let app;

  beforeEach(async () => {
    app = await launchStore();
  });

  it('says what it will add', async () => {
    const plan = await inspectFile(app, backup);

    expect([plan.newTourIds.length, plan.newPhotoCount, plan.existingTourCount]).toEqual([3, 3, 0]);
  });

  it('writes nothing before it is confirmed', async () => {
    await inspectFile(app, backup);

    expect(await loadStoredRecords(app.services)).toEqual([]);
  });

  it('gives equal tours, down to the bytes of their photos', async () => {
    await restoreFile(app, backup);

    expect(await loadRecordsWithPhotoContent(app.services)).toEqual(sourceRecords);
  });

  it('continues the open count', async () => {
    await restoreFile(app, backup);

    app.tapCounter();

    expect(app.getFigures()).toBe('4/5');
  });

  it('refreshes an archive that was loaded before', async () => {
    await app.dispatch(loadNextArchivePage());

    await restoreFile(app, backup);
    await app.dispatch(loadNextArchivePage());

    const titles = selectArchivedTours(app.getState()).map(({ tour }) => tour.title);
    expect(titles).toEqual(['Glacier', 'Fjord']);
  });

  it.each([
    ['tour', loadStoredRecords],
    ['file', listFilePaths],
  ])('adds no %s the second time', async (_, listStoredItems) => {
    await restoreFile(app, backup);

    await restoreFile(app, backup);

    expect(await listStoredItems(app.services)).toHaveLength(3);
  });

  it('can be repeated after an interruption', async () => {
    const { executeBatch } = app.services.sqlDriver;
    jest
      .spyOn(app.services.sqlDriver, 'executeBatch')
      .mockImplementationOnce(executeBatch)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(restoreFile(app, backup)).rejects.toThrow('SQLITE_FULL');

    await restoreFile(app, backup);

    expect(await loadRecordsWithPhotoContent(app.services)).toEqual(sourceRecords);
  });
});

describe('restoring on a phone that has tours', () => {
  it('never overwrites one', async () => {
    sourceApp.tapCounter();

    await restoreFile(sourceApp, backup);

    expect((await sourceApp.restartApp()).getFigures()).toBe('4/5');
  });

  it("archives the backup's running tour with its count when another runs", async () => {
    const app = await launchCounter({ title: 'City' });

    await restoreFile(app, backup);

    expect(await app.services.repository.loadTourRecord(sourceApp.getTourId())).toMatchObject({
      tour: { title: 'Harbour', status: 'archived', durationSec: 1800 },
      stops: [{ counted: 3, savedAt: Date.parse('2027-06-12T12:00+02:00') }],
    });
  });

  it('does not block the writes of a running tour that is not stored yet', async () => {
    const app = await launchStore();
    const plan = await inspectFile(app, backup);
    const allowWrites = failWrites(app.services);
    app.startStop();
    await app.flushWrites();
    allowWrites();

    await app.dispatch(restoreBackup(plan, jest.fn()));

    expect(await app.flushWrites()).toBe(true);
  });

  it('continues a running tour that was discarded since launch', async () => {
    sourceApp.dispatch(discardRunningTour());

    await restoreFile(sourceApp, backup);

    expect(sourceApp.getStop()).toMatchObject({ counted: 3, savedAt: null });
  });

  it('makes a tour that was deleted since launch editable again', async () => {
    jest.useFakeTimers();
    const tourId = sourceRecords[0].tour.id;
    await sourceApp.dispatch(deleteArchivedTour(tourId));
    await jest.advanceTimersByTimeAsync(5000);

    await restoreFile(sourceApp, backup);
    await sourceApp.dispatch(loadTour(tourId));
    sourceApp.dispatch(updateTourDetails(tourId, { rating: 1 }));
    await sourceApp.restartApp();

    expect(await sourceApp.services.repository.loadTourRecord(tourId)).toMatchObject({
      tour: { title: 'Fjord', rating: 1, deletedAt: null },
    });
  });
});
