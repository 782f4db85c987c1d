import * as archiveScenes from './archiveScenes';
import * as countingScenes from './countingScenes';
import * as guestScenes from './guestScenes';
import * as settingsScenes from './settingsScenes';

/** Each scene starts from a fresh install and calls `captureState` at every state that it reaches. */
export const SCENES = { ...countingScenes, ...guestScenes, ...archiveScenes, ...settingsScenes };

/** Longer than every animation and input guard. */
export const SETTLE_DELAY_MS = 450;
