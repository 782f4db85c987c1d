export interface VolumeButtons {
  /**
   * Calls `onPress` once per press of either button while the app is in the foreground.
   * Returns the function that unsubscribes and leaves the system volume as it was.
   */
  subscribe: (onPress: () => void) => () => void;
}
