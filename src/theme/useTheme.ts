import { createContext, useContext } from 'react';
import { PALETTES, type Colors, type ThemeName } from './colors';

/** A subtree can be given another theme, as the complete Counter and the Scanner are. */
export const ThemeContext = createContext<ThemeName>('light');

export function useTheme(): { themeName: ThemeName; colors: Colors } {
  const themeName = useContext(ThemeContext);
  return { themeName, colors: PALETTES[themeName] };
}
