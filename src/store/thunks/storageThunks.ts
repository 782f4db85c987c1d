import { deleteOrphanedPhotoFiles } from '../../photos/photoFiles';
import { deleteAllTemporaryFiles } from '../../services/temporaryFiles';
import { archiveReset } from '../slices/archiveSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { storageStatusChanged } from '../slices/storageSlice';
import type { AppThunk } from '../types';
import { purgeTour } from './deletionThunks';
import { loadCachedSettings, writeSettingsCache } from './settingsThunks';
import { loadTour } from './tourThunks';

/** Loads what the first screen needs, and then cleans up after the previous run. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(openStorage());
    if (getState().storage.status === 'ready') {
      await dispatch(deleteUnusedData());
    }
  };
}

export function openStorage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(storageStatusChanged('opening'));
    await dispatch(loadCachedSettings());
    try {
      await services.repository.open();
      const settings = await services.repository.loadSettings();
      dispatch(settingsChanged(settings));
      await dispatch(loadTourOverview());
      void writeSettingsCache(services, settings);
      dispatch(storageStatusChanged('ready'));
    } catch (error) {
      services.logger.logError('Could not open the database', error);
      dispatch(storageStatusChanged('failed'));
    }
  };
}

/** Loads the running tour and the size of the archive, whose pages load on demand. */
export function loadTourOverview(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    const runningTourId = await repository.findRunningTourId();
    if (runningTourId !== null) {
      await dispatch(loadTour(runningTourId));
    }
    dispatch(archiveReset(await repository.countArchivedTours()));
  };
}

/** Resolves with whether every queued write is committed. */
export function retryWrites(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { writeQueue }) => writeQueue.flush();
}

function deleteUnusedData(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => {
    const purgeDeletedTours = async () => {
      for (const tourId of await services.repository.listDeletedTourIds()) {
        await purgeTour(services, tourId);
      }
    };
    const tasks = [
      deleteOrphanedPhotoFiles(services),
      deleteAllTemporaryFiles(services),
      purgeDeletedTours(),
    ];
    for (const result of await Promise.allSettled(tasks)) {
      if (result.status === 'rejected') {
        services.logger.logError('Could not delete unused data', result.reason);
      }
    }
  };
}
