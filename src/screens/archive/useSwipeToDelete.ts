import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timing } from '../../animations/timing';
import { spacing } from '../../theme/tokens';

/** At normal text size. */
const ACTION_WIDTH = 88;
const ACTIVATION_DISTANCE = 12;
/** The share of the row's width beyond which a swipe deletes without a press. */
const FULL_SWIPE_FRACTION = 0.65;

/** A swipe left reveals the row's action, and a full swipe calls `onDelete`. */
export function useSwipeToDelete(onDelete: () => void) {
  const actionWidth = ACTION_WIDTH * Math.sqrt(useWindowDimensions().fontScale);
  const revealedOffset = -(actionWidth + spacing.sm);
  const [isRevealed, setIsRevealed] = useState(false);
  const rowWidth = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const offset = useSharedValue(0);

  function closeRow() {
    'worklet';
    offset.set(
      withTiming(0, timing.medium, isFinished => {
        if (isFinished) {
          scheduleOnRN(setIsRevealed, false);
        }
      }),
    );
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      startOffset.set(offset.get());
      scheduleOnRN(setIsRevealed, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(startOffset.get() + translationX, 0));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (canceled || offset.get() > revealedOffset / 2) {
        closeRow();
        return;
      }
      if (-offset.get() > rowWidth.get() * FULL_SWIPE_FRACTION) {
        scheduleOnRN(onDelete);
      }
      offset.set(withTiming(revealedOffset, timing.medium));
    },
  });

  return {
    gesture,
    isRevealed,
    actionWidth,
    closeRow,
    onLayout: (event: LayoutChangeEvent) => rowWidth.set(event.nativeEvent.layout.width),
    rowStyle: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })),
    actionStyle: useAnimatedStyle(() => ({ width: Math.max(-offset.get() - spacing.sm, 0) })),
  };
}
