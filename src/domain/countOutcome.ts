import type { KeyRejection } from './guestKeys';
import type { CountEvent, GuestKey, Timestamp, TourChange } from './types';

/** What the result banner tells the guide. */
export type CountNotice =
  | { type: 'counted' | 'added' | 'rejoined' | 'assigned'; guestId: string }
  | { type: 'duplicate'; guestId: string; countedAt: Timestamp }
  | { type: 'unknown'; guestKey: GuestKey }
  | { type: 'rejected'; rejection: KeyRejection }
  | { type: 'lateJoiner' }
  | { type: 'undone'; event: CountEvent };

export interface CountOutcome {
  /** Null when the input is refused. */
  change: TourChange | null;
  notice: CountNotice | null;
}

/** The outcome of an input that does not apply to the stop. */
export const IGNORED_OUTCOME: CountOutcome = { change: null, notice: null };
