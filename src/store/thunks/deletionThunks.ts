import { isInArchive, markTourDeleted, updateTour } from '../../domain/tours';
import { discardPhotoFiles } from '../../photos/photoFiles';
import type { Services } from '../../services/Services';
import { deletionAdded, deletionsCleared } from '../slices/archiveSlice';
import { noticeChanged } from '../slices/counterSlice';
import type { AppThunk } from '../types';
import { changeTour, loadTour } from './tourThunks';

const UNDO_WINDOW_MS = 5000;

/** Hides an archived tour at once and purges it when the undo window closes. */
export function deleteArchivedTour(tourId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const record = await dispatch(loadTour(tourId));
    if (!isInArchive(record.tour) || getState().archive.deletedTourIds.includes(tourId)) {
      return;
    }
    dispatch(changeTour(tourId, markTourDeleted));
    dispatch(deletionAdded(tourId));

    const { deletedTourIds } = getState().archive;
    setTimeout(() => {
      // An undo or a later deletion replaces the array, which cancels this window.
      if (getState().archive.deletedTourIds === deletedTourIds) {
        dispatch(deletionsCleared());
        dispatch(enqueuePurges(deletedTourIds));
      }
    }, UNDO_WINDOW_MS);
  };
}

export function undoDeletions(): AppThunk {
  return (dispatch, getState) => {
    for (const tourId of getState().archive.deletedTourIds) {
      dispatch(changeTour(tourId, (record, now) => updateTour(record, { deletedAt: null }, now)));
    }
    dispatch(deletionsCleared());
  };
}

export function discardRunningTour(): AppThunk {
  return (dispatch, getState) => {
    const { runningTourId } = getState().tours;
    if (runningTourId !== null) {
      dispatch(changeTour(runningTourId, markTourDeleted));
      dispatch(noticeChanged(null));
      dispatch(enqueuePurges([runningTourId]));
    }
  };
}

/** Deletes the files before the rows, so that an interrupted purge is found and repeated. */
export async function purgeTour(services: Services, tourId: string): Promise<void> {
  const report = await services.repository.loadTourReport(tourId);
  await discardPhotoFiles(services, report?.photos ?? []);
  await services.repository.purgeTour(tourId);
}

function enqueuePurges(tourIds: string[]): AppThunk {
  return (_dispatch, _getState, services) => {
    for (const tourId of tourIds) {
      services.writeQueue.enqueue(() => purgeTour(services, tourId));
    }
  };
}
