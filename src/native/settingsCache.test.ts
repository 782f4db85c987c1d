import AsyncStorage from '@react-native-async-storage/async-storage';
import { logger } from '../../test/device';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { createSettingsCache } from './settingsCache';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const settingsCache = createSettingsCache(logger);

beforeEach(() => AsyncStorage.clear());

it('resolves with null when nothing is cached', async () => {
  await expect(settingsCache.readSettings()).resolves.toBeNull();
});

it('reads back the settings that it wrote', async () => {
  const settings = { ...DEFAULT_SETTINGS, theme: 'dark', language: 'nb' };

  await settingsCache.writeSettings(settings);

  await expect(settingsCache.readSettings()).resolves.toEqual(settings);
});

it.each([
  ['truncated JSON', '{"theme":'],
  ['an unknown language', JSON.stringify({ ...DEFAULT_SETTINGS, language: 'xx' })],
])('treats %s as an empty cache', async (_description, json) => {
  await AsyncStorage.setItem('settings', json);

  await expect(settingsCache.readSettings()).resolves.toBeNull();
});
