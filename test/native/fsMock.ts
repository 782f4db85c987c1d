// Mocks react-native-fs on a temporary directory. As in the library, a missing path rejects.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

const rootDirectory = `${tmpdir()}/tutti-${randomUUID()}`;

const RNFS = {
  DocumentDirectoryPath: `${rootDirectory}/Documents`,
  CachesDirectoryPath: `${rootDirectory}/Caches`,
  TemporaryDirectoryPath: `${rootDirectory}/tmp/`,
  getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: 5e9 }),
  exists: async path => existsSync(path),
  stat: fs.stat,
  readdir: fs.readdir,
  readFile: fs.readFile,
  writeFile: fs.writeFile,
  copyFile: fs.copyFile,
  mkdir: jest.fn(path => fs.mkdir(path, { recursive: true })),
  unlink: path => fs.rm(path, { recursive: true }),
  async readDir(directory) {
    const entries = await fs.readdir(directory, { withFileTypes: true });
    return entries.map(entry => ({
      name: entry.name,
      path: `${directory}/${entry.name}`,
      isDirectory: () => entry.isDirectory(),
    }));
  },
};

export async function createAppDirectories() {
  const directories = [
    RNFS.DocumentDirectoryPath,
    RNFS.CachesDirectoryPath,
    RNFS.TemporaryDirectoryPath,
  ];
  await Promise.all(directories.map(directory => fs.mkdir(directory, { recursive: true })));
}

export function deleteAppDirectories() {
  return fs.rm(rootDirectory, { recursive: true });
}

/** Creates a file at `relativePath` below the app's root directory and returns its full path. */
export async function createFile(relativePath, content = '') {
  const path = `${rootDirectory}/${relativePath}`;
  await fs.mkdir(path.slice(0, path.lastIndexOf('/')), { recursive: true });
  await fs.writeFile(path, content);
  return path;
}

export default RNFS;
