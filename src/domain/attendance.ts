import { indexCountsByGuestId } from './countEvents';
import { foldText } from './foldText';
import { isExcused } from './guests';
import type { OpenCount } from './openCount';
import { getStopEvents } from './tourRecord';
import type { Guest, TourRecord, ZonedTime } from './types';

export interface GuestAttendance {
  guest: Guest;
  status: 'missing' | 'present' | 'excused';
  /** The guest's newest count, at any stop. */
  lastSeen: ZonedTime | null;
  /** Whether "Here", and no read, counted the guest at the open stop. */
  isMarkedManually: boolean;
}

export function listAttendance({ record, events, guests }: OpenCount): GuestAttendance[] {
  const countsByGuestId = indexCountsByGuestId(events);
  const lastSeenByGuestId = indexLastSeenByGuestId(record);
  return guests.map(guest => {
    const count = countsByGuestId.get(guest.id);
    const absence = isExcused(guest) ? 'excused' : 'missing';
    return {
      guest,
      status: count === undefined ? absence : 'present',
      lastSeen: lastSeenByGuestId.get(guest.id) ?? null,
      isMarkedManually: count?.source === 'manual',
    };
  });
}

export function filterAttendance(
  attendance: GuestAttendance[],
  status: GuestAttendance['status'],
): GuestAttendance[] {
  return attendance.filter(entry => entry.status === status);
}

/**
 * Returns a function that finds the guests whose name, note or keys hold every word of a query,
 * ignoring case and accents.
 */
export function createGuestSearch(
  attendance: GuestAttendance[],
  getDisplayName: (guest: Guest) => string,
): (query: string) => GuestAttendance[] {
  const getSearchText = ({ guest }: GuestAttendance) =>
    foldText([getDisplayName(guest), guest.note, ...guest.keys.map(({ key }) => key)].join(' '));
  let searchTexts: string[] | undefined;

  return query => {
    if (query.trim() === '') {
      return attendance;
    }
    searchTexts ??= attendance.map(getSearchText);
    const words = foldText(query).split(/\s+/);
    const matches = searchTexts.map(text => words.every(word => text.includes(word)));
    return attendance.filter((_, index) => matches[index]);
  };
}

function indexLastSeenByGuestId(record: TourRecord): Map<string, ZonedTime> {
  const lastSeenByGuestId = new Map<string, ZonedTime>();
  for (const { id, utcOffsetMinutes } of record.stops) {
    for (const [guestId, event] of indexCountsByGuestId(getStopEvents(record, id))) {
      lastSeenByGuestId.set(guestId, { timestamp: event.at, utcOffsetMinutes });
    }
  }
  return lastSeenByGuestId;
}
