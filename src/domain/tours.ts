import { getOpenCount } from './openCount';
import { discardStop, saveStop } from './stops';
import type { ChangeContext, Timestamp, Tour, TourChange, TourRecord, ZonedTime } from './types';

export type TourSetup = Pick<Tour, 'title' | 'place'>;

export function createTour(setup: TourSetup, { now, generateId }: ChangeContext): Tour {
  return {
    ...setup,
    id: generateId(),
    status: 'running',
    startedAt: now.timestamp,
    utcOffsetMinutes: now.utcOffsetMinutes,
    segmentStartedAt: now.timestamp,
    endedAt: null,
    endedUtcOffsetMinutes: null,
    durationSec: 0,
    rating: null,
    notes: '',
    createdAt: now.timestamp,
    updatedAt: now.timestamp,
    deletedAt: null,
  };
}

export function updateTour(
  { tour }: TourRecord,
  fields: Partial<Tour>,
  now: ZonedTime,
): TourChange {
  return { tourId: tour.id, tour: { ...tour, ...fields, updatedAt: now.timestamp } };
}

/** Archives a running tour. Its open stop is saved if it has events and dropped if not. */
export function finishTour(record: TourRecord, now: ZonedTime): TourChange {
  const fields: Partial<Tour> = {
    status: 'archived',
    endedAt: now.timestamp,
    endedUtcOffsetMinutes: now.utcOffsetMinutes,
    durationSec: getElapsedSec(record.tour, now.timestamp),
  };
  const change = updateTour(record, fields, now);
  const count = getOpenCount(record);
  if (count === null) {
    return change;
  }
  return { ...change, ...(count.events.length > 0 ? saveStop(count, now) : discardStop(count)) };
}

export function resumeTour(record: TourRecord, now: ZonedTime): TourChange {
  const fields: Partial<Tour> = {
    status: 'running',
    segmentStartedAt: now.timestamp,
    endedAt: null,
    endedUtcOffsetMinutes: null,
  };
  return updateTour(record, fields, now);
}

/** Hides the tour until it is purged. A running tour stops running. */
export function markTourDeleted(record: TourRecord, now: ZonedTime): TourChange {
  return updateTour(record, { status: 'archived', deletedAt: now.timestamp }, now);
}

/** Returns the finished segments plus the running one, which a clock set back cannot make negative. */
export function getElapsedSec(tour: Tour, now: Timestamp): number {
  if (tour.status === 'archived') {
    return tour.durationSec;
  }
  return tour.durationSec + Math.max(0, Math.floor((now - tour.segmentStartedAt) / 1000));
}

export function getTourStart(tour: Tour): ZonedTime {
  return { timestamp: tour.startedAt, utcOffsetMinutes: tour.utcOffsetMinutes };
}

export function getTourEnd(tour: Tour): ZonedTime | null {
  if (tour.endedAt === null || tour.endedUtcOffsetMinutes === null) {
    return null;
  }
  return { timestamp: tour.endedAt, utcOffsetMinutes: tour.endedUtcOffsetMinutes };
}

export function isInArchive(tour: Tour): boolean {
  return tour.status === 'archived' && tour.deletedAt === null;
}

type ArchivePosition = Pick<Tour, 'startedAt' | 'id'>;

/** Orders tours newest first, and by descending id where they started together. */
export function compareArchiveOrder(first: ArchivePosition, second: ArchivePosition): number {
  if (first.id === second.id) {
    return 0;
  }
  return second.startedAt - first.startedAt || (first.id < second.id ? 1 : -1);
}
