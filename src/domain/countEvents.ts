import type { CountEvent } from './types';

export function isCounted(event: CountEvent): boolean {
  return event.result === 'new' || event.result === 'addedUnknown';
}

/** Returns the event that counted each identified guest. */
export function indexCountsByGuestId(events: CountEvent[]): Map<string, CountEvent> {
  const countsByGuestId = new Map<string, CountEvent>();
  for (const event of events) {
    if (event.guestId !== null && isCounted(event)) {
      countsByGuestId.set(event.guestId, event);
    }
  }
  return countsByGuestId;
}

export function findGuestCount(events: CountEvent[], guestId: string): CountEvent | undefined {
  return events.find(event => event.guestId === guestId && isCounted(event));
}
