import { normalizeKey } from '../domain/guestKeys';
import {
  CONTACT_REPEAT_INTERVAL_MS,
  CONTINUOUS_REPEAT_INTERVAL_MS,
  createRepeatFilter,
} from '../domain/repeatFilter';
import type { KeyKind } from '../domain/types';
import { getMonotonicTime } from '../lib/timing';

/** A longer gap between two detections means that nothing is in front of the reader. */
const IDLE_THRESHOLD_MS = 300;
/** After a longer suspension, no key is assumed to be held still. */
const MAX_SUSPENSION_MS = 10_000;

interface PresentationFilterOptions {
  kind: KeyKind;
  /** Whether the reader reports a held key repeatedly, or only once each time it starts. */
  isContinuous: boolean;
  /** How long the reader may take to detect a held key after `resume`. */
  startupMs: number;
}

export interface PresentationFilter {
  /** Records a detection of `payload` and returns whether it starts a new presentation. */
  acceptDetection: (payload: string) => boolean;
  /** Call it when the reader starts or restarts. A new filter is suspended. */
  resume: () => void;
  /** Call it when the reader stops. */
  suspend: () => void;
}

/**
 * Runs the repeat filter on a clock that advances only while the reader works and detects nothing.
 * Any other gap is no evidence that a key was taken away: the reader was restarting, the JavaScript
 * thread was blocked, or another key hid it (the libraries report one key per frame). Accepting an
 * unknown key again after such a gap would add a stranger to the group.
 */
export function createPresentationFilter({
  kind,
  isContinuous,
  startupMs,
}: PresentationFilterOptions): PresentationFilter {
  const intervalMs = isContinuous ? CONTINUOUS_REPEAT_INTERVAL_MS : CONTACT_REPEAT_INTERVAL_MS;
  let repeatFilter = createRepeatFilter(intervalMs);
  let lastKey: string | null = null;
  let suspendedAt: number | null = getMonotonicTime();
  let readyAt = 0;
  let totalIdleMs = 0;
  let idleSince: number | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function stopIdleClock() {
    clearTimeout(idleTimer);
    if (idleSince !== null) {
      totalIdleMs += getMonotonicTime() - idleSince;
      idleSince = null;
    }
  }

  /** A blocked thread delays the timer, so the blocked time is not counted as idle. */
  function scheduleIdleClock() {
    const remainingStartupMs = Math.max(readyAt - getMonotonicTime(), 0);
    idleTimer = setTimeout(() => {
      idleSince = getMonotonicTime() - IDLE_THRESHOLD_MS;
    }, remainingStartupMs + IDLE_THRESHOLD_MS);
  }

  function clearExpiredKeys() {
    if (suspendedAt !== null && getMonotonicTime() - suspendedAt > MAX_SUSPENSION_MS) {
      repeatFilter = createRepeatFilter(intervalMs);
      lastKey = null;
    }
  }

  function suspend() {
    if (suspendedAt !== null) {
      return;
    }
    stopIdleClock();
    suspendedAt = getMonotonicTime();
    if (!isContinuous && lastKey !== null) {
      // Such a reader is silent about a held key, so the last one may still be there.
      repeatFilter.acceptDetection(lastKey, totalIdleMs);
    }
  }

  function resume() {
    suspend();
    clearExpiredKeys();
    suspendedAt = null;
    readyAt = getMonotonicTime() + startupMs;
    scheduleIdleClock();
  }

  function acceptDetection(payload: string) {
    stopIdleClock();
    clearExpiredKeys();
    if (suspendedAt === null) {
      scheduleIdleClock();
    } else {
      // A reader can restart before `resume` is called, which must not clear this key.
      suspendedAt = getMonotonicTime();
    }
    lastKey = normalizeKey(kind, payload);
    return repeatFilter.acceptDetection(lastKey, totalIdleMs);
  }

  return { acceptDetection, resume, suspend };
}
