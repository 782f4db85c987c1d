import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { settingsSchema } from '../domain/settings';
import type { Logger } from '../services/Logger';
import type { SettingsCache } from '../services/SettingsCache';

const STORAGE_KEY = 'settings';

/** Uses the library's default storage, which iOS excludes from its backup. */
export function createSettingsCache(logger: Logger): SettingsCache {
  return {
    async readSettings() {
      try {
        const json = await AsyncStorage.getItem(STORAGE_KEY);
        return json === null ? null : v.parse(settingsSchema, JSON.parse(json));
      } catch (error) {
        // The database row is authoritative, so an unreadable cache equals an empty one.
        logger.logError(`Reading the settings cache failed: key=${STORAGE_KEY}`, error);
        return null;
      }
    },
    writeSettings: settings => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  };
}
