import { getUncompressedSize, unzip, zip } from 'react-native-zip-archive';
import type { ZipArchiver } from '../../services/ZipArchiver';
import { fileSystem } from './fileSystem';

export const zipArchiver: ZipArchiver = {
  async createZip(sourceDirectory, zipPath) {
    // On Android the library adds to an existing archive instead of replacing it.
    await fileSystem.deletePath(zipPath);
    await zip(sourceDirectory, zipPath);
  },
  async extractZip(zipPath, targetDirectory) {
    // On both platforms the library rejects an entry outside targetDirectory and skips symlinks.
    await unzip(zipPath, targetDirectory);
  },
  getUncompressedBytes: zipPath => getUncompressedSize(zipPath),
};
