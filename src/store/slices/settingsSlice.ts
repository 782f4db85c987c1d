import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';

interface SettingsState {
  /** Nothing is rendered before this is true, so the wrong theme or language never shows. */
  isLoaded: boolean;
  values: Settings;
}

const initialState: SettingsState = { isLoaded: false, values: DEFAULT_SETTINGS };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Settings>) {
      state.isLoaded = true;
      state.values = action.payload;
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
