export type BackupErrorCode = 'notBackup' | 'damaged' | 'newerVersion' | 'tooLarge' | 'storageFull';

/** A backup that cannot be written or restored. `code` selects the message for the guide. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, detail: string) {
    super(`Backup rejected: code=${code}, ${detail}`);
    this.code = code;
  }
}
