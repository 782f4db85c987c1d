import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { NavigationBar } from '@zoontek/react-native-navigation-bar';
import { Appearance, StatusBar } from 'react-native';
import Orientation from 'react-native-orientation-locker';
import { createDisplay } from './display';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('@zoontek/react-native-navigation-bar', () => ({
  NavigationBar: { setBarStyle: jest.fn() },
}));
jest.mock('react-native-orientation-locker', () => ({
  lockToPortrait: jest.fn(),
  unlockAllOrientations: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, expectedMethod) => {
  createDisplay().setKeepAwake(isEnabled);

  expect(expectedMethod).toHaveBeenCalledTimes(1);
});

it('locks to portrait', () => {
  createDisplay().setPortraitLock(true);

  expect(Orientation.lockToPortrait).toHaveBeenCalledTimes(1);
});

it('ends its own portrait lock', () => {
  const display = createDisplay();
  display.setPortraitLock(true);

  display.setPortraitLock(false);

  expect(Orientation.unlockAllOrientations).toHaveBeenCalledTimes(1);
});

it("does not override the system's rotation lock at launch", () => {
  createDisplay().setPortraitLock(false);

  expect(Orientation.unlockAllOrientations).not.toHaveBeenCalled();
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('maps the theme %s to the color scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createDisplay().setNativeTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

it('styles both system bars', () => {
  const setStatusBarStyle = jest.spyOn(StatusBar, 'setBarStyle').mockImplementation();

  createDisplay().setSystemBarStyle('light-content');

  expect(setStatusBarStyle).toHaveBeenCalledWith('light-content');
  expect(NavigationBar.setBarStyle).toHaveBeenCalledWith('light-content');
});
