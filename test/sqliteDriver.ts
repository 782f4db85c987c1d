import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../dev/standIns/sqlJsDriver';

/** Resolves with a driver for a new, empty SQLite database in memory. */
export async function createTestSqlDriver() {
  const { Database } = await initSqlJs();
  const database = new Database();
  return { ...createSqlJsDriver(database), close: () => database.close() };
}
