import { strFromU8, strToU8 } from 'fflate';
import type { FileSystem } from '../../src/services/FileSystem';

const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';
const TEMPORARY_DIRECTORY = '/temporary';
const FREE_BYTES = 64 * 1024 ** 3;

export interface MemoryFileSystem extends FileSystem {
  /** Every file by its path. */
  files: ReadonlyMap<string, Uint8Array>;
  /** Writes a file and creates its directory, as a native library would. */
  writeFile: (path: string, bytes: Uint8Array) => void;
  /** Writes what a camera or a picker would hand over, and returns its path. */
  writeTemporaryFile: (bytes: Uint8Array) => string;
}

/** A file system in memory that rejects what a phone's would reject. */
export function createMemoryFileSystem(): MemoryFileSystem {
  const files = new Map<string, Uint8Array>();
  const directories = new Set([DOCUMENT_DIRECTORY, CACHE_DIRECTORY]);
  let temporaryFileCount = 0;

  const listPaths = () => [...directories, ...files.keys()];

  function readFile(path: string): Uint8Array {
    const bytes = files.get(path);
    if (bytes === undefined) {
      throw new Error(`ENOENT: path=${path}`);
    }
    return bytes;
  }

  function assertDirectory(path: string): void {
    if (!directories.has(path)) {
      throw new Error(`ENOENT: directory=${path}`);
    }
  }

  function createFile(path: string, bytes: Uint8Array): void {
    assertDirectory(getParentPath(path));
    if (files.has(path)) {
      throw new Error(`EEXIST: path=${path}`);
    }
    files.set(path, bytes);
  }

  function createDirectory(path: string): void {
    for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
      directories.add(directory);
    }
  }

  function listDirectory(directory: string): string[] {
    assertDirectory(directory);
    return listPaths()
      .filter(path => getParentPath(path) === directory)
      .map(getFileName);
  }

  function writeFile(path: string, bytes: Uint8Array): void {
    createDirectory(getParentPath(path));
    files.set(path, bytes);
  }

  function deletePath(path: string): void {
    const children = directories.has(path)
      ? listPaths().filter(child => child.startsWith(`${path}/`))
      : [];
    for (const deletedPath of [path, ...children]) {
      files.delete(deletedPath);
      directories.delete(deletedPath);
    }
  }

  return {
    files,
    writeFile,
    writeTemporaryFile(bytes) {
      temporaryFileCount += 1;
      const path = `${TEMPORARY_DIRECTORY}/${temporaryFileCount}`;
      writeFile(path, bytes);
      return path;
    },
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getFileUri: path => `file://${path}`,
    getFreeBytes: toAsync(() => FREE_BYTES),
    pathExists: toAsync(path => files.has(path) || directories.has(path)),
    getFileSize: toAsync(path => readFile(path).length),
    listDirectory: toAsync(listDirectory),
    createDirectory: toAsync(createDirectory),
    readBytes: toAsync(readFile),
    readText: toAsync(path => strFromU8(readFile(path))),
    writeText: toAsync((path, text) => createFile(path, strToU8(text))),
    copyFile: toAsync((sourcePath, targetPath) => createFile(targetPath, readFile(sourcePath))),
    deletePath: toAsync(deletePath),
    deleteTemporaryFiles: toAsync(() => deletePath(TEMPORARY_DIRECTORY)),
  };
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function toAsync<Arguments extends unknown[], Result>(operation: (...args: Arguments) => Result) {
  return (...args: Arguments) => Promise.resolve().then(() => operation(...args));
}
