/** For the camera and iOS NFC, which report a held code again and again. */
export const CONTINUOUS_REPEAT_INTERVAL_MS = 1500;
/** For Android NFC, which repeats a card only on contact bounce. */
export const CONTACT_REPEAT_INTERVAL_MS = 500;

export interface RepeatFilter {
  /** Records a detection of `key` and returns whether it starts a new presentation. */
  acceptDetection: (key: string, detectedAt: number) => boolean;
}

/**
 * Reduces a reader's detections to one read per presentation. A key is accepted again only after
 * `intervalMs` without a detection, so an unknown ticket held in view never adds itself.
 * `detectedAt` must come from a monotonic clock.
 */
export function createRepeatFilter(intervalMs: number): RepeatFilter {
  const lastDetectedAtByKey = new Map<string, number>();
  return {
    acceptDetection(key, detectedAt) {
      const lastDetectedAt = lastDetectedAtByKey.get(key);
      lastDetectedAtByKey.set(key, detectedAt);
      return lastDetectedAt === undefined || detectedAt - lastDetectedAt >= intervalMs;
    },
  };
}
