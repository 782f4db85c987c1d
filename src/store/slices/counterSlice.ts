import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CountNotice } from '../../domain/countOutcome';
import type { GuestListEntry } from '../../domain/guestList/types';

interface CounterState {
  /** The result of the newest input at the open stop. */
  notice: CountNotice | null;
  /** The guest lists added in Count Setup. They join the tour when the stop starts. */
  pendingGuestLists: GuestListEntry[][];
}

const initialState: CounterState = { notice: null, pendingGuestLists: [] };

export const counterSlice = createSlice({
  name: 'counter',
  initialState,
  reducers: {
    noticeChanged(state, action: PayloadAction<CountNotice | null>) {
      state.notice = action.payload;
    },
    pendingGuestListAdded(state, action: PayloadAction<GuestListEntry[]>) {
      state.pendingGuestLists.push(action.payload);
    },
    pendingGuestListsCleared(state) {
      state.pendingGuestLists = [];
    },
  },
});

export const { noticeChanged, pendingGuestListAdded, pendingGuestListsCleared } =
  counterSlice.actions;
