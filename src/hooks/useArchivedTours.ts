import { useEffect } from 'react';
import type { TourSummary } from '../domain/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectArchivedTours } from '../store/selectors';
import { loadNextArchivePage } from '../store/thunks/archiveThunks';

/** Returns the loaded part of the archive, and loads its first page when needed. */
export function useArchivedTours(): TourSummary[] {
  const dispatch = useAppDispatch();
  const isIdle = useAppSelector(state => state.archive.status === 'idle');
  useEffect(() => {
    if (isIdle) {
      void dispatch(loadNextArchivePage());
    }
  }, [dispatch, isIdle]);
  return useAppSelector(selectArchivedTours);
}
