import { AppState, Platform } from 'react-native';
import type { Logger } from '../../services/Logger';
import type { VolumeButtons } from '../../services/VolumeButtons';
import { listenToVolumeKeys } from './androidVolumeKeys';
import { listenToVolumeChanges } from './iosVolumeChanges';

/** Subscribers share one native listener, since two screens can overlap during a transition. */
export function createVolumeButtons(logger: Logger): VolumeButtons {
  const subscribers = new Set<{ onPress: () => void }>();
  let stopListening: (() => void) | null = null;

  function emitPress() {
    // A copy, so that a subscriber which resubscribes in onPress gets this press only once.
    [...subscribers].forEach(subscriber => subscriber.onPress());
  }

  function updateListening() {
    if (subscribers.size === 0 || AppState.currentState !== 'active') {
      stopListening?.();
      stopListening = null;
    } else if (stopListening === null) {
      stopListening =
        Platform.OS === 'ios'
          ? listenToVolumeChanges(emitPress, logger)
          : listenToVolumeKeys(emitPress);
    }
  }

  return {
    subscribe(onPress) {
      const subscriber = { onPress };
      const appStateSubscription = AppState.addEventListener('change', updateListening);
      subscribers.add(subscriber);
      updateListening();

      return () => {
        appStateSubscription.remove();
        subscribers.delete(subscriber);
        updateListening();
      };
    },
  };
}
