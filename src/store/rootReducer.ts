import { combineSlices } from '@reduxjs/toolkit';
import { archiveSlice } from './slices/archiveSlice';
import { counterSlice } from './slices/counterSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';
import { toursSlice } from './slices/toursSlice';

export const rootReducer = combineSlices(
  archiveSlice,
  counterSlice,
  settingsSlice,
  storageSlice,
  toursSlice,
);
