import { Button } from '../../components/Button';
import { LinkRow } from '../../components/LinkRow';
import {
  Sheet,
  SheetContent,
  SheetProgress,
  SheetResult,
  useSheet,
  type OperationResult,
} from '../../components/Sheet';
import type { Timestamp } from '../../domain/types';
import { useProgress } from '../../hooks/useProgress';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { saveBackup } from '../../store/thunks/backupThunks';
import { describeBackupError } from './describeBackupError';

type SaveStep = { name: 'intro' | 'saving' } | { name: 'result'; result: OperationResult };

interface SaveBackupRowProps {
  lastBackupAt: Timestamp | null;
}

export function SaveBackupRow({ lastBackupAt }: SaveBackupRowProps) {
  const { t, formatDate } = useLocalization();
  const { clock, logger } = useServices();
  const dispatch = useAppDispatch();
  const sheet = useSheet<SaveStep>();
  const [percent, onProgress] = useProgress();
  const step = sheet.content;
  const showResult = (result: OperationResult) => sheet.open({ name: 'result', result });

  async function handleSave() {
    onProgress(0);
    sheet.open({ name: 'saving' });
    try {
      if (await dispatch(saveBackup(onProgress))) {
        showResult({
          isSuccess: true,
          title: t('backup.savedTitle'),
          message: t('backup.savedMessage'),
        });
      } else {
        sheet.open({ name: 'intro' });
      }
    } catch (error) {
      logger.logError('Could not save a backup', error);
      showResult({
        isSuccess: false,
        title: t('backup.saveFailed'),
        message: describeBackupError(error, t),
      });
    }
  }

  const caption =
    lastBackupAt === null
      ? t('backup.neverSaved')
      : t('backup.lastSaved', {
          date: formatDate({ ...clock.getTime(), timestamp: lastBackupAt }, 'longDate'),
        });

  return (
    <>
      <LinkRow
        icon="Download"
        title={t('backup.save')}
        caption={caption}
        onPress={() => sheet.open({ name: 'intro' })}
      />
      <Sheet sheet={sheet} label={t('backup.save')} isBusy={step?.name === 'saving'}>
        {step?.name === 'intro' && (
          <SheetContent
            title={t('backup.save')}
            message={t('backup.saveMessage')}
            onCancel={sheet.close}>
            <Button
              icon="Download"
              label={t('backup.chooseLocation')}
              onPress={() => void handleSave()}
            />
          </SheetContent>
        )}
        {step?.name === 'saving' && <SheetProgress title={t('backup.saving')} percent={percent} />}
        {step?.name === 'result' && <SheetResult result={step.result} onClose={sheet.close} />}
      </Sheet>
    </>
  );
}
