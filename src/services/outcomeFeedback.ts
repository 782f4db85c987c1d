import { isCounted } from '../domain/countEvents';
import type { CountOutcome } from '../domain/countOutcome';
import { getStopStatus, type StopStatus } from '../domain/stopFigures';
import type { HapticPattern, Haptics } from './Haptics';

const COUNT_PATTERNS: Record<StopStatus, HapticPattern> = {
  unsized: 'tick',
  short: 'tick',
  complete: 'completion',
  unverified: 'unverifiedCompletion',
  over: 'overCount',
};

/** Only an accepted count plays the completion pattern. Undo and size edits never do. */
export function playOutcomeFeedback(haptics: Haptics, { change, notice }: CountOutcome): void {
  const stop = change?.stops?.[0];
  if (stop !== undefined && change?.events?.some(isCounted)) {
    haptics.playPattern(COUNT_PATTERNS[getStopStatus(stop)]);
  } else if (notice?.type === 'duplicate') {
    haptics.playPattern('duplicate');
  } else if (notice?.type === 'unknown' || notice?.type === 'rejected') {
    haptics.playPattern('unknown');
  }
}
