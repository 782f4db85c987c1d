import { createTestSqlDriver } from '../../test/sqliteDriver';
import { migrateDatabase } from './migrations';

const FIRST_MIGRATION = ['CREATE TABLE log (entry TEXT)', "INSERT INTO log VALUES ('first')"];
const SECOND_MIGRATION = ["INSERT INTO log VALUES ('second')"];
const FAILING_MIGRATION = [...SECOND_MIGRATION, 'DROP TABLE absent'];

let driver;

beforeEach(async () => {
  driver = await createTestSqlDriver();
});

async function loadDatabaseState() {
  const [{ user_version: version }] = await driver.queryRows('PRAGMA user_version');
  const rows = await driver.queryRows('SELECT entry FROM log ORDER BY rowid');
  return { version, entries: rows.map(row => row.entry) };
}

it('runs the migrations in order', async () => {
  await migrateDatabase(driver, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await loadDatabaseState()).toEqual({ version: 2, entries: ['first', 'second'] });
});

it('runs only the pending migrations', async () => {
  await migrateDatabase(driver, [FIRST_MIGRATION]);

  await migrateDatabase(driver, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await loadDatabaseState()).toEqual({ version: 2, entries: ['first', 'second'] });
});

it('reports a failed migration', async () => {
  const result = migrateDatabase(driver, [FIRST_MIGRATION, FAILING_MIGRATION]);

  await expect(result).rejects.toThrow('no such table: absent');
});

it('stays at the version before a failed migration', async () => {
  const migrations = [FIRST_MIGRATION, FAILING_MIGRATION, SECOND_MIGRATION];

  await Promise.allSettled([migrateDatabase(driver, migrations)]);

  expect(await loadDatabaseState()).toEqual({ version: 1, entries: ['first'] });
});

describe('a newer database', () => {
  beforeEach(() => migrateDatabase(driver, [FIRST_MIGRATION, SECOND_MIGRATION]));

  it('is refused', async () => {
    await expect(migrateDatabase(driver, [FIRST_MIGRATION])).rejects.toThrow('user_version=2');
  });

  it('is left as it is', async () => {
    await Promise.allSettled([migrateDatabase(driver, [FIRST_MIGRATION])]);

    expect(await loadDatabaseState()).toEqual({ version: 2, entries: ['first', 'second'] });
  });
});
