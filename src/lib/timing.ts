// React Native provides this global but does not declare it.
declare const performance: { now: () => number };

/** Milliseconds on a clock that changes to the device's date and time do not affect. */
export function getMonotonicTime(): number {
  return performance.now();
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}
