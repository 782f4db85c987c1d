import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for CHROMIUM_PATH, or for the Chromium on PATH. */
export function getChromiumOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(path => existsSync(path));
  if (executablePath === undefined) {
    throw new Error(
      `Set CHROMIUM_PATH, or put one of these on PATH: ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return { executablePath };
}
