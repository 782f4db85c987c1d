import type { Settings } from '../../domain/settings';
import type { Services } from '../../services/Services';
import { selectSettings } from '../selectors';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState, services) => {
    const settings = { ...selectSettings(getState()), ...changes };
    dispatch(settingsChanged(settings));
    services.writeQueue.enqueue(async () => {
      await services.repository.saveSettings(settings);
      await writeSettingsCache(services, settings);
    });
  };
}

/** The database row is authoritative, so a cache failure is only logged. */
export async function writeSettingsCache(
  { settingsCache, logger }: Services,
  settings: Settings,
): Promise<void> {
  try {
    await settingsCache.writeSettings(settings);
  } catch (error) {
    logger.logError('Could not write the settings cache', error);
  }
}

export function loadCachedSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { settingsCache, logger }) => {
    try {
      const settings = await settingsCache.readSettings();
      if (settings !== null) {
        dispatch(settingsChanged(settings));
      }
    } catch (error) {
      logger.logError('Could not read the settings cache', error);
    }
  };
}
