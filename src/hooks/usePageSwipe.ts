import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 40;

/** Returns a gesture that reports a swipe to the next page as 1 and to the previous one as -1. */
export function usePageSwipe(onSwipe: (step: 1 | -1) => void): PanGesture {
  return usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    },
  });
}
