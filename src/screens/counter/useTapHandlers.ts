import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, PressableProps } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../components/DoubleTapGuard';
import { getMonotonicTime } from '../../lib/timing';

/** A longer touch is a resting hand, and a wider one is a swipe. */
const MAX_TAP_DURATION_MS = 800;
const MAX_TAP_DISTANCE = 40;

/**
 * Returns the props with which a Pressable calls `onTap` once per finger that taps. On its own, a
 * Pressable merges overlapping taps and takes any drag or hold for one.
 */
export function useTapHandlers(isCovered: boolean, onTap: () => void): PressableProps {
  /** Where each finger that may be tapping came down. */
  const touchStartsRef = useRef(new Map<string, NativeTouchEvent>());
  const uncoveredAtRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      uncoveredAtRef.current = isCovered ? Infinity : getMonotonicTime();
    }, [isCovered]),
  );

  function isTap(end: NativeTouchEvent): boolean {
    const start = touchStartsRef.current.get(end.identifier);
    return (
      start !== undefined &&
      end.timestamp - start.timestamp <= MAX_TAP_DURATION_MS &&
      Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY) <= MAX_TAP_DISTANCE
    );
  }

  function clearTouches({ nativeEvent }: GestureResponderEvent) {
    for (const touch of nativeEvent.changedTouches) {
      touchStartsRef.current.delete(touch.identifier);
    }
  }

  return {
    // A touch on a button does not propagate to here.
    onTouchStart({ nativeEvent }) {
      // An earlier touch is the second half of a double tap on the previous screen or sheet.
      if (getMonotonicTime() - uncoveredAtRef.current >= DOUBLE_TAP_INTERVAL_MS) {
        for (const touch of nativeEvent.changedTouches) {
          touchStartsRef.current.set(touch.identifier, touch);
        }
      }
    },
    // Reports the last finger to lift, before its `onTouchEnd`.
    onPress({ nativeEvent }) {
      // A press without a touch comes from a keyboard or an assistive device.
      if (nativeEvent.identifier === undefined || isTap(nativeEvent)) {
        onTap();
      }
    },
    onTouchEnd(event) {
      const { touches, changedTouches } = event.nativeEvent;
      for (const touch of changedTouches) {
        if (touches.length > 0 && isTap(touch)) {
          onTap();
        }
      }
      clearTouches(event);
    },
    onTouchCancel: clearTouches,
  };
}
