import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StorageState {
  status: 'opening' | 'ready' | 'failed';
  hasWriteFailure: boolean;
}

const initialState: StorageState = { status: 'opening', hasWriteFailure: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageStatusChanged(state, action: PayloadAction<StorageState['status']>) {
      state.status = action.payload;
    },
    writeFailed(state) {
      state.hasWriteFailure = true;
    },
    writesRecovered(state) {
      state.hasWriteFailure = false;
    },
  },
});

export const { storageStatusChanged, writeFailed, writesRecovered } = storageSlice.actions;
