import { findGuestCount } from './countEvents';
import { findGuest, hasKey, isExcused } from './guests';
import {
  buildCountChange,
  clearGroupSizeDeltas,
  shiftGroupSize,
  type OpenCount,
} from './openCount';
import type { CountEvent, Guest, TourChange } from './types';

export type GuestDetails = Partial<Pick<Guest, 'name' | 'note'>>;

export interface GuestRemoval {
  guestId: string;
  /** The guide decides: a wrong list entry is part of the size, a stranger's ticket may not be. */
  lowersGroupSize: boolean;
}

export function editGuest(
  count: OpenCount,
  guestId: string,
  details: GuestDetails,
): TourChange | null {
  const guest = findGuest(count.guests, guestId);
  return guest === undefined ? null : { tourId: guest.tourId, guests: [{ ...guest, ...details }] };
}

/** Lets an uncounted guest sit out, at this stop and the following ones. */
export function excuseGuest(count: OpenCount, guestId: string): TourChange | null {
  const guest = findGuest(count.guests, guestId);
  if (guest === undefined || isExcused(guest) || findGuestCount(count.events, guestId)) {
    return null;
  }
  return buildCountChange(count, {
    guests: [{ ...guest, excusedStopIndex: count.stop.index }],
    stop: { groupSize: shiftGroupSize(count.stop, -1) },
  });
}

export function rejoinGuest(count: OpenCount, guestId: string): TourChange | null {
  const guest = findGuest(count.guests, guestId);
  if (guest === undefined || !isExcused(guest)) {
    return null;
  }
  return buildCountChange(count, {
    guests: [{ ...guest, excusedStopIndex: null }],
    stop: { groupSize: shiftGroupSize(count.stop, 1) },
  });
}

/** Removes a guest with their events at the open stop. Saved stops keep their figures. */
export function removeGuest(count: OpenCount, removal: GuestRemoval): TourChange | null {
  const guest = findGuest(count.guests, removal.guestId);
  if (guest === undefined) {
    return null;
  }
  const isOfGuest = (event: CountEvent) =>
    event.guestId === null ? hasKey(guest, event.guestKey) : event.guestId === guest.id;
  const detachedEvents = Object.values(count.record.eventsByStopId)
    .flat()
    .filter(event => event.stopId !== count.stop.id && event.guestId === guest.id)
    .map(event => ({ ...event, guestId: null }));
  const keptEvents = count.events.filter(event => !isOfGuest(event));
  const lowersGroupSize = removal.lowersGroupSize && !isExcused(guest);
  return buildCountChange(count, {
    removedGuestIds: [guest.id],
    removedEvents: count.events.filter(isOfGuest),
    events: [...detachedEvents, ...(lowersGroupSize ? clearGroupSizeDeltas(keptEvents) : [])],
    stop: { groupSize: shiftGroupSize(count.stop, lowersGroupSize ? -1 : 0) },
  });
}
