import type { TFunction } from 'i18next';
import { BackupError } from '../../backup/BackupError';
import { UnsavedChangesError } from '../../store/writeQueue';

export function describeBackupError(error: unknown, t: TFunction): string {
  if (error instanceof UnsavedChangesError) {
    return t('errors.unsavedChanges');
  }
  return t(`backup.error.${error instanceof BackupError ? error.code : 'failed'}`);
}
