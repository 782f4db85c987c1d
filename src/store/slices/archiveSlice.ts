import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ArchiveCursor } from '../../database/TourRepository';
import { summarizeTour } from '../../domain/tourRecord';
import { isInArchive } from '../../domain/tours';
import type { TourSummary } from '../../domain/types';
import { tourChanged } from './toursSlice';

interface ArchiveState {
  status: 'idle' | 'loading' | 'loaded' | 'failed';
  /** The loaded pages and every tour changed since launch, also one that left the archive. */
  summariesById: Record<string, TourSummary>;
  /** The end of the loaded pages. */
  cursor: ArchiveCursor | null;
  hasMore: boolean;
  tourCount: number;
  /** The tours that the undo toast restores. */
  deletedTourIds: string[];
}

const initialState: ArchiveState = {
  status: 'idle',
  summariesById: {},
  cursor: null,
  hasMore: true,
  tourCount: 0,
  deletedTourIds: [],
};

export const archiveSlice = createSlice({
  name: 'archive',
  initialState,
  reducers: {
    archiveReset(state, { payload: tourCount }: PayloadAction<number>) {
      return { ...initialState, tourCount, deletedTourIds: state.deletedTourIds };
    },
    archivePageRequested(state) {
      state.status = 'loading';
    },
    archivePageLoaded(state, action: PayloadAction<{ page: TourSummary[]; hasMore: boolean }>) {
      for (const summary of action.payload.page) {
        // A summary in memory can be ahead of the database.
        state.summariesById[summary.tour.id] ??= summary;
        state.cursor = summary.tour;
      }
      state.hasMore = action.payload.hasMore;
      state.status = 'loaded';
    },
    archivePageFailed(state) {
      state.status = 'failed';
    },
    deletionAdded(state, action: PayloadAction<string>) {
      state.deletedTourIds.push(action.payload);
    },
    deletionsCleared(state) {
      state.deletedTourIds = [];
    },
  },
  extraReducers: builder => {
    builder.addCase(tourChanged, (state, { payload: { record, previousTour } }) => {
      const isListed = isInArchive(record.tour);
      const wasListed = isInArchive(previousTour);
      if (isListed || wasListed) {
        state.summariesById[record.tour.id] = summarizeTour(record.tour, record.stops);
        state.tourCount += Number(isListed) - Number(wasListed);
      }
    });
  },
});

export const {
  archiveReset,
  archivePageRequested,
  archivePageLoaded,
  archivePageFailed,
  deletionAdded,
  deletionsCleared,
} = archiveSlice.actions;
