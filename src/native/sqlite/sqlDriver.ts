import SQLite, { type SqliteDatabase, type SqliteFailure } from 'react-native-sqlite-storage';
import type { SqlDriver, SqlRow, SqlValue } from '../../database/SqlDriver';

const DATABASE_NAME = 'tutti.db';

function toError(description: string, failure: SqliteFailure): Error {
  return new Error(`${description}, message=${failure.message}`);
}

function openDatabase(): Promise<SqliteDatabase> {
  return new Promise((resolve, reject) => {
    // On iOS, the default location is excluded from iCloud and device backups.
    SQLite.openDatabase({ name: DATABASE_NAME, location: 'default' }, resolve, failure =>
      reject(toError(`Opening the database failed: name=${DATABASE_NAME}`, failure)),
    );
  });
}

function executeSql(
  database: SqliteDatabase,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<SqlRow[]> {
  return new Promise((resolve, reject) => {
    database.executeSql(
      sql,
      parameters,
      result => resolve(result.rows.raw()),
      failure => reject(toError(`SQL query failed: sql=${sql}`, failure)),
    );
  });
}

export function createSqlDriver(): SqlDriver {
  let connection: SqliteDatabase | null = null;

  function getConnection(): SqliteDatabase {
    if (connection === null) {
      throw new Error(`The database is not open: name=${DATABASE_NAME}`);
    }
    return connection;
  }

  return {
    async open() {
      const database = await openDatabase();
      // SQLite ignores this pragma inside a transaction, so it cannot be part of a batch.
      await executeSql(database, 'PRAGMA foreign_keys = ON');
      connection = database;
    },
    queryRows: async (sql, parameters) => executeSql(getConnection(), sql, parameters),
    executeBatch: statements =>
      new Promise((resolve, reject) => {
        getConnection().sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          resolve,
          failure =>
            reject(toError(`SQL batch failed: statementCount=${statements.length}`, failure)),
        );
      }),
  };
}
