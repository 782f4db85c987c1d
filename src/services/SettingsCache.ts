import type { Settings } from '../domain/settings';

/** A copy of the settings row, for the theme and language before the database is open. */
export interface SettingsCache {
  /** Resolves with null when nothing is cached. */
  readSettings: () => Promise<Settings | null>;
  writeSettings: (settings: Settings) => Promise<void>;
}
