import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { selectSettings } from '../../src/store/selectors';
import { updateSettings } from '../../src/store/thunks/settingsThunks';
import { launchApp } from '../../src/store/thunks/storageThunks';
import { launchCounter } from './launchStore';
import { failWrites, loadStoredRecords } from './storedData';

let app;

beforeEach(async () => {
  app = await launchCounter({ mode: 'identified', groupSize: 5 });
});

function failNextOpen() {
  jest.spyOn(app.services.sqlDriver, 'open').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
}

describe('while writes fail', () => {
  let allowWrites;

  beforeEach(async () => {
    allowWrites = failWrites(app.services);
    app.scanCodes('T1');
    await app.flushWrites();
  });

  it('counting goes on', () => {
    app.scanCodes('T2', 'T3');

    expect(app.getFigures()).toBe('3/5');
  });

  it('a failed retry keeps the failure reported', async () => {
    await app.flushWrites();

    expect(app.getState().storage.hasWriteFailure).toBe(true);
  });

  it('a successful retry clears the failure', async () => {
    allowWrites();

    await app.flushWrites();

    expect(app.getState().storage.hasWriteFailure).toBe(false);
  });

  it('a successful retry stores every event in order', async () => {
    app.scanCodes('T2', 'T9');
    app.undoCount();
    app.scanCodes('T3', 'T1');
    await app.flushWrites();
    allowWrites();

    const restartedApp = await app.restartApp();

    expect(restartedApp.getEvents().map(event => event.guestKey)).toEqual(['T1', 'T2', 'T3', 'T1']);
  });

  it('the next count retries', async () => {
    allowWrites();

    app.scanCodes('T2');
    await new Promise(setImmediate);

    expect(await loadStoredRecords(app.services)).toMatchObject([{ stops: [{ counted: 2 }] }]);
  });
});

describe('a database that cannot be opened', () => {
  it('is reported instead of an empty archive', async () => {
    failNextOpen();

    const restartedApp = await app.restartApp();

    expect(restartedApp.getState().storage.status).toBe('failed');
  });

  it('still has its count after a retry', async () => {
    app.tapCounter(3);
    failNextOpen();
    const restartedApp = await app.restartApp();

    await restartedApp.dispatch(launchApp());

    expect(restartedApp.getFigures()).toBe('3/5');
  });
});

describe('settings', () => {
  beforeEach(async () => {
    app.dispatch(updateSettings({ theme: 'dark' }));
    await app.flushWrites();
  });

  it('come from the database when the cache differs', async () => {
    await app.services.settingsCache.writeSettings({ ...DEFAULT_SETTINGS, theme: 'light' });

    const restartedApp = await app.restartApp();

    expect(selectSettings(restartedApp.getState()).theme).toBe('dark');
  });

  it('come from the cache until the database is open', async () => {
    failNextOpen();

    const restartedApp = await app.restartApp();

    expect(selectSettings(restartedApp.getState()).theme).toBe('dark');
  });

  it.each(['readSettings', 'writeSettings'])('survive a cache whose %s fails', async method => {
    jest.spyOn(app.services.settingsCache, method).mockRejectedValue(new Error('EIO'));
    app.dispatch(updateSettings({ language: 'de' }));
    app.dispatch(updateSettings({ language: 'nb' }));

    const restartedApp = await app.restartApp();

    expect(selectSettings(restartedApp.getState()).language).toBe('nb');
  });
});
