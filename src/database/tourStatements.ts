import type { Guest, TourChange, TourRecord } from '../domain/types';
import type { SqlStatement } from './SqlDriver';
import {
  eventsTable,
  guestKeysTable,
  guestsTable,
  photosTable,
  stopsTable,
  toursTable,
} from './tables';

/** Deletes first, which frees unique keys, and then writes parents before their children. */
export function buildChangeStatements(change: TourChange): SqlStatement[] {
  const { tour, stops = [], guests = [], events = [], photos = [], removedEvents = [] } = change;
  return [
    ...removedEvents.map(event => ({
      sql: 'DELETE FROM countEvents WHERE stopId = ? AND sequenceNumber = ?',
      parameters: [event.stopId, event.sequenceNumber],
    })),
    ...bindEach('DELETE FROM stops WHERE id = ?', change.removedStopIds),
    ...bindEach('DELETE FROM guests WHERE id = ?', change.removedGuestIds),
    ...bindEach('DELETE FROM photos WHERE id = ?', change.removedPhotoIds),
    ...bindEach(
      'DELETE FROM guestKeys WHERE guestId = ?',
      guests.map(guest => guest.id),
    ),
    ...(tour === undefined ? [] : toursTable.buildUpsert(tour)),
    ...stops.flatMap(stopsTable.buildUpsert),
    ...guests.flatMap(guestsTable.buildUpsert),
    ...guests.flatMap(buildKeyInserts),
    ...events.flatMap(eventsTable.buildUpsert),
    ...photos.flatMap(photosTable.buildUpsert),
  ];
}

export function buildInsertStatements(record: TourRecord): SqlStatement[] {
  return [
    toursTable.buildInsert(record.tour),
    ...record.stops.map(stopsTable.buildInsert),
    ...record.guests.map(guestsTable.buildInsert),
    ...record.guests.flatMap(buildKeyInserts),
    ...Object.values(record.eventsByStopId).flat().map(eventsTable.buildInsert),
    ...record.photos.map(photosTable.buildInsert),
  ];
}

function buildKeyInserts(guest: Guest): SqlStatement[] {
  return guest.keys.map((guestKey, index) =>
    guestKeysTable.buildInsert({ ...guestKey, index, tourId: guest.tourId, guestId: guest.id }),
  );
}

function bindEach(sql: string, ids: string[] = []): SqlStatement[] {
  return ids.map(id => ({ sql, parameters: [id] }));
}
