import { DEFAULT_SETTINGS } from '../domain/settings';
import { migrateDatabase, MIGRATIONS } from './migrations';
import type { SqlDriver } from './SqlDriver';
import { settingsTable } from './tables';
import {
  ARCHIVE_ORDER,
  IN_ARCHIVE,
  queryArchivePage,
  queryTourRecord,
  queryTourReport,
} from './tourQueries';
import type { TourRepository } from './TourRepository';
import { buildChangeStatements, buildInsertStatements } from './tourStatements';

export function createSqliteRepository(driver: SqlDriver): TourRepository {
  async function queryTourIds(clauses: string, parameters?: string[]): Promise<string[]> {
    const rows = await driver.queryRows(`SELECT id FROM tours ${clauses}`, parameters);
    return rows.map(row => String(row.id));
  }

  return {
    async open() {
      await driver.open();
      await migrateDatabase(driver, MIGRATIONS);
    },

    async loadSettings() {
      const [row] = await driver.queryRows('SELECT * FROM settings');
      return row === undefined ? DEFAULT_SETTINGS : settingsTable.decodeRow(row);
    },
    saveSettings: settings =>
      driver.executeBatch([{ sql: 'DELETE FROM settings' }, settingsTable.buildInsert(settings)]),

    applyChange: change => driver.executeBatch(buildChangeStatements(change)),
    insertTour: record => driver.executeBatch(buildInsertStatements(record)),
    purgeTour: tourId =>
      driver.executeBatch([{ sql: 'DELETE FROM tours WHERE id = ?', parameters: [tourId] }]),

    async findRunningTourId() {
      const [tourId] = await queryTourIds("WHERE status = 'running'");
      return tourId ?? null;
    },
    async hasTour(tourId) {
      const tourIds = await queryTourIds('WHERE id = ?', [tourId]);
      return tourIds.length > 0;
    },
    loadTourReport: tourId => queryTourReport(driver, tourId),
    loadTourRecord: tourId => queryTourRecord(driver, tourId),

    listArchivedTours: query => queryArchivePage(driver, query),
    listArchivedTourIds: () => queryTourIds(`WHERE ${IN_ARCHIVE} ORDER BY ${ARCHIVE_ORDER}`),
    async countArchivedTours() {
      const [row] = await driver.queryRows(
        `SELECT COUNT(*) AS tourCount FROM tours WHERE ${IN_ARCHIVE}`,
      );
      return Number(row?.tourCount);
    },
    listDeletedTourIds: () => queryTourIds('WHERE deletedAt IS NOT NULL'),
    async listPhotoFilePaths() {
      const rows = await driver.queryRows('SELECT filePath FROM photos');
      return rows.map(row => String(row.filePath));
    },
  };
}
