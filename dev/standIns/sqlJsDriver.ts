import type { Database } from 'sql.js';
import type { SqlDriver, SqlRow, SqlStatement } from '../../src/database/SqlDriver';

/** Runs the app's real SQL on sql.js, for the preview, the tests and the benchmarks. */
export function createSqlJsDriver(database: Database): SqlDriver {
  function queryRows(sql: string, parameters: (string | number)[] = []): SqlRow[] {
    // Android binds every query parameter as a string.
    const statement = database.prepare(sql, parameters.map(String));
    try {
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as SqlRow);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function executeBatch(statements: SqlStatement[]): void {
    database.run('BEGIN');
    try {
      for (const { sql, parameters = [] } of statements) {
        database.run(sql, parameters);
      }
      database.run('COMMIT');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
  }

  return {
    open: () => Promise.resolve(database).then(enableForeignKeys),
    queryRows: (sql, parameters) => Promise.resolve().then(() => queryRows(sql, parameters)),
    executeBatch: statements => Promise.resolve(statements).then(executeBatch),
  };
}

/** sql.js reopens the database to export it, which switches foreign keys off. */
export function exportDatabase(database: Database): Uint8Array {
  const bytes = database.export();
  enableForeignKeys(database);
  return bytes;
}

function enableForeignKeys(database: Database): void {
  database.run('PRAGMA foreign_keys = ON');
}
