import { useLayoutEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import type { Settings } from '../domain/settings';
import { useServices } from '../services/ServicesContext';
import { getSystemBarStyle } from './systemBars';
import { ThemeContext } from './useTheme';

export interface ThemeProviderProps extends PropsWithChildren {
  setting: Settings['theme'];
}

export function ThemeProvider({ setting, children }: ThemeProviderProps) {
  const { display } = useServices();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = setting === 'system' ? systemTheme : setting;

  useLayoutEffect(() => {
    display.setNativeTheme(setting);
  }, [display, setting]);

  useLayoutEffect(() => {
    display.setSystemBarStyle(getSystemBarStyle(themeName));
  }, [display, themeName]);

  return <ThemeContext value={themeName}>{children}</ThemeContext>;
}
