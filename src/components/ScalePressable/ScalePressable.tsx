import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { timing } from '../../animations/timing';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

export interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button that shrinks while it is pressed. */
export function ScalePressable({ style, ...pressableProps }: ScalePressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      // The Counter counts every touch that reaches it.
      onTouchStart={event => event.stopPropagation()}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, timing.short))}
      onPressOut={() => scale.set(withTiming(1, timing.short))}
      style={[style, pressableProps.disabled && styles.disabled, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
