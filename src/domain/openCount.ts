import { isCounted } from './countEvents';
import { listUnseenGuests } from './guests';
import { applyTourChange, getStopEvents } from './tourRecord';
import type { CountEvent, Guest, Stop, TourChange, TourRecord } from './types';

/** A tour's open stop, with what the counting rules read. */
export interface OpenCount {
  record: TourRecord;
  stop: Stop;
  events: CountEvent[];
  guests: Guest[];
}

export interface CountEdit extends Pick<
  TourChange,
  'events' | 'removedEvents' | 'guests' | 'removedGuestIds'
> {
  stop?: Partial<Stop>;
}

export function getOpenCount(record: TourRecord): OpenCount | null {
  const stop = record.stops.at(-1);
  if (stop === undefined || stop.savedAt !== null) {
    return null;
  }
  return { record, stop, events: getStopEvents(record, stop.id), guests: record.guests };
}

/** Completes `edit` with the stop's new tally. Every change to an open stop is built here. */
export function buildCountChange(count: OpenCount, edit: CountEdit): TourChange {
  const { stop: stopFields, ...entities } = edit;
  const change = { tourId: count.stop.tourId, ...entities };
  const stop = tallyStop({ ...count.stop, ...stopFields }, applyTourChange(count.record, change));
  return { ...change, stops: [stop] };
}

/** Returns `stop` with the figures that its events and the tour's guests give. */
export function tallyStop(stop: Stop, record: TourRecord): Stop {
  const counts = getStopEvents(record, stop.id).filter(isCounted);
  const hasNfcCount = counts.some(event => event.source === 'nfc');
  const hasCodeCount = counts.some(event => event.source === 'qr');
  return {
    ...stop,
    counted: counts.length,
    anonymousCount: counts.filter(event => event.guestId === null).length,
    unseenGuestCount: listUnseenGuests(record.guests, counts).length,
    hasMixedKeyKinds: hasNfcCount && hasCodeCount,
    isBaseline: stop.isBaseline && (hasNfcCount || hasCodeCount),
  };
}

/** Returns `groupSize` moved by `delta`, or null for a stop without one. */
export function shiftGroupSize(stop: Stop, delta: number): number | null {
  return stop.groupSize === null ? null : Math.max(stop.groupSize + delta, 0);
}

/** Returns the events that changed `groupSize`, updated so that undoing them no longer does. */
export function clearGroupSizeDeltas(events: CountEvent[]): CountEvent[] {
  return events
    .filter(event => event.groupSizeDelta !== 0)
    .map(event => ({ ...event, groupSizeDelta: 0 }));
}
