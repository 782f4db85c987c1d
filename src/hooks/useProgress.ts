import { useState } from 'react';
import type { ProgressListener } from '../lib/ProgressListener';

/** Rounds progress to whole percent, so that an operation causes at most 100 renders. */
export function useProgress(): [percent: number, onProgress: ProgressListener] {
  const [percent, setPercent] = useState(0);
  return [percent, fraction => setPercent(Math.floor(fraction * 100))];
}
