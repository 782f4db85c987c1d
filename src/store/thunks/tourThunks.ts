import { renameStop } from '../../domain/stops';
import { finishTour, isInArchive, resumeTour, updateTour } from '../../domain/tours';
import type { Tour, TourChange, TourRecord, ZonedTime } from '../../domain/types';
import { selectTourRecord } from '../selectors';
import { noticeChanged } from '../slices/counterSlice';
import { tourLoaded } from '../slices/toursSlice';
import type { AppThunk, RootState } from '../types';
import { commitChange } from './commitChange';

export type TourDetails = Partial<Pick<Tour, 'title' | 'place' | 'rating' | 'notes'>>;

type TourRule = (record: TourRecord, now: ZonedTime) => TourChange;

export function requireTourRecord(state: RootState, tourId: string): TourRecord {
  const record = selectTourRecord(state, tourId);
  if (record === null) {
    throw new Error(`Tour not found: tourId=${tourId}`);
  }
  return record;
}

/** Reads the database only when the tour is not in memory. */
export function loadTour(tourId: string): AppThunk<Promise<TourRecord>> {
  return async (dispatch, getState, { repository }) => {
    if (selectTourRecord(getState(), tourId) === null) {
      const record = await repository.loadTourRecord(tourId);
      if (record !== null) {
        dispatch(tourLoaded(record));
      }
    }
    return requireTourRecord(getState(), tourId);
  };
}

/** Commits what `rule` returns for a loaded tour. */
export function changeTour(tourId: string, rule: TourRule): AppThunk {
  return (dispatch, getState, { clock }) => {
    const record = requireTourRecord(getState(), tourId);
    dispatch(commitChange(record, rule(record, clock.getTime())));
  };
}

/** Drops an edit of a deleted tour: once its rows are purged, the write would block the queue. */
function editTour(tourId: string, rule: TourRule): AppThunk {
  return (dispatch, getState) => {
    if (requireTourRecord(getState(), tourId).tour.deletedAt === null) {
      dispatch(changeTour(tourId, rule));
    }
  };
}

export function updateTourDetails(tourId: string, details: TourDetails): AppThunk {
  return editTour(tourId, (record, now) => updateTour(record, details, now));
}

export function updateStopName(tourId: string, stopId: string, name: string): AppThunk {
  return editTour(tourId, record => renameStop(record, stopId, name));
}

export function finishRunningTour(): AppThunk {
  return (dispatch, getState) => {
    const { runningTourId } = getState().tours;
    if (runningTourId !== null) {
      dispatch(changeTour(runningTourId, finishTour));
      dispatch(noticeChanged(null));
    }
  };
}

/** Finishes the running tour first, so the screen must ask the guide when there is one. */
export function resumeArchivedTour(tourId: string): AppThunk {
  return (dispatch, getState) => {
    if (isInArchive(requireTourRecord(getState(), tourId).tour)) {
      dispatch(finishRunningTour());
      dispatch(changeTour(tourId, resumeTour));
    }
  };
}
