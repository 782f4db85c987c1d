/** Paths are absolute, with no URI scheme and no trailing slash. */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  /** Returns the URI under which an `Image` loads the file. */
  getFileUri: (path: string) => string;
  getFreeBytes: () => Promise<number>;
  pathExists: (path: string) => Promise<boolean>;
  getFileSize: (path: string) => Promise<number>;
  /** Returns the names of the directory's entries. Rejects when it does not exist. */
  listDirectory: (path: string) => Promise<string[]>;
  /** Creates the directory and its parents if needed, excluded from the system's backup. */
  createDirectory: (path: string) => Promise<void>;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Reads UTF-8. */
  readText: (path: string) => Promise<string>;
  /** Writes UTF-8 to a new file in an existing directory. */
  writeText: (path: string, text: string) => Promise<void>;
  /** The directory of `targetPath` must exist, and `targetPath` must not. */
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Deletes a file, or a directory with its content. Resolves when `path` does not exist. */
  deletePath: (path: string) => Promise<void>;
  /** Deletes the files that the camera, the pickers and the resizer left. Call it at launch. */
  deleteTemporaryFiles: () => Promise<void>;
}
