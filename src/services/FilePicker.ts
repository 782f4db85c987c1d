export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** Resolves with the path of a temporary copy, which the caller deletes. */
  copyToCache: () => Promise<string>;
}

export interface FilePicker {
  /** Offers files of every type. Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Copies a file to a location that the user chooses. Resolves with false when they cancel. */
  exportFile: (path: string, mimeType: string) => Promise<boolean>;
}
