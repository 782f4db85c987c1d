import { VolumeManager } from 'react-native-volume-manager';
import type { Logger } from '../../services/Logger';
import { waitForDelay } from '../../lib/timing';

const VOLUME_STEP = 1 / 16;
/** A press at a limit changes nothing. Two steps leave room for a fast second press. */
const LIMIT_MARGIN = 2 * VOLUME_STEP;
/** iOS rounds the level that it reports, so the echo of a restore is not exact. */
const ECHO_TOLERANCE = 0.03;
/** More than one press can cause: the output has moved to a device with its own volume. */
const ROUTE_CHANGE_THRESHOLD = 0.11;
/** The library reads the volume from a system slider, which lags behind the audio session. */
const ACTIVATION_DELAY_MS = 300;

function getReferenceVolume(originalVolume: number): number {
  return Math.min(Math.max(originalVolume, LIMIT_MARGIN), 1 - LIMIT_MARGIN);
}

/** Holds the volume at a reference level and reports each step away from it as a press. */
function holdVolume(initialVolume: number, onPress: () => void, logger: Logger): () => void {
  let originalVolume = initialVolume;
  let previousVolume = initialVolume;

  function setVolume(volume: number) {
    VolumeManager.setVolume(volume, { showUI: false }).catch(error =>
      logger.logError(`Setting the system volume failed: volume=${volume}`, error),
    );
  }

  const subscription = VolumeManager.addVolumeListener(({ volume }) => {
    const referenceDistance = Math.abs(volume - getReferenceVolume(originalVolume));
    const previousDistance = Math.abs(volume - previousVolume);
    previousVolume = volume;
    if (referenceDistance <= ECHO_TOLERANCE || previousDistance === 0) {
      return;
    }
    const isRouteChange = Math.min(referenceDistance, previousDistance) > ROUTE_CHANGE_THRESHOLD;
    if (isRouteChange) {
      originalVolume = volume;
    }
    setVolume(getReferenceVolume(originalVolume));
    if (!isRouteChange) {
      onPress();
    }
  });
  setVolume(getReferenceVolume(originalVolume));

  return () => {
    subscription.remove();
    setVolume(originalVolume);
  };
}

/**
 * Derives presses from volume changes, since iOS does not report the buttons themselves.
 * Returns the function that stops and restores the volume.
 */
export function listenToVolumeChanges(onPress: () => void, logger: Logger): () => void {
  let isStopped = false;
  let releaseVolume: (() => void) | null = null;

  async function startListening() {
    await Promise.all([
      VolumeManager.enable(true),
      VolumeManager.showNativeVolumeUI({ enabled: false }),
      waitForDelay(ACTIVATION_DELAY_MS),
    ]);
    const { volume } = await VolumeManager.getVolume();
    if (!isStopped) {
      releaseVolume = holdVolume(volume, onPress, logger);
    }
  }

  startListening().catch(error => logger.logError('Starting the volume listener failed', error));

  return () => {
    isStopped = true;
    releaseVolume?.();
    // This comes last because setVolume hides the indicator again.
    VolumeManager.showNativeVolumeUI({ enabled: true }).catch(error =>
      logger.logError('Enabling the system volume indicator failed', error),
    );
  };
}
