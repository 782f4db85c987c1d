import { NativeVolumeKeysAndroid } from '../specs/NativeVolumeKeysAndroid';

/** Intercepts both volume keys. Returns the function that releases them. */
export function listenToVolumeKeys(onPress: () => void): () => void {
  const volumeKeys = NativeVolumeKeysAndroid;
  if (!volumeKeys) {
    throw new Error('Native module is not registered: name=VolumeKeysAndroid');
  }
  const subscription = volumeKeys.onPress(onPress);
  volumeKeys.setEnabled(true);

  return () => {
    volumeKeys.setEnabled(false);
    subscription.remove();
  };
}
