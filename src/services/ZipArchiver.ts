export interface ZipArchiver {
  /** Packs the content of `sourceDirectory`, without the directory's own name. */
  createZip: (sourceDirectory: string, zipPath: string) => Promise<void>;
  /** Rejects for a damaged file. Never writes outside `targetDirectory`. */
  extractZip: (zipPath: string, targetDirectory: string) => Promise<void>;
  /** Rejects when `zipPath` is not a zip file. */
  getUncompressedBytes: (zipPath: string) => Promise<number>;
}
