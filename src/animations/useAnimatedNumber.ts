import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { timing } from './timing';

/** Returns a shared value that starts at `initialValue` and animates to each `targetValue`. */
export function useAnimatedNumber(
  targetValue: number,
  initialValue = targetValue,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(targetValue, timing.medium));
  }, [value, targetValue]);
  return value;
}
