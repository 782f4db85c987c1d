import { planRestore, type RestorePlan } from '../../backup/readBackup';
import { restoreTours } from '../../backup/restoreTours';
import { writeBackup } from '../../backup/writeBackup';
import type { ProgressListener } from '../../lib/ProgressListener';
import type { PickedFile } from '../../services/FilePicker';
import { discardPaths } from '../../services/temporaryFiles';
import { storageStatusChanged } from '../slices/storageSlice';
import { purgedToursUnloaded } from '../slices/toursSlice';
import type { AppThunk } from '../types';
import { requireEmptyQueue } from '../writeQueue';
import { updateSettings } from './settingsThunks';
import { loadTourOverview } from './storageThunks';

/** Resolves with false when the guide cancels. */
export function saveBackup(onProgress: ProgressListener): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    await requireEmptyQueue(services.writeQueue);
    const isSaved = await writeBackup(services, onProgress);
    if (isSaved) {
      dispatch(updateSettings({ lastBackupAt: services.clock.getTime().timestamp }));
    }
    return isSaved;
  };
}

export function inspectBackup(
  file: PickedFile,
  onProgress: ProgressListener,
): AppThunk<Promise<RestorePlan>> {
  return async (_dispatch, _getState, services) => {
    await requireEmptyQueue(services.writeQueue);
    return planRestore(services, file, onProgress);
  };
}

export function restoreBackup(
  plan: RestorePlan,
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await requireEmptyQueue(services.writeQueue);
    // A tour that was purged since launch is still in memory, where it would hide the restored one.
    dispatch(purgedToursUnloaded(plan.newTourIds));
    try {
      await restoreTours(services, plan, onProgress);
    } finally {
      await dispatch(discardRestorePlan(plan));
      await dispatch(reloadTours());
    }
  };
}

export function discardRestorePlan(plan: RestorePlan): AppThunk<Promise<void>> {
  return (_dispatch, _getState, services) => discardPaths(services, [plan.directory]);
}

/** Counting must not go on while the database may hold a running tour that memory lacks. */
function reloadTours(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { logger }) => {
    try {
      await dispatch(loadTourOverview());
    } catch (error) {
      logger.logError('Could not reload the tours after a restore', error);
      dispatch(storageStatusChanged('failed'));
    }
  };
}
