import { isCounted } from './countEvents';
import type { Stop, TourRecord } from './types';

/** Checks the references, orders and figures that the rules maintain within one tour. */
export function isRecordConsistent(record: TourRecord): boolean {
  const { tour, stops, guests, photos, eventsByStopId } = record;
  const children = [...stops, ...guests, ...photos];
  const stopIds = new Set<string | null>([null, ...stops.map(stop => stop.id)]);
  const guestIds = new Set<string | null>([null, ...guests.map(guest => guest.id)]);
  const canBeOpen = (stop: Stop) => tour.status === 'running' && stop === stops.at(-1);

  function hasConsistentEvents(stop: Stop): boolean {
    const events = eventsByStopId[stop.id];
    return (
      Array.isArray(events) &&
      isUnique(events.map(event => event.id)) &&
      isAscending(events.map(event => event.sequenceNumber)) &&
      events.every(event => event.stopId === stop.id && guestIds.has(event.guestId)) &&
      events.filter(isCounted).length === stop.counted
    );
  }

  return (
    children.every(child => child.tourId === tour.id) &&
    isUnique(children.map(child => child.id)) &&
    stops.every((stop, index) => stop.index === index) &&
    stops.every(stop => stop.savedAt !== null || canBeOpen(stop)) &&
    Object.keys(eventsByStopId).length === stops.length &&
    stops.every(hasConsistentEvents) &&
    isAscending(guests.map(guest => guest.number)) &&
    isUnique(guests.flatMap(guest => guest.keys.map(({ key }) => key))) &&
    guests.every(guest => stopIds.has(guest.firstSeenStopId))
  );
}

function isUnique(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function isAscending(values: number[]): boolean {
  return values.every((value, index) => value > (values[index - 1] ?? -Infinity));
}
