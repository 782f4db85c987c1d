import type { Services } from './Services';

function getWorkingRoot({ fileSystem }: Services): string {
  return `${fileSystem.cacheDirectory}/working`;
}

/** Creates an empty directory in the cache. It is deleted at the next launch at the latest. */
export async function createWorkingDirectory(services: Services): Promise<string> {
  const path = `${getWorkingRoot(services)}/${services.generateId()}`;
  await services.fileSystem.createDirectory(path);
  return path;
}

/** Deletes files that nothing refers to. A failure is logged, and the next launch deletes them. */
export async function discardPaths(
  { fileSystem, logger }: Services,
  paths: string[],
): Promise<void> {
  for (const path of paths) {
    try {
      await fileSystem.deletePath(path);
    } catch (error) {
      logger.logError(`Could not delete path=${path}`, error);
    }
  }
}

export async function deleteAllTemporaryFiles(services: Services): Promise<void> {
  await services.fileSystem.deletePath(getWorkingRoot(services));
  await services.fileSystem.deleteTemporaryFiles();
}
