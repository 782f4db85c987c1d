import { classifyInput, type CountInput } from '../../src/domain/counting';
import { getOpenCount, type OpenCount } from '../../src/domain/openCount';
import { buildStartChange } from '../../src/domain/startCount';
import { saveStop } from '../../src/domain/stops';
import { applyTourChange, createEmptyRecord } from '../../src/domain/tourRecord';
import { createTour, finishTour } from '../../src/domain/tours';
import type { CountMode, Rating, Timestamp, TourChange, TourRecord } from '../../src/domain/types';
import { createGuestEntries, getTicketCode } from './guestNames';

const UTC_OFFSET_MINUTES = 120;
const COUNT_INTERVAL_MS = 3000;
const STOP_INTERVAL_MS = 53 * 60_000;

export interface SampleTour {
  title: string;
  place: string;
  groupSize: number;
  mode: CountMode;
  stopNames: string[];
  /** The stop at which the last guest is missing. */
  shortStopIndex?: number;
  rating?: Rating;
  notes?: string;
}

/** Plays a whole tour through the counting rules and returns it finished. */
export function buildSampleTour(
  sample: SampleTour,
  startedAt: Timestamp,
  generateId: () => string,
): TourRecord {
  const { title, place, groupSize, mode, rating = null, notes = '' } = sample;
  const now = { timestamp: startedAt, utcOffsetMinutes: UTC_OFFSET_MINUTES };
  const context = { now, generateId };
  const tour = { ...createTour({ title, place }, context), rating, notes };
  let record = createEmptyRecord(tour);

  function applyRule(rule: (count: OpenCount) => TourChange | null) {
    const count = getOpenCount(record);
    const change = count && rule(count);
    record = change === null ? record : applyTourChange(record, change);
  }

  for (const [stopIndex, name] of sample.stopNames.entries()) {
    const guestLists =
      mode === 'identified' && stopIndex === 0 ? [createGuestEntries(groupSize)] : [];
    const stop = { name, mode, groupSize, direction: 'up' as const };
    record = applyTourChange(record, buildStartChange(record, { tour, stop }, guestLists, context));
    const presentCount = stopIndex === sample.shortStopIndex ? groupSize - 1 : groupSize;
    for (let index = 0; index < presentCount; index += 1) {
      const input: CountInput =
        mode === 'simple' ? { source: 'volume' } : { source: 'qr', guestKey: getTicketCode(index) };
      applyRule(count => classifyInput(count, input, context).change);
      now.timestamp += COUNT_INTERVAL_MS;
    }
    applyRule(count => saveStop(count, now));
    now.timestamp += STOP_INTERVAL_MS;
  }
  return applyTourChange(record, finishTour(record, now));
}
