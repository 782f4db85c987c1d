import { indexCountsByGuestId } from './countEvents';
import type { CountEvent, Guest } from './types';

type GuestFields = Pick<Guest, 'id' | 'tourId' | 'number'> & Partial<Guest>;

export function createGuest(fields: GuestFields): Guest {
  return {
    name: '',
    note: '',
    keys: [],
    firstSeenStopId: null,
    joinedLate: false,
    excusedStopIndex: null,
    ...fields,
  };
}

export function getNextGuestNumber(guests: Guest[]): number {
  return (guests.at(-1)?.number ?? 0) + 1;
}

export function isExcused(guest: Guest): boolean {
  return guest.excusedStopIndex !== null;
}

export function countParticipants(guests: Guest[]): number {
  return guests.filter(guest => !isExcused(guest)).length;
}

export function hasKey(guest: Pick<Guest, 'keys'>, key: string | null): boolean {
  return guest.keys.some(guestKey => guestKey.key === key);
}

export function findGuest(guests: Guest[], guestId: string | null): Guest | undefined {
  return guests.find(guest => guest.id === guestId);
}

export function findGuestByKey(guests: Guest[], key: string): Guest | undefined {
  return guests.find(guest => hasKey(guest, key));
}

/** Returns the guests who take part and are not counted by `events`. */
export function listUnseenGuests(guests: Guest[], events: CountEvent[]): Guest[] {
  const countsByGuestId = indexCountsByGuestId(events);
  return guests.filter(guest => !isExcused(guest) && !countsByGuestId.has(guest.id));
}

export function listGuestIdsFirstSeenAt(guests: Guest[], stopId: string): string[] {
  return guests.filter(guest => guest.firstSeenStopId === stopId).map(guest => guest.id);
}
