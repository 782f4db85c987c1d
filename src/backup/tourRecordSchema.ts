import * as v from 'valibot';
import { MAX_PHOTO_COUNT } from '../domain/limits';
import { isRecordConsistent } from '../domain/recordConsistency';
import {
  COUNT_DIRECTIONS,
  COUNT_MODES,
  COUNT_RESULTS,
  COUNT_SOURCES,
  KEY_KINDS,
  RATINGS,
  TOUR_STATUSES,
  type TourRecord,
} from '../domain/types';
import { PHOTO_DIRECTORY_NAME } from '../photos/photoFiles';

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** Has no dot or slash, so that a path built from an id stays in its directory. */
const ID_PATTERN = '[A-Za-z0-9-]{1,64}';

export const idSchema = v.pipe(v.string(), v.regex(new RegExp(`^${ID_PATTERN}$`)));
const textSchema = v.string();
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const timestampSchema = v.pipe(countSchema, v.maxValue(MAX_TIMESTAMP));
const utcOffsetSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(-MAX_UTC_OFFSET_MINUTES),
  v.maxValue(MAX_UTC_OFFSET_MINUTES),
);
const keysSchema = v.array(v.object({ key: textSchema, kind: v.picklist(KEY_KINDS) }));

export const zonedTimeSchema = v.object({
  timestamp: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
});

const tourSchema = v.object({
  id: idSchema,
  title: textSchema,
  status: v.picklist(TOUR_STATUSES),
  startedAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  segmentStartedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  endedUtcOffsetMinutes: v.nullable(utcOffsetSchema),
  durationSec: countSchema,
  place: v.nullable(textSchema),
  rating: v.nullable(v.picklist(RATINGS)),
  notes: textSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: v.null(),
});

const stopSchema = v.object({
  id: idSchema,
  tourId: idSchema,
  index: countSchema,
  name: textSchema,
  direction: v.picklist(COUNT_DIRECTIONS),
  mode: v.picklist(COUNT_MODES),
  groupSize: v.nullable(countSchema),
  counted: countSchema,
  anonymousCount: countSchema,
  unseenGuestCount: countSchema,
  hasMixedKeyKinds: v.boolean(),
  isBaseline: v.boolean(),
  startedAt: timestampSchema,
  savedAt: v.nullable(timestampSchema),
  utcOffsetMinutes: utcOffsetSchema,
  missingGuestIds: v.array(idSchema),
  excusedGuestIds: v.array(idSchema),
});

const eventSchema = v.object({
  id: idSchema,
  stopId: idSchema,
  sequenceNumber: countSchema,
  source: v.picklist(COUNT_SOURCES),
  result: v.picklist(COUNT_RESULTS),
  guestKey: v.nullable(textSchema),
  guestId: v.nullable(idSchema),
  at: timestampSchema,
  groupSizeDelta: v.picklist([0, 1]),
  previousKeys: v.nullable(keysSchema),
  previousExcusedStopIndex: v.nullable(countSchema),
});

const guestSchema = v.object({
  id: idSchema,
  tourId: idSchema,
  number: countSchema,
  name: textSchema,
  note: textSchema,
  keys: keysSchema,
  firstSeenStopId: v.nullable(idSchema),
  joinedLate: v.boolean(),
  excusedStopIndex: v.nullable(countSchema),
});

const photoSchema = v.object({
  id: idSchema,
  tourId: idSchema,
  filePath: v.pipe(
    v.string(),
    v.regex(new RegExp(`^${PHOTO_DIRECTORY_NAME}/${ID_PATTERN}\\.jpg$`)),
  ),
  width: countSchema,
  height: countSchema,
  bytes: countSchema,
  createdAt: timestampSchema,
});

export const tourRecordSchema: v.GenericSchema<unknown, TourRecord> = v.pipe(
  v.object({
    tour: tourSchema,
    stops: v.array(stopSchema),
    eventsByStopId: v.record(idSchema, v.array(eventSchema)),
    guests: v.array(guestSchema),
    photos: v.pipe(v.array(photoSchema), v.maxLength(MAX_PHOTO_COUNT)),
  }),
  v.check(record => isRecordConsistent(record), 'The entities of the tour contradict each other'),
);
