/** Milliseconds since the Unix epoch, UTC. */
export type Timestamp = number;

/** A timestamp with the device's UTC offset at that moment (east of Greenwich is positive). */
export interface ZonedTime {
  timestamp: Timestamp;
  utcOffsetMinutes: number;
}

export const TOUR_STATUSES = ['running', 'archived'] as const;
export const RATINGS = [1, 2, 3, 4] as const;
export const COUNT_DIRECTIONS = ['up', 'down'] as const;
export const COUNT_MODES = ['simple', 'identified'] as const;
export const KEY_KINDS = ['nfc', 'qr'] as const;
export const COUNT_SOURCES = ['volume', 'tap', 'nfc', 'qr', 'manual', 'lateJoiner'] as const;
export const COUNT_RESULTS = ['new', 'duplicate', 'unknown', 'addedUnknown'] as const;

export type Rating = (typeof RATINGS)[number];
type CountDirection = (typeof COUNT_DIRECTIONS)[number];
export type CountMode = (typeof COUNT_MODES)[number];
export type KeyKind = (typeof KEY_KINDS)[number];

export interface Tour {
  id: string;
  /** Empty when the guide gave none. */
  title: string;
  status: (typeof TOUR_STATUSES)[number];
  startedAt: Timestamp;
  /** The UTC offset at `startedAt`. */
  utcOffsetMinutes: number;
  /** The tour's start or its latest resume. */
  segmentStartedAt: Timestamp;
  endedAt: Timestamp | null;
  endedUtcOffsetMinutes: number | null;
  /** The sum of the finished segments. */
  durationSec: number;
  place: string | null;
  rating: Rating | null;
  notes: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** Set from deletion until the tour is purged. */
  deletedAt: Timestamp | null;
}

/** What the guide chooses for a stop. */
export interface StopSetup {
  /** Empty for the localized default, "Stop n". */
  name: string;
  direction: CountDirection;
  mode: CountMode;
  groupSize: number | null;
}

/** A stop's derived figures. They are stored with each event, so that lists never load events. */
interface StopTally {
  counted: number;
  /** The part of `counted` that identifies no guest: taps and volume presses. */
  anonymousCount: number;
  /** Known guests who take part and are not counted. */
  unseenGuestCount: number;
  /** Whether both NFC and code reads are counted. */
  hasMixedKeyKinds: boolean;
}

export interface Stop extends StopSetup, StopTally {
  id: string;
  tourId: string;
  /** Zero-based position in the tour. */
  index: number;
  startedAt: Timestamp;
  /** Null while the stop is open. */
  savedAt: Timestamp | null;
  /** The UTC offset at `savedAt`, or at `startedAt` until the stop is saved. */
  utcOffsetMinutes: number;
  isBaseline: boolean;
  /** Who was unseen when the stop was saved. Empty while it is open and in simple mode. */
  missingGuestIds: string[];
  /** Who was excused when the stop was saved. Empty while it is open. */
  excusedGuestIds: string[];
}

export interface GuestKey {
  key: string;
  kind: KeyKind;
}

export interface CountEvent {
  id: string;
  stopId: string;
  /** Orders a stop's events. `at` cannot, because the clock can be set back. */
  sequenceNumber: number;
  source: (typeof COUNT_SOURCES)[number];
  result: (typeof COUNT_RESULTS)[number];
  guestKey: string | null;
  guestId: string | null;
  at: Timestamp;
  /** What Undo subtracts from `groupSize`. */
  groupSizeDelta: number;
  /** For Undo: the guest's keys before this event assigned `guestKey`. Otherwise null. */
  previousKeys: GuestKey[] | null;
  /** For Undo: the guest's `excusedStopIndex` before this event rejoined them. Otherwise null. */
  previousExcusedStopIndex: number | null;
}

export interface Guest {
  id: string;
  tourId: string;
  /** One-based. An unnamed guest is shown as "Guest <number>". */
  number: number;
  name: string;
  note: string;
  /** Each key is unique within the tour. */
  keys: GuestKey[];
  /** The stop whose read created the guest. Null for a guest from a list. */
  firstSeenStopId: string | null;
  joinedLate: boolean;
  /** The index of the stop since which the guest sits out. Null while they take part. */
  excusedStopIndex: number | null;
}

export interface Photo {
  id: string;
  tourId: string;
  /** Relative to the document directory, whose absolute path changes with each iOS update. */
  filePath: string;
  width: number;
  height: number;
  bytes: number;
  createdAt: Timestamp;
}

/** What sharing needs of a tour. It holds no guest names or keys. */
export interface TourReport {
  tour: Tour;
  /** Ordered by `index`. Only the last one can be open. */
  stops: Stop[];
  /** In the order they were added. */
  photos: Photo[];
}

/** A tour with everything that belongs to it. */
export interface TourRecord extends TourReport {
  /** Has an entry for every stop, ordered by `sequenceNumber`. */
  eventsByStopId: Record<string, CountEvent[]>;
  /** Ordered by `number`. */
  guests: Guest[];
}

/** What a list row needs of a tour. */
export interface TourSummary {
  tour: Tour;
  stopCount: number;
  /** The last saved stop. */
  finalStop: Stop | null;
}

/** One atomic write to one tour. Each listed entity is inserted or, if it exists, updated. */
export interface TourChange {
  tourId: string;
  tour?: Tour;
  stops?: Stop[];
  events?: CountEvent[];
  guests?: Guest[];
  photos?: Photo[];
  /** Removing a stop removes its events. */
  removedStopIds?: string[];
  removedEvents?: CountEvent[];
  removedGuestIds?: string[];
  removedPhotoIds?: string[];
}

/** The impure inputs of a rule, passed in so that the rule stays a pure function. */
export interface ChangeContext {
  now: ZonedTime;
  generateId: () => string;
}
