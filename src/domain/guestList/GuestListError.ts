export type GuestListErrorCode = 'empty' | 'notText' | 'tooLarge' | 'tooManyGuests' | 'brokenQuote';

/** A guest list that cannot be read. `code` selects the message for the guide. */
export class GuestListError extends Error {
  readonly code: GuestListErrorCode;
  readonly rowNumber: number | null;

  constructor(code: GuestListErrorCode, rowNumber: number | null = null) {
    super(`Guest list rejected: code=${code}, rowNumber=${rowNumber}`);
    this.code = code;
    this.rowNumber = rowNumber;
  }
}
