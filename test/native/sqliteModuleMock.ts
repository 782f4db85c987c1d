import initSqlJs from 'sql.js';

/**
 * Mocks the patched native module of react-native-sqlite-storage (SQLite.m) on sql.js, so that
 * tests run the library's real JavaScript. The statement `fullDiskSql` fails as on a full disk.
 */
export async function createSqliteModuleMock() {
  const { Database } = await initSqlJs();
  const database = new Database();

  function executeStatement({ sql, params }) {
    if (sql === nativeModule.fullDiskSql) {
      database.run('ROLLBACK');
      throw new Error('database or disk is full');
    }
    const rows = [];
    database.each(sql, params, row => rows.push(row));
    return rows;
  }

  const nativeModule = {
    fullDiskSql: null,
    open: jest.fn((_options, onSuccess) => setImmediate(onSuccess, 'Database opened')),
    backgroundExecuteSqlBatch({ executes }, onSuccess) {
      const results = [];
      for (const statement of executes) {
        try {
          results.push({ type: 'success', result: { rows: executeStatement(statement) } });
        } catch (error) {
          results.push({ type: 'error', result: { message: error.message } });
          break;
        }
      }
      setImmediate(onSuccess, results);
    },
  };
  return nativeModule;
}
