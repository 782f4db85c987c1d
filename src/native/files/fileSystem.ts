import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import RNFS from 'react-native-fs';
import type { FileSystem } from '../../services/FileSystem';
import { toFileUri } from './fileUri';
import { listTemporaryPaths } from './temporaryPaths';

async function readBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await RNFS.readFile(path, 'base64'));
}

async function deletePath(path: string): Promise<void> {
  // unlink rejects for a missing path.
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

export const fileSystem: FileSystem = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  getFileUri: toFileUri,
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  pathExists: path => RNFS.exists(path),
  getFileSize: async path => (await RNFS.stat(path)).size,
  listDirectory: path => RNFS.readdir(path),
  createDirectory: path => RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  readBytes,
  readText: async path => utf8toString(await readBytes(path)),
  // The library's own UTF-8 encoder throws on a lone surrogate, such as a truncated emoji.
  writeText: (path, text) => RNFS.writeFile(path, toBase64(utf8fromStringLoose(text)), 'base64'),
  copyFile: (sourcePath, targetPath) => RNFS.copyFile(sourcePath, targetPath),
  deletePath,
  async deleteTemporaryFiles() {
    const paths = await listTemporaryPaths();
    await Promise.all(paths.map(deletePath));
  },
};
