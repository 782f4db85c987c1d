export interface Logger {
  /** Records a handled failure in the device's own log. */
  logError: (message: string, cause: unknown) => void;
}
