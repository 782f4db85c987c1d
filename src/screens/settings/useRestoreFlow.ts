import type { RestorePlan } from '../../backup/readBackup';
import { useSheet, type OperationResult } from '../../components/Sheet';
import { useProgress } from '../../hooks/useProgress';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { discardRestorePlan, inspectBackup, restoreBackup } from '../../store/thunks/backupThunks';
import { describeBackupError } from './describeBackupError';

type RestoreStep =
  | { name: 'intro' }
  | { name: 'progress'; title: string }
  | { name: 'plan'; plan: RestorePlan }
  | { name: 'result'; result: OperationResult };

/** Leads from choosing a file, through what it would add, to the result. */
export function useRestoreFlow() {
  const { t } = useLocalization();
  const { filePicker, logger } = useServices();
  const dispatch = useAppDispatch();
  const sheet = useSheet<RestoreStep>();
  const [percent, onProgress] = useProgress();

  async function runStep(title: string, getNextStep: () => Promise<RestoreStep>) {
    onProgress(0);
    sheet.open({ name: 'progress', title });
    try {
      sheet.open(await getNextStep());
    } catch (error) {
      logger.logError('Could not restore a backup', error);
      const message = describeBackupError(error, t);
      sheet.open({
        name: 'result',
        result: { isSuccess: false, title: t('backup.restoreFailed'), message },
      });
    }
  }

  function chooseFile() {
    void runStep(t('backup.checking'), async () => {
      const file = await filePicker.pickFile();
      if (file === null) {
        return { name: 'intro' };
      }
      return { name: 'plan', plan: await dispatch(inspectBackup(file, onProgress)) };
    });
  }

  function confirmRestore(plan: RestorePlan) {
    void runStep(t('backup.restoring'), async () => {
      await dispatch(restoreBackup(plan, onProgress));
      const title = t('backup.restored', { count: plan.newTourIds.length });
      return {
        name: 'result',
        result: { isSuccess: true, title, message: t('backup.restoredMessage') },
      };
    });
  }

  function closeFlow() {
    if (sheet.content?.name === 'plan') {
      void dispatch(discardRestorePlan(sheet.content.plan));
    }
    sheet.close();
  }

  return { sheet, percent, chooseFile, confirmRestore, closeFlow };
}
