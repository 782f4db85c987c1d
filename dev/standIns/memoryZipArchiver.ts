import { unzipSync, zipSync } from 'fflate';
import type { ZipArchiver } from '../../src/services/ZipArchiver';
import type { MemoryFileSystem } from './memoryFileSystem';

export function createMemoryZipArchiver(fileSystem: MemoryFileSystem): ZipArchiver {
  return {
    createZip(sourceDirectory, zipPath) {
      const entries = [...fileSystem.files]
        .filter(([path]) => path.startsWith(`${sourceDirectory}/`))
        .map(([path, bytes]) => [path.slice(sourceDirectory.length + 1), bytes] as const);
      fileSystem.writeFile(zipPath, zipSync(Object.fromEntries(entries), { level: 1 }));
      return Promise.resolve();
    },

    async extractZip(zipPath, targetDirectory) {
      for (const [name, bytes] of Object.entries(unzipSync(await fileSystem.readBytes(zipPath)))) {
        if (name.split('/').includes('..')) {
          throw new Error(`Zip entry leaves the target directory: name=${name}`);
        }
        if (!name.endsWith('/')) {
          fileSystem.writeFile(`${targetDirectory}/${name}`, bytes);
        }
      }
    },

    async getUncompressedBytes(zipPath) {
      let totalBytes = 0;
      unzipSync(await fileSystem.readBytes(zipPath), {
        filter({ originalSize }) {
          totalBytes += originalSize;
          return false;
        },
      });
      return totalBytes;
    },
  };
}
