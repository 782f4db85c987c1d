import { isExcused, listGuestIdsFirstSeenAt, listUnseenGuests } from './guests';
import {
  buildCountChange,
  clearGroupSizeDeltas,
  shiftGroupSize,
  tallyStop,
  type OpenCount,
} from './openCount';
import { getStopEvents } from './tourRecord';
import type {
  ChangeContext,
  CountEvent,
  Stop,
  StopSetup,
  TourChange,
  TourRecord,
  ZonedTime,
} from './types';

const FIRST_STOP_SETUP: StopSetup = { name: '', direction: 'up', mode: 'simple', groupSize: null };

/** Returns the previous stop's setup without its name. */
export function getNextStopSetup(record: TourRecord | null): StopSetup {
  const stop = record?.stops.at(-1);
  if (record === null || stop === undefined) {
    return FIRST_STOP_SETUP;
  }
  const groupSize = getCurrentGroupSize(record, stop);
  return { name: '', direction: stop.direction, mode: stop.mode, groupSize };
}

/** Appends an open stop. `record` must not have one. */
export function createStop(
  record: TourRecord,
  setup: StopSetup,
  { now, generateId }: ChangeContext,
): TourChange {
  const stop: Stop = {
    ...setup,
    id: generateId(),
    tourId: record.tour.id,
    index: record.stops.length,
    startedAt: now.timestamp,
    savedAt: null,
    utcOffsetMinutes: now.utcOffsetMinutes,
    isBaseline: false,
    counted: 0,
    anonymousCount: 0,
    unseenGuestCount: 0,
    hasMixedKeyKinds: false,
    missingGuestIds: [],
    excusedGuestIds: [],
  };
  return { tourId: stop.tourId, stops: [tallyStop(stop, record)] };
}

/** The mode is fixed from the first event that has a key or a guest. */
export function isModeLocked({ events }: OpenCount): boolean {
  return events.some(event => event.guestKey !== null || event.guestId !== null);
}

/** A `groupSize` in `setup` is final: undoing an earlier event no longer moves it. */
export function editStop(count: OpenCount, setup: Partial<StopSetup>): TourChange {
  const stop = { ...count.stop, ...setup };
  return buildCountChange(count, {
    stop: { ...stop, mode: isModeLocked(count) ? count.stop.mode : stop.mode },
    events: setup.groupSize === undefined ? [] : clearGroupSizeDeltas(count.events),
  });
}

export function renameStop(record: TourRecord, stopId: string, name: string): TourChange {
  const stops = record.stops.filter(stop => stop.id === stopId).map(stop => ({ ...stop, name }));
  return { tourId: record.tour.id, stops };
}

export function saveStop(count: OpenCount, now: ZonedTime): TourChange {
  const { stop, guests, events } = count;
  const missingGuests = stop.mode === 'identified' ? listUnseenGuests(guests, events) : [];
  return buildCountChange(count, {
    stop: {
      savedAt: now.timestamp,
      utcOffsetMinutes: now.utcOffsetMinutes,
      missingGuestIds: missingGuests.map(guest => guest.id),
      excusedGuestIds: guests.filter(isExcused).map(guest => guest.id),
    },
  });
}

/** Returns null when the tour's newest stop is not a saved one. */
export function reopenLastStop(record: TourRecord): TourChange | null {
  const savedStop = record.stops.at(-1);
  if (savedStop === undefined || savedStop.savedAt === null) {
    return null;
  }
  const stop: Stop = {
    ...savedStop,
    savedAt: null,
    groupSize: getCurrentGroupSize(record, savedStop),
    missingGuestIds: [],
    excusedGuestIds: [],
  };
  const events = getStopEvents(record, stop.id);
  const count = { record, stop, events, guests: record.guests };
  return buildCountChange(count, { removedEvents: listEventsOfRemovedGuests(events) });
}

/** Removes the open stop with the guests that its reads added. Guests excused at it rejoin. */
export function discardStop({ stop, guests }: OpenCount): TourChange {
  return {
    tourId: stop.tourId,
    removedStopIds: [stop.id],
    removedGuestIds: listGuestIdsFirstSeenAt(guests, stop.id),
    guests: guests
      .filter(guest => guest.excusedStopIndex === stop.index && guest.firstSeenStopId !== stop.id)
      .map(guest => ({ ...guest, excusedStopIndex: null })),
  };
}

export function getStopTime(stop: Stop): ZonedTime {
  return { timestamp: stop.savedAt ?? stop.startedAt, utcOffsetMinutes: stop.utcOffsetMinutes };
}

/** A saved stop keeps these events. At an open one, their key or guest could count a second time. */
function listEventsOfRemovedGuests(events: CountEvent[]): CountEvent[] {
  const isDetached = ({ source, result, guestId, guestKey }: CountEvent) =>
    guestId === null && result !== 'unknown' && (guestKey !== null || source === 'manual');
  const keys = events.filter(isDetached).flatMap(event => event.guestKey ?? []);
  return events.filter(
    event =>
      isDetached(event) || (event.guestId === null && keys.some(key => key === event.guestKey)),
  );
}

/** Returns the size of `savedStop` plus the guests who rejoined at a stop that was discarded. */
function getCurrentGroupSize(record: TourRecord, savedStop: Stop): number | null {
  const rejoinedGuests = record.guests.filter(
    guest => savedStop.excusedGuestIds.includes(guest.id) && !isExcused(guest),
  );
  return shiftGroupSize(savedStop, rejoinedGuests.length);
}
