export type HapticPattern =
  /** An accepted count: one short tick. */
  | 'tick'
  /** The group is complete: three short pulses. */
  | 'completion'
  /** The count reached the group size but cannot be trusted: three pulses, then a long one. */
  | 'unverifiedCompletion'
  /** A guest who is already counted: one short buzz. */
  | 'duplicate'
  /** An unknown or unusable key: two long buzzes. */
  | 'unknown'
  /** A count above the group size: one long buzz. */
  | 'overCount';

export interface Haptics {
  /** Returns at once. A tick never cuts off a completion pattern. */
  playPattern: (pattern: HapticPattern) => void;
}
