import type { Settings } from '../domain/settings';

export interface Display {
  /** Has no reference count, so it needs a single caller. */
  setKeepAwake: (isEnabled: boolean) => void;
  /** Passing false overrides Android's rotation lock: do so only to end a lock, never at launch. */
  setPortraitLock: (isLocked: boolean) => void;
  /** Themes native UI such as the keyboard and the pickers. */
  setNativeTheme: (theme: Settings['theme']) => void;
  /** Gives the status and navigation bars icons that are legible on the screen's background. */
  setSystemBarStyle: (style: 'light-content' | 'dark-content') => void;
}
