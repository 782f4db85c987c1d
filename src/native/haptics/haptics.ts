import type { HapticPattern, Haptics } from '../../services/Haptics';
import { getMonotonicTime } from '../../lib/timing';
import { startVibration } from './vibrationPatterns';

/** The silence after a completion pattern that sets it apart from the next vibration. */
const COMPLETION_GAP_MS = 250;

/**
 * A new vibration replaces the current one, and an unverified completion that loses its last pulse
 * feels like "everyone is here". So during either completion pattern a tick is dropped, and the
 * newest other pattern is deferred until the end.
 */
export function createHaptics(): Haptics {
  let completionEndsAt = 0;
  let deferralTimer: ReturnType<typeof setTimeout> | undefined;

  function startPattern(pattern: HapticPattern) {
    const durationMs = startVibration(pattern);
    if (pattern === 'completion' || pattern === 'unverifiedCompletion') {
      completionEndsAt = getMonotonicTime() + durationMs + COMPLETION_GAP_MS;
    }
  }

  return {
    playPattern(pattern) {
      const remainingMs = completionEndsAt - getMonotonicTime();
      if (remainingMs <= 0) {
        startPattern(pattern);
      } else if (pattern !== 'tick') {
        clearTimeout(deferralTimer);
        deferralTimer = setTimeout(() => startPattern(pattern), remainingMs);
      }
    },
  };
}
