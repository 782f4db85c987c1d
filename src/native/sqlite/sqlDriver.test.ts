import { NativeModules } from 'react-native';
import { SQLitePlugin } from 'react-native-sqlite-storage/lib/sqlite.core';
import { createSqliteModuleMock } from '../../../test/native/sqliteModuleMock';
import { createSqlDriver } from './sqlDriver';

const SELECT_TOURS = 'SELECT id FROM Tour ORDER BY id';

function createTourInsert(id, title = null) {
  return { sql: 'INSERT INTO Tour VALUES (?, ?)', parameters: [id, title] };
}

async function openDriver() {
  const driver = createSqlDriver();
  await driver.open();
  await driver.executeBatch([
    { sql: 'CREATE TABLE Tour (id INTEGER PRIMARY KEY, title TEXT)' },
    { sql: 'CREATE TABLE Stop (tourId REFERENCES Tour (id))' },
    { sql: 'CREATE TABLE Photo (tourId REFERENCES Tour (id) DEFERRABLE INITIALLY DEFERRED)' },
  ]);
  return driver;
}

beforeEach(async () => {
  NativeModules.SQLite = await createSqliteModuleMock();
  // The library tracks open databases for the lifetime of its module.
  SQLitePlugin.prototype.openDBs = {};
});

it('opens the database in the directory that iOS does not back up', async () => {
  await createSqlDriver().open();

  const [options] = NativeModules.SQLite.open.mock.lastCall;
  expect(options).toMatchObject({ name: 'tutti.db', dblocation: 'nosync' });
});

it('opens again after a failure', async () => {
  NativeModules.SQLite.open.mockImplementationOnce((_options, _onSuccess, onFailure) =>
    setImmediate(onFailure, 'Unable to open DB'),
  );
  const driver = createSqlDriver();
  await expect(driver.open()).rejects.toThrow('Opening the database failed: name=tutti.db');

  await driver.open();

  await expect(driver.queryRows('SELECT 1 AS value')).resolves.toEqual([{ value: 1 }]);
});

it('rejects a query before it is open', async () => {
  await expect(createSqlDriver().queryRows('SELECT 1')).rejects.toThrow('not open');
});

it('rejects a batch before it is open', async () => {
  await expect(createSqlDriver().executeBatch([])).rejects.toThrow('not open');
});

it('returns the rows that a batch wrote', async () => {
  const driver = await openDriver();

  await driver.executeBatch([createTourInsert(1, "Bjørn's 🚌"), createTourInsert(2)]);

  await expect(driver.queryRows('SELECT * FROM Tour WHERE id >= ?', [1])).resolves.toEqual([
    { id: 1, title: "Bjørn's 🚌" },
    { id: 2, title: null },
  ]);
});

it('rejects an invalid query with an Error', async () => {
  const driver = await openDriver();

  await expect(driver.queryRows('SELECT * FROM Missing')).rejects.toBeInstanceOf(Error);
});

it('enforces foreign keys', async () => {
  const driver = await openDriver();

  const batch = driver.executeBatch([{ sql: 'INSERT INTO Stop VALUES (7)' }]);

  await expect(batch).rejects.toThrow('FOREIGN KEY constraint failed');
});

describe.each([
  ['a statement fails', 'INSERT INTO Stop VALUES (7)', 'FOREIGN KEY'],
  ['the commit fails', 'INSERT INTO Photo VALUES (7)', 'FOREIGN KEY'],
  ['the disk is full', 'INSERT INTO Stop VALUES (1)', 'disk is full'],
])('when %s', (_description, sql, expectedMessage) => {
  const statements = [createTourInsert(1), { sql }, createTourInsert(2)];

  beforeEach(() => {
    NativeModules.SQLite.fullDiskSql = 'INSERT INTO Stop VALUES (1)';
  });

  it('rejects with the cause', async () => {
    const driver = await openDriver();

    await expect(driver.executeBatch(statements)).rejects.toThrow(expectedMessage);
  });

  it('commits no statement of the batch', async () => {
    const driver = await openDriver();

    await Promise.allSettled([driver.executeBatch(statements)]);

    await expect(driver.queryRows(SELECT_TOURS)).resolves.toEqual([]);
  });

  it('commits the next batch', async () => {
    const driver = await openDriver();
    await Promise.allSettled([driver.executeBatch(statements)]);

    await driver.executeBatch([createTourInsert(3)]);

    await expect(driver.queryRows(SELECT_TOURS)).resolves.toEqual([{ id: 3 }]);
  });
});
