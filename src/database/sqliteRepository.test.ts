import { buildRecord } from '../../test/domain/buildRecord';
import { createTestSqlDriver } from '../../test/sqliteDriver';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { createSqliteRepository } from './sqliteRepository';

const RECORD = buildRecord('a');
const EVENTS = RECORD.eventsByStopId['a-stop'];

/** Arguments with which each method runs every statement that it has. */
const ARGUMENTS_BY_METHOD = {
  open: [],
  insertTour: [RECORD],
  saveSettings: [DEFAULT_SETTINGS],
  loadSettings: [],
  applyChange: [
    {
      ...RECORD,
      tourId: 'a',
      events: EVENTS,
      removedEvents: EVENTS,
      removedStopIds: ['a-stop'],
      removedGuestIds: ['a-guest'],
      removedPhotoIds: ['a-photo'],
    },
  ],
  findRunningTourId: [],
  hasTour: ['a'],
  loadTourReport: ['a'],
  loadTourRecord: ['a'],
  listArchivedTours: [{ after: { startedAt: 2000, id: 'b' }, limit: 20, requiresGuests: true }],
  listArchivedTourIds: [],
  countArchivedTours: [],
  listDeletedTourIds: [],
  listPhotoFilePaths: [],
  purgeTour: ['a'],
};

let driver;
let repository;
let statements;

beforeEach(async () => {
  driver = await createTestSqlDriver();
  statements = [];
  repository = createSqliteRepository({
    open: driver.open,
    queryRows(sql, parameters) {
      statements.push({ sql, parameters });
      return driver.queryRows(sql, parameters);
    },
    executeBatch(batch) {
      statements.push(...batch);
      return driver.executeBatch(batch);
    },
  });
});

describe('for SQLite 3.9 on Android 7', () => {
  beforeEach(async () => {
    for (const method of Object.keys({ ...ARGUMENTS_BY_METHOD, ...repository })) {
      await repository[method](...ARGUMENTS_BY_METHOD[method]);
    }
  });

  it.each([
    ['UPSERT', /\bDO\s+(UPDATE|NOTHING)\b/i],
    ['RETURNING', /\bRETURNING\b/i],
    ['a window function', /\b(OVER|WINDOW|FILTER)\b/i],
    ['a row value', /(WHERE|AND|OR|SET)\s*\([^()]*,[^()]*\)\s*([<>=]|IN\b)/i],
    ['a boolean literal', /\b(TRUE|FALSE)\b/i],
    ['JSON', /\bjsonb?(_\w+)?\s*\(|->/i],
    ['a newer function', /\b(iif|unixepoch|format|concat|concat_ws|string_agg|floor|ceil)\s*\(/i],
    ['a newer clause', /\b(NULLS\s+(FIRST|LAST)|DISTINCT\s+FROM|MATERIALIZED|RIGHT|FULL)\b/i],
    ['UPDATE FROM', /^UPDATE\b[^(]*\bFROM\b/i],
    ['a newer table definition', /\b(STRICT|GENERATED|(DROP|RENAME)\s+COLUMN)\b/i],
    ['REPLACE, which deletes child rows', /\bREPLACE\s+INTO\b/i],
    ['a second statement', /;/],
    ['a leading comment', /^\s*(--|\/\*)/],
  ])('no statement has %s', (_, pattern) => {
    expect(statements.filter(({ sql }) => pattern.test(sql))).toEqual([]);
  });

  it('no statement for a tour of 1,000 guests has more than 999 parameters', async () => {
    const guests = Array.from({ length: 1000 }, (_, index) => ({
      ...RECORD.guests[0],
      id: `guest-${index}`,
      keys: [],
      firstSeenStopId: null,
    }));

    await repository.applyChange({ tourId: 'a', tour: RECORD.tour, guests });
    await repository.loadTourRecord('a');
    await repository.applyChange({ tourId: 'a', removedGuestIds: guests.map(({ id }) => id) });

    expect(statements.filter(({ parameters = [] }) => parameters.length > 999)).toEqual([]);
  });
});

describe('query plans', () => {
  /** A partial index holds only the rows that its query asks for, so scanning it is not a fault. */
  const FULL_SCAN_PATTERN = /^SCAN (?!CONSTANT|.* INDEX (runningTour|archivedTours|deletedTours)$)/;

  async function listPlanSteps(methods) {
    await repository.open();
    await repository.insertTour(RECORD);
    statements = [];
    for (const method of methods) {
      await repository[method](...ARGUMENTS_BY_METHOD[method]);
    }
    const plans = await Promise.all(
      statements.map(({ sql }) => driver.queryRows(`EXPLAIN QUERY PLAN ${sql}`)),
    );
    return plans.flat().map(step => step.detail);
  }

  it.each([
    ['the startup load', ['findRunningTourId', 'countArchivedTours', 'listDeletedTourIds']],
    ['an archive page', ['listArchivedTours']],
    ['a tour load', ['loadTourRecord']],
    ['a count write', ['applyChange']],
    ['a purge', ['loadTourReport', 'purgeTour']],
  ])('of %s have no full table scan', async (_, methods) => {
    const steps = await listPlanSteps(methods);

    expect(steps.filter(step => FULL_SCAN_PATTERN.test(step))).toEqual([]);
  });

  it('show the full table scan that lists every photo', async () => {
    const steps = await listPlanSteps(['listPhotoFilePaths']);

    expect(steps).toEqual([expect.stringMatching(FULL_SCAN_PATTERN)]);
  });

  it('of the archive take their order from an index', async () => {
    const steps = await listPlanSteps(['listArchivedTours', 'listArchivedTourIds']);

    expect(steps.filter(step => step.includes('TEMP B-TREE'))).toEqual([]);
  });

  it('of cascading deletes have an index for every foreign key', async () => {
    await repository.open();

    const unindexedKeys = await driver.queryRows(
      `SELECT tables.name, keys."from"
        FROM sqlite_master AS tables, pragma_foreign_key_list(tables.name) AS keys
      EXCEPT SELECT tables.name, columns.name
        FROM sqlite_master AS tables, pragma_index_list(tables.name) AS indexes,
          pragma_index_info(indexes.name) AS columns
        WHERE columns.seqno = 0 AND NOT indexes.partial`,
    );

    expect(unindexedKeys).toEqual([]);
  });
});
