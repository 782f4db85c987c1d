import type { SqlDriver } from './SqlDriver';

const INITIAL_SCHEMA = [
  `CREATE TABLE tours (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('running', 'archived')),
    startedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    segmentStartedAt INTEGER NOT NULL,
    endedAt INTEGER,
    endedUtcOffsetMinutes INTEGER,
    durationSec INTEGER NOT NULL CHECK (durationSec >= 0),
    place TEXT,
    rating INTEGER CHECK (rating BETWEEN 1 AND 4),
    notes TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  )`,
  `CREATE UNIQUE INDEX runningTour ON tours (status) WHERE status = 'running'`,
  `CREATE INDEX archivedTours ON tours (startedAt DESC, id DESC)
    WHERE status = 'archived' AND deletedAt IS NULL`,
  `CREATE INDEX deletedTours ON tours (deletedAt, id) WHERE deletedAt IS NOT NULL`,

  `CREATE TABLE stops (
    id TEXT NOT NULL PRIMARY KEY,
    tourId TEXT NOT NULL REFERENCES tours (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    name TEXT NOT NULL,
    direction TEXT NOT NULL,
    mode TEXT NOT NULL,
    groupSize INTEGER CHECK (groupSize >= 0),
    counted INTEGER NOT NULL CHECK (counted >= 0),
    anonymousCount INTEGER NOT NULL,
    unseenGuestCount INTEGER NOT NULL,
    hasMixedKeyKinds INTEGER NOT NULL,
    isBaseline INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    savedAt INTEGER,
    utcOffsetMinutes INTEGER NOT NULL,
    missingGuestIds TEXT NOT NULL,
    excusedGuestIds TEXT NOT NULL,
    UNIQUE (tourId, "index")
  )`,
  `CREATE UNIQUE INDEX openStop ON stops (tourId) WHERE savedAt IS NULL`,

  `CREATE TABLE guests (
    id TEXT NOT NULL PRIMARY KEY,
    tourId TEXT NOT NULL REFERENCES tours (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    name TEXT NOT NULL,
    note TEXT NOT NULL,
    firstSeenStopId TEXT REFERENCES stops (id) ON DELETE SET NULL,
    joinedLate INTEGER NOT NULL,
    excusedStopIndex INTEGER
  )`,
  `CREATE INDEX guestsByTour ON guests (tourId, number)`,
  `CREATE INDEX guestsByFirstSeenStop ON guests (firstSeenStopId)`,

  `CREATE TABLE guestKeys (
    tourId TEXT NOT NULL REFERENCES tours (id) ON DELETE CASCADE,
    "key" TEXT NOT NULL,
    kind TEXT NOT NULL,
    guestId TEXT NOT NULL REFERENCES guests (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    PRIMARY KEY (tourId, "key")
  ) WITHOUT ROWID`,
  `CREATE INDEX guestKeysByGuest ON guestKeys (guestId)`,

  `CREATE TABLE countEvents (
    stopId TEXT NOT NULL REFERENCES stops (id) ON DELETE CASCADE,
    sequenceNumber INTEGER NOT NULL,
    id TEXT NOT NULL,
    source TEXT NOT NULL,
    result TEXT NOT NULL,
    guestKey TEXT,
    guestId TEXT REFERENCES guests (id) ON DELETE SET NULL,
    at INTEGER NOT NULL,
    groupSizeDelta INTEGER NOT NULL,
    previousKeys TEXT,
    previousExcusedStopIndex INTEGER,
    PRIMARY KEY (stopId, sequenceNumber)
  ) WITHOUT ROWID`,
  `CREATE INDEX countEventsByGuest ON countEvents (guestId)`,

  `CREATE TABLE photos (
    id TEXT NOT NULL PRIMARY KEY,
    tourId TEXT NOT NULL REFERENCES tours (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE INDEX photosByTour ON photos (tourId)`,

  `CREATE TABLE settings (
    id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
    tutorialDone INTEGER NOT NULL,
    portraitLock INTEGER NOT NULL,
    theme TEXT NOT NULL,
    language TEXT NOT NULL,
    lastBackupAt INTEGER
  )`,
];

/** The entry at index n migrates version n to n + 1. A released entry is never edited. */
export const MIGRATIONS = [INITIAL_SCHEMA];

/** Runs each pending migration in one transaction with its `user_version`. */
export async function migrateDatabase(driver: SqlDriver, migrations: string[][]): Promise<void> {
  const [row] = await driver.queryRows('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (!Number.isInteger(version) || version > migrations.length) {
    throw new Error(`Unsupported database: user_version=${version}, latest=${migrations.length}`);
  }
  for (const [offset, migration] of migrations.slice(version).entries()) {
    const statements = [...migration, `PRAGMA user_version = ${version + offset + 1}`];
    await driver.executeBatch(statements.map(sql => ({ sql })));
  }
}
