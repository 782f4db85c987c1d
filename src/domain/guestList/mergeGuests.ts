import { groupBy } from '../../lib/groupBy';
import { foldText } from '../foldText';
import { countParticipants, createGuest, getNextGuestNumber } from '../guests';
import { buildCountChange, clearGroupSizeDeltas, type OpenCount } from '../openCount';
import type { ChangeContext, Guest, TourChange } from '../types';
import type { GuestListEntry } from './types';

interface GuestMerge {
  /** The tour's guests who are on the list, with the name, note and keys that they lacked. */
  matchedGuests: Guest[];
  newGuests: Guest[];
}

/** Adds a list to the tour and raises `groupSize` to the number of guests who take part. */
export function addGuestList(
  count: OpenCount,
  entries: GuestListEntry[],
  { generateId }: ChangeContext,
): TourChange {
  const { stop, guests, events } = count;
  const { matchedGuests, newGuests } = mergeEntries(guests, entries);
  const addedGuests = newGuests.map(guest => ({ ...guest, id: generateId(), tourId: stop.tourId }));
  const participantCount = countParticipants(guests) + addedGuests.length;
  const raisesGroupSize = participantCount > (stop.groupSize ?? 0);
  return buildCountChange(count, {
    guests: [...matchedGuests, ...addedGuests],
    stop: raisesGroupSize ? { groupSize: participantCount } : {},
    // Undoing an earlier event must not take the size below the list.
    events: clearGroupSizeDeltas(events),
  });
}

/** Returns the guests that the tour would have with `guestLists`. The new ones have no ids yet. */
export function previewGuests(guests: Guest[], guestLists: GuestListEntry[][]): Guest[] {
  const guestsByNumber = new Map(guests.map(guest => [guest.number, guest]));
  for (const entries of guestLists) {
    const { matchedGuests, newGuests } = mergeEntries([...guestsByNumber.values()], entries);
    for (const guest of [...matchedGuests, ...newGuests]) {
      guestsByNumber.set(guest.number, guest);
    }
  }
  return [...guestsByNumber.values()];
}

/** Matches `entries` to `guests` by key, else by name and occurrence. */
function mergeEntries(guests: Guest[], entries: GuestListEntry[]): GuestMerge {
  const guestsByKey = new Map(guests.flatMap(guest => guest.keys.map(({ key }) => [key, guest])));
  const entriesByGuest = new Map<Guest, GuestListEntry>();
  const unmatchedEntries: GuestListEntry[] = [];
  for (const entry of entries) {
    const guest = entry.keys.map(({ key }) => guestsByKey.get(key)).find(Boolean);
    if (guest === undefined) {
      unmatchedEntries.push(entry);
    } else {
      entriesByGuest.set(guest, entry);
    }
  }

  const guestsByName = groupBy(guests, guest => foldText(guest.name.trim()));
  const newGuests: Guest[] = [];
  for (const entry of unmatchedEntries) {
    const guest = guestsByName
      .get(foldText(entry.name.trim()))
      ?.find(namesake => !entriesByGuest.has(namesake) && canMatchByName(namesake, entry));
    if (guest === undefined) {
      const { name, note, keys } = entry;
      const number = getNextGuestNumber(guests) + newGuests.length;
      newGuests.push(createGuest({ id: '', tourId: '', number, name, note, keys }));
    } else {
      entriesByGuest.set(guest, entry);
    }
  }

  const matchedGuests = [...entriesByGuest].map(([guest, entry]) => ({
    ...guest,
    name: guest.name || entry.name,
    note: guest.note || entry.note,
    keys: [...guest.keys, ...entry.keys.filter(({ key }) => !guestsByKey.has(key))],
    // A listed guest outlives an Undo or Reset of the read that created them.
    firstSeenStopId: null,
  }));
  return { matchedGuests, newGuests };
}

/** Namesakes with different tickets are different guests, and so are unnamed guests with keys. */
function canMatchByName(guest: Guest, entry: GuestListEntry): boolean {
  if (entry.name.trim() === '') {
    return entry.keys.length === 0 && guest.keys.length === 0;
  }
  return !entry.keys.some(({ kind }) => guest.keys.some(guestKey => guestKey.kind === kind));
}
