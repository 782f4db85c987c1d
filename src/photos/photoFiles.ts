import type { Photo } from '../domain/types';
import type { FileSystem } from '../services/FileSystem';
import type { ResizedImage } from '../services/ImageResizer';
import type { Services } from '../services/Services';
import { discardPaths } from '../services/temporaryFiles';

export const PHOTO_DIRECTORY_NAME = 'photos';

const RESIZE_OPTIONS = { maxSidePixels: 1600, jpegQuality: 70 };
/** Covers the resized file and its copy, and leaves room for the database. */
const MIN_FREE_BYTES = 10 * 1024 * 1024;

/** A photo that cannot be added for a cause that the guide can act on. */
export class PhotoError extends Error {
  readonly code: 'unreadable' | 'storageFull';

  constructor(code: PhotoError['code'], detail: string) {
    super(`Photo rejected: code=${code}, ${detail}`);
    this.code = code;
  }
}

export function resolvePhotoPath(fileSystem: FileSystem, filePath: string): string {
  return `${fileSystem.documentDirectory}/${filePath}`;
}

/** Compresses an image into the photo directory and returns its row, which is not stored yet. */
export async function createPhoto(
  services: Services,
  tourId: string,
  sourcePath: string,
): Promise<Photo> {
  const { path, width, height, bytes } = await resizeImage(services, sourcePath);
  try {
    const filePath = await copyIntoPhotoDirectory(services, path);
    const createdAt = services.clock.getTime().timestamp;
    return { id: services.generateId(), tourId, filePath, width, height, bytes, createdAt };
  } finally {
    await discardPaths(services, [path]);
  }
}

/** Copies a file under a new name, so that it replaces no photo, and returns its `filePath`. */
export async function copyIntoPhotoDirectory(
  services: Services,
  sourcePath: string,
): Promise<string> {
  const { fileSystem } = services;
  const filePath = `${PHOTO_DIRECTORY_NAME}/${services.generateId()}.jpg`;
  try {
    await fileSystem.createDirectory(resolvePhotoPath(fileSystem, PHOTO_DIRECTORY_NAME));
    await fileSystem.copyFile(sourcePath, resolvePhotoPath(fileSystem, filePath));
    return filePath;
  } catch (error) {
    await discardPhotoFiles(services, [{ filePath }]);
    throw error;
  }
}

export function discardPhotoFiles(
  services: Services,
  photos: Pick<Photo, 'filePath'>[],
): Promise<void> {
  const paths = photos.map(photo => resolvePhotoPath(services.fileSystem, photo.filePath));
  return discardPaths(services, paths);
}

export async function filterExistingPhotos(
  fileSystem: FileSystem,
  photos: Photo[],
): Promise<Photo[]> {
  const existence = await Promise.all(
    photos.map(photo => fileSystem.pathExists(resolvePhotoPath(fileSystem, photo.filePath))),
  );
  return photos.filter((_, index) => existence[index]);
}

/** Deletes the files whose row was never committed. Call it at launch, before a photo is added. */
export async function deleteOrphanedPhotoFiles(services: Services): Promise<void> {
  const { fileSystem, repository } = services;
  const directory = resolvePhotoPath(fileSystem, PHOTO_DIRECTORY_NAME);
  if (!(await fileSystem.pathExists(directory))) {
    return;
  }
  const fileNames = await fileSystem.listDirectory(directory);
  const storedFilePaths = new Set(await repository.listPhotoFilePaths());
  const orphans = fileNames
    .map(fileName => ({ filePath: `${PHOTO_DIRECTORY_NAME}/${fileName}` }))
    .filter(({ filePath }) => !storedFilePaths.has(filePath));
  await discardPhotoFiles(services, orphans);
}

async function resizeImage(
  { fileSystem, imageResizer }: Services,
  sourcePath: string,
): Promise<ResizedImage> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < MIN_FREE_BYTES) {
    throw new PhotoError('storageFull', `freeBytes=${freeBytes}`);
  }
  try {
    return await imageResizer.resizeImage(sourcePath, RESIZE_OPTIONS);
  } catch (error) {
    throw new PhotoError('unreadable', String(error));
  }
}
