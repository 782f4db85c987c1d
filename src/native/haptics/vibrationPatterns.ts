import { Platform, Vibration } from 'react-native';
import HapticFeedback, { type HapticEvent } from 'react-native-haptic-feedback';
import type { HapticPattern } from '../../services/Haptics';

type Pulse = [delayMs: number, durationMs: number];

const COMPLETION_PULSES: Pulse[] = [
  [0, 100],
  [100, 100],
  [100, 100],
];

const PULSES: Record<HapticPattern, Pulse[]> = {
  tick: [[0, 30]],
  completion: COMPLETION_PULSES,
  unverifiedCompletion: [...COMPLETION_PULSES, [200, 800]],
  duplicate: [[0, 180]],
  unknown: [
    [0, 400],
    [150, 400],
  ],
  overCount: [[0, 650]],
};

const FALLBACK_BUZZ_MS = 400;

/**
 * For iPhones without Core Haptics, on which every buzz lasts FALLBACK_BUZZ_MS. Each entry is the
 * delay from the start of the previous buzz, so 400 joins two buzzes into a long one.
 */
const FALLBACK_DELAYS_MS: Record<Exclude<HapticPattern, 'tick'>, number[]> = {
  completion: [0, 550, 550],
  unverifiedCompletion: [0, 550, 550, 700, 400, 400],
  duplicate: [0],
  unknown: [0, 400, 700, 400],
  overCount: [0, 400, 400],
};

function sumDurations(durationsMs: number[]): number {
  return durationsMs.reduce((totalMs, durationMs) => totalMs + durationMs, 0);
}

function toHapticEvents(pulses: Pulse[]): HapticEvent[] {
  return pulses.map(([delayMs, durationMs], index) => ({
    type: 'continuous',
    time: sumDurations(pulses.slice(0, index).flat()) + delayMs,
    duration: durationMs,
    intensity: 1,
    sharpness: 0.5,
  }));
}

/** Starts `pattern` at once and returns its duration in milliseconds. */
export function startVibration(pattern: HapticPattern): number {
  const pulses = PULSES[pattern];
  if (Platform.OS === 'android') {
    Vibration.vibrate(pulses.flat());
  } else if (pattern === 'tick') {
    HapticFeedback.trigger('impactHeavy');
  } else if (HapticFeedback.isSupported()) {
    HapticFeedback.triggerPattern(toHapticEvents(pulses));
  } else {
    // On iOS, Vibration ignores a pattern while an earlier one is playing.
    Vibration.cancel();
    Vibration.vibrate(FALLBACK_DELAYS_MS[pattern]);
    return sumDurations(FALLBACK_DELAYS_MS[pattern]) + FALLBACK_BUZZ_MS;
  }
  return sumDurations(pulses.flat());
}
