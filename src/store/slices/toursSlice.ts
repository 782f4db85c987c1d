import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tour, TourRecord } from '../../domain/types';

interface ToursState {
  runningTourId: string | null;
  /** The running tour and the tours opened since launch. These are ahead of the database. */
  recordsById: Record<string, TourRecord>;
}

const initialState: ToursState = { runningTourId: null, recordsById: {} };

function storeRecord(state: ToursState, record: TourRecord): void {
  const { id, status } = record.tour;
  state.recordsById[id] = record;
  if (status === 'running') {
    state.runningTourId = id;
  } else if (state.runningTourId === id) {
    state.runningTourId = null;
  }
}

export const toursSlice = createSlice({
  name: 'tours',
  initialState,
  reducers: {
    tourLoaded(state, { payload: record }: PayloadAction<TourRecord>) {
      if (!(record.tour.id in state.recordsById)) {
        storeRecord(state, record);
      }
    },
    tourChanged(state, action: PayloadAction<{ record: TourRecord; previousTour: Tour }>) {
      storeRecord(state, action.payload.record);
    },
    purgedToursUnloaded(state, { payload: tourIds }: PayloadAction<string[]>) {
      for (const tourId of tourIds) {
        if (state.recordsById[tourId]?.tour.deletedAt !== null) {
          delete state.recordsById[tourId];
        }
      }
    },
  },
});

export const { tourLoaded, tourChanged, purgedToursUnloaded } = toursSlice.actions;
