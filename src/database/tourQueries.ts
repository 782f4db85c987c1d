import { summarizeTour } from '../domain/tourRecord';
import type { Guest, TourRecord, TourReport, TourSummary } from '../domain/types';
import { groupBy } from '../lib/groupBy';
import type { SqlDriver } from './SqlDriver';
import {
  eventsTable,
  guestKeysTable,
  guestsTable,
  photosTable,
  stopsTable,
  toursTable,
} from './tables';
import type { ArchiveQuery } from './TourRepository';

/** The condition and order of the `archivedTours` index. */
export const IN_ARCHIVE = "status = 'archived' AND deletedAt IS NULL";
export const ARCHIVE_ORDER = 'startedAt DESC, id DESC';

export async function queryTourReport(
  driver: SqlDriver,
  tourId: string,
): Promise<TourReport | null> {
  const [[tourRow], stopRows, photoRows] = await Promise.all([
    driver.queryRows('SELECT * FROM tours WHERE id = ?', [tourId]),
    driver.queryRows('SELECT * FROM stops WHERE tourId = ? ORDER BY "index"', [tourId]),
    driver.queryRows('SELECT * FROM photos WHERE tourId = ? ORDER BY rowid', [tourId]),
  ]);
  if (tourRow === undefined) {
    return null;
  }
  return {
    tour: toursTable.decodeRow(tourRow),
    stops: stopRows.map(stopsTable.decodeRow),
    photos: photoRows.map(photosTable.decodeRow),
  };
}

export async function queryTourRecord(
  driver: SqlDriver,
  tourId: string,
): Promise<TourRecord | null> {
  const [report, guests, eventRows] = await Promise.all([
    queryTourReport(driver, tourId),
    queryGuests(driver, tourId),
    driver.queryRows(
      `SELECT * FROM countEvents WHERE stopId IN (SELECT id FROM stops WHERE tourId = ?)
        ORDER BY stopId, sequenceNumber`,
      [tourId],
    ),
  ]);
  if (report === null) {
    return null;
  }
  const events = groupBy(eventRows.map(eventsTable.decodeRow), event => event.stopId);
  const eventsByStopId = Object.fromEntries(
    report.stops.map(({ id }) => [id, events.get(id) ?? []]),
  );
  return { ...report, guests, eventsByStopId };
}

/** Pages by keyset, so that a page costs the same at any depth. */
export async function queryArchivePage(
  driver: SqlDriver,
  { after, limit, requiresGuests = false }: ArchiveQuery,
): Promise<TourSummary[]> {
  const conditions = [IN_ARCHIVE];
  const parameters: (string | number)[] = [];
  if (after !== null) {
    conditions.push('startedAt <= ? AND (startedAt < ? OR id < ?)');
    parameters.push(after.startedAt, after.startedAt, after.id);
  }
  if (requiresGuests) {
    conditions.push('EXISTS (SELECT 1 FROM guests WHERE guests.tourId = tours.id)');
  }
  const tourRows = await driver.queryRows(
    `SELECT * FROM tours WHERE ${conditions.join(' AND ')} ORDER BY ${ARCHIVE_ORDER} LIMIT ?`,
    [...parameters, limit],
  );
  const tours = tourRows.map(toursTable.decodeRow);
  const stopRows = await driver.queryRows(
    `SELECT * FROM stops WHERE tourId IN (${tours.map(() => '?').join(', ')})
      ORDER BY tourId, "index"`,
    tours.map(tour => tour.id),
  );
  const stopsByTourId = groupBy(stopRows.map(stopsTable.decodeRow), stop => stop.tourId);
  return tours.map(tour => summarizeTour(tour, stopsByTourId.get(tour.id) ?? []));
}

async function queryGuests(driver: SqlDriver, tourId: string): Promise<Guest[]> {
  const [guestRows, keyRows] = await Promise.all([
    driver.queryRows('SELECT * FROM guests WHERE tourId = ? ORDER BY number', [tourId]),
    driver.queryRows('SELECT * FROM guestKeys WHERE tourId = ? ORDER BY "index"', [tourId]),
  ]);
  const keysByGuestId = groupBy(keyRows.map(guestKeysTable.decodeRow), row => row.guestId);
  return guestRows.map(guestsTable.decodeRow).map(guest => ({
    ...guest,
    keys: (keysByGuestId.get(guest.id) ?? []).map(({ key, kind }) => ({ key, kind })),
  }));
}
