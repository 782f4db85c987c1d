import { findGuestCount } from './countEvents';
import { IGNORED_OUTCOME, type CountOutcome } from './countOutcome';
import { findGuest, findGuestByKey, listGuestIdsFirstSeenAt } from './guests';
import { buildCountChange, shiftGroupSize, type CountEdit, type OpenCount } from './openCount';
import type { CountEvent, Guest, GuestKey, TourChange } from './types';

/** Removes the newest event and reverses what it did to the size and to its guest. */
export function undoLastEvent(count: OpenCount): CountOutcome {
  const event = count.events.at(-1);
  if (event === undefined) {
    return IGNORED_OUTCOME;
  }
  const change = buildCountChange(count, {
    ...revertGuest(count, event),
    removedEvents: [event],
    stop: { groupSize: shiftGroupSize(count.stop, -event.groupSizeDelta) },
  });
  return { change, notice: { type: 'undone', event } };
}

/** Removes the stop's events. `groupSize` stays, and so do guests added after the baseline. */
export function resetStop(count: OpenCount): TourChange {
  const { stop, events, guests } = count;
  return buildCountChange(count, {
    removedEvents: events,
    removedGuestIds: stop.isBaseline ? listGuestIdsFirstSeenAt(guests, stop.id) : [],
  });
}

/** Takes back a "Here" that is no longer the newest event. Like Reset, it keeps `groupSize`. */
export function markGuestMissing(count: OpenCount, guestId: string): TourChange | null {
  const event = findGuestCount(count.events, guestId);
  return event?.source === 'manual' ? buildCountChange(count, { removedEvents: [event] }) : null;
}

function revertGuest({ stop, guests }: OpenCount, event: CountEvent): CountEdit {
  const guest = findGuest(guests, event.guestId);
  if (guest === undefined) {
    return {};
  }
  const createsGuest = event.result === (stop.isBaseline ? 'new' : 'addedUnknown');
  if (createsGuest && guest.firstSeenStopId === stop.id) {
    return { removedGuestIds: [guest.id] };
  }
  const excusedStopIndex = event.previousExcusedStopIndex ?? guest.excusedStopIndex;
  return { guests: [{ ...guest, excusedStopIndex, keys: revertKeys(guests, guest, event) }] };
}

/** A list added since `event` may have given a dropped key away, or given `guest` another key. */
function revertKeys(guests: Guest[], guest: Guest, event: CountEvent): GuestKey[] {
  if (event.previousKeys === null) {
    return guest.keys;
  }
  const otherGuests = guests.filter(({ id }) => id !== guest.id);
  const restoredKeys = event.previousKeys.filter(({ key }) => !findGuestByKey(otherGuests, key));
  const laterKeys = guest.keys.filter(
    ({ key }) => key !== event.guestKey && !restoredKeys.some(restored => restored.key === key),
  );
  return [...restoredKeys, ...laterKeys];
}
