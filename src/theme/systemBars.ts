import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';
import type { ThemeName } from './colors';
import { useTheme } from './useTheme';

export function getSystemBarStyle(themeName: ThemeName): 'dark-content' | 'light-content' {
  return themeName === 'light' ? 'dark-content' : 'light-content';
}

/** Styles the system bars for a focused screen whose theme is not the app's. */
export function useSystemBarTheme(screenTheme: ThemeName): void {
  const { display } = useServices();
  const { themeName: appTheme } = useTheme();
  useFocusEffect(
    useCallback(() => {
      display.setSystemBarStyle(getSystemBarStyle(screenTheme));
      return () => display.setSystemBarStyle(getSystemBarStyle(appTheme));
    }, [display, screenTheme, appTheme]),
  );
}
