import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { selectSettings } from '../../src/store/selectors';
import { createSqliteServices, launchStore } from './launchStore';
import { loadRecordsWithPhotoContent, loadStoredRecords, restoreFile } from './storedData';

// The fixtures are what version 1 wrote. Phones hold such data, so they are never regenerated.
function readFixture(fileName) {
  return readFileSync(join(__dirname, 'fixtures', fileName));
}

const EXPECTED_RECORDS = JSON.parse(readFixture('version1Tours.json'));

describe('a version 1 database', () => {
  let app;

  beforeEach(async () => {
    const services = await createSqliteServices();
    const statements = readFixture('version1Database.sql')
      .toString()
      .trim()
      .split(/;\r?\n/);
    await services.sqlDriver.executeBatch(statements.map(sql => ({ sql })));
    app = await launchStore(services);
  });

  it('opens with every tour whole', async () => {
    expect(await loadStoredRecords(app.services)).toMatchObject(EXPECTED_RECORDS);
  });

  it('keeps the paths of its photos', async () => {
    const filePaths = await app.services.repository.listPhotoFilePaths();

    expect(filePaths.sort()).toEqual(['photos/id-14.jpg', 'photos/id-16.jpg', 'photos/id-22.jpg']);
  });

  it('keeps its settings', () => {
    expect(selectSettings(app.getState())).toMatchObject({ tutorialDone: true, language: 'nb' });
  });

  it('continues its open count', async () => {
    app.tapCounter();

    const restartedApp = await app.restartApp();

    expect(restartedApp.getFigures()).toBe('4/5');
  });
});

describe('a version 1 backup', () => {
  let records;

  beforeAll(async () => {
    const app = await launchStore();
    const name = 'version1Backup.zip';
    await restoreFile(app, { name, bytes: Uint8Array.from(readFixture(name)) });
    records = await loadRecordsWithPhotoContent(app.services);
  });

  it('restores every tour whole', () => {
    expect(records).toMatchObject(EXPECTED_RECORDS);
  });

  it('restores the bytes of its photos', () => {
    expect(records.flatMap(({ photos }) => photos.map(photo => photo.content))).toEqual([
      [255, 216, 0, 1],
      [255, 216, 0, 2],
      [255, 216, 0, 3],
    ]);
  });
});
