export interface DeviceLocale {
  /** The user's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => string[];
  uses24HourClock: () => boolean;
}
