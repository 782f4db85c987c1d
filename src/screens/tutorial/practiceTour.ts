import { classifyInput } from '../../domain/counting';
import { getOpenCount, type OpenCount } from '../../domain/openCount';
import { createStop, getNextStopSetup, saveStop } from '../../domain/stops';
import { applyTourChange, createEmptyRecord } from '../../domain/tourRecord';
import { createTour } from '../../domain/tours';
import type {
  ChangeContext,
  CountMode,
  StopSetup,
  TourChange,
  TourRecord,
} from '../../domain/types';

export const PRACTICE_GROUP_SIZE = 3;

export function startPracticeTour(mode: CountMode, context: ChangeContext): OpenCount {
  const record = createEmptyRecord(createTour({ title: '', place: null }, context));
  const setup: StopSetup = { name: '', direction: 'up', mode, groupSize: PRACTICE_GROUP_SIZE };
  return applyPracticeChange(record, createStop(record, setup, context));
}

export function applyPracticeChange(record: TourRecord, change: TourChange | null): OpenCount {
  const count = getOpenCount(change === null ? record : applyTourChange(record, change));
  if (count === null) {
    throw new Error(`The practice tour has no open stop: stopCount=${record.stops.length}`);
  }
  return count;
}

export function countWholeGroup(initialCount: OpenCount, context: ChangeContext): OpenCount {
  let count = initialCount;
  while (count.stop.counted < PRACTICE_GROUP_SIZE) {
    count = applyPracticeChange(
      count.record,
      classifyInput(count, { source: 'tap' }, context).change,
    );
  }
  return count;
}

export function openNextStop(count: OpenCount, context: ChangeContext): OpenCount {
  const record = applyTourChange(count.record, saveStop(count, context.now));
  return applyPracticeChange(record, createStop(record, getNextStopSetup(record), context));
}
