import { createSelector } from '@reduxjs/toolkit';
import { previewGuests } from '../domain/guestList/mergeGuests';
import { getOpenCount } from '../domain/openCount';
import type { Settings } from '../domain/settings';
import { compareArchiveOrder, isInArchive } from '../domain/tours';
import type { Guest, GuestKey, Stop, TourRecord } from '../domain/types';
import type { RootState } from './types';

const NO_GUESTS: Guest[] = [];

export function selectSettings(state: RootState): Settings {
  return state.settings.values;
}

export function selectTourRecord(state: RootState, tourId: string): TourRecord | null {
  return state.tours.recordsById[tourId] ?? null;
}

export function selectRunningRecord(state: RootState): TourRecord | null {
  const { runningTourId } = state.tours;
  return runningTourId === null ? null : selectTourRecord(state, runningTourId);
}

/** The running tour's newest stop, open or saved. */
export function selectCurrentStop(state: RootState): Stop | null {
  return selectRunningRecord(state)?.stops.at(-1) ?? null;
}

export function selectGuests(state: RootState): Guest[] {
  return selectRunningRecord(state)?.guests ?? NO_GUESTS;
}

/** The key that the result banner reports as unknown. */
export function selectUnknownKey({ counter: { notice } }: RootState): GuestKey | null {
  return notice?.type === 'unknown' ? notice.guestKey : null;
}

export const selectOpenCount = createSelector([selectRunningRecord], record =>
  record === null ? null : getOpenCount(record),
);

/** The running tour's guests together with those added in Count Setup. */
export const selectExpectedGuests = createSelector(
  [selectGuests, (state: RootState) => state.counter.pendingGuestLists],
  previewGuests,
);

/** The archive down to the end of the loaded pages, newest first. */
export const selectArchivedTours = createSelector(
  [
    (state: RootState) => state.archive.summariesById,
    (state: RootState) => (state.archive.hasMore ? state.archive.cursor : null),
  ],
  (summariesById, cursor) =>
    Object.values(summariesById)
      .filter(({ tour }) => isInArchive(tour))
      .filter(({ tour }) => cursor === null || compareArchiveOrder(tour, cursor) <= 0)
      .sort((first, second) => compareArchiveOrder(first.tour, second.tour)),
);
