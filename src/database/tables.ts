import type { Settings } from '../domain/settings';
import type { CountEvent, Guest, GuestKey, Photo, Stop, Tour } from '../domain/types';
import { defineTable } from './defineTable';

interface GuestKeyRow extends GuestKey {
  tourId: string;
  guestId: string;
  /** The key's position in `Guest.keys`. */
  index: number;
}

export const toursTable = defineTable<Tour>('tours', ['id'], {
  id: 'plain',
  title: 'plain',
  status: 'plain',
  startedAt: 'plain',
  utcOffsetMinutes: 'plain',
  segmentStartedAt: 'plain',
  endedAt: 'plain',
  endedUtcOffsetMinutes: 'plain',
  durationSec: 'plain',
  place: 'plain',
  rating: 'plain',
  notes: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
  deletedAt: 'plain',
});

export const stopsTable = defineTable<Stop>('stops', ['id'], {
  id: 'plain',
  tourId: 'plain',
  index: 'plain',
  name: 'plain',
  direction: 'plain',
  mode: 'plain',
  groupSize: 'plain',
  counted: 'plain',
  anonymousCount: 'plain',
  unseenGuestCount: 'plain',
  hasMixedKeyKinds: 'boolean',
  isBaseline: 'boolean',
  startedAt: 'plain',
  savedAt: 'plain',
  utcOffsetMinutes: 'plain',
  missingGuestIds: 'json',
  excusedGuestIds: 'json',
});

export const guestsTable = defineTable<Omit<Guest, 'keys'>>('guests', ['id'], {
  id: 'plain',
  tourId: 'plain',
  number: 'plain',
  name: 'plain',
  note: 'plain',
  firstSeenStopId: 'plain',
  joinedLate: 'boolean',
  excusedStopIndex: 'plain',
});

export const guestKeysTable = defineTable<GuestKeyRow>('guestKeys', ['tourId', 'key'], {
  tourId: 'plain',
  key: 'plain',
  kind: 'plain',
  guestId: 'plain',
  index: 'plain',
});

export const eventsTable = defineTable<CountEvent>('countEvents', ['stopId', 'sequenceNumber'], {
  stopId: 'plain',
  sequenceNumber: 'plain',
  id: 'plain',
  source: 'plain',
  result: 'plain',
  guestKey: 'plain',
  guestId: 'plain',
  at: 'plain',
  groupSizeDelta: 'plain',
  previousKeys: 'json',
  previousExcusedStopIndex: 'plain',
});

export const photosTable = defineTable<Photo>('photos', ['id'], {
  id: 'plain',
  tourId: 'plain',
  filePath: 'plain',
  width: 'plain',
  height: 'plain',
  bytes: 'plain',
  createdAt: 'plain',
});

export const settingsTable = defineTable<Settings>('settings', [], {
  tutorialDone: 'boolean',
  portraitLock: 'boolean',
  theme: 'plain',
  language: 'plain',
  lastBackupAt: 'plain',
});
