import type { TourSummary } from '../../domain/types';
import { archivePageFailed, archivePageLoaded, archivePageRequested } from '../slices/archiveSlice';
import type { AppThunk } from '../types';

const PAGE_SIZE = 20;
const MAX_REUSABLE_TOUR_COUNT = 100;

export function loadNextArchivePage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository, logger }) => {
    const { status, cursor, hasMore } = getState().archive;
    if (status === 'loading' || !hasMore) {
      return;
    }
    dispatch(archivePageRequested());
    try {
      const page = await repository.listArchivedTours({ after: cursor, limit: PAGE_SIZE });
      dispatch(archivePageLoaded({ page, hasMore: page.length === PAGE_SIZE }));
    } catch (error) {
      logger.logError(`Could not load the archive page: cursor.id=${cursor?.id}`, error);
      dispatch(archivePageFailed());
    }
  };
}

/** Resolves with the newest archived tours whose group can be reused. */
export function listToursWithGuests(): AppThunk<Promise<TourSummary[]>> {
  return (_dispatch, _getState, { repository }) =>
    repository.listArchivedTours({
      after: null,
      limit: MAX_REUSABLE_TOUR_COUNT,
      requiresGuests: true,
    });
}
