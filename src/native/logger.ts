import type { Logger } from '../services/Logger';

/** React Native forwards the console to Logcat on Android and to the unified log on iOS. */
export const logger: Logger = {
  logError: (message, cause) => console.error(message, cause),
};
