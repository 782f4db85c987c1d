import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { NavigationBar } from '@zoontek/react-native-navigation-bar';
import { Appearance, StatusBar } from 'react-native';
import Orientation from 'react-native-orientation-locker';
import type { Display } from '../services/Display';

export function createDisplay(): Display {
  let wasPortraitLocked = false;

  return {
    setKeepAwake(isEnabled) {
      if (isEnabled) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
    setPortraitLock(isLocked) {
      if (isLocked) {
        Orientation.lockToPortrait();
      } else if (wasPortraitLocked) {
        // Unlocking overrides Android's own rotation lock, so it only ever ends a lock.
        Orientation.unlockAllOrientations();
      }
      wasPortraitLocked = isLocked;
    },
    setNativeTheme(theme) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    },
    setSystemBarStyle(style) {
      StatusBar.setBarStyle(style);
      NavigationBar.setBarStyle(style);
    },
  };
}
