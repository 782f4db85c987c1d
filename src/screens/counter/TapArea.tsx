import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../animations/useAnimatedNumber';
import { ThemeContext, useTheme } from '../../theme/useTheme';
import { useTapHandlers } from './useTapHandlers';

interface TapAreaProps extends PropsWithChildren {
  isComplete: boolean;
  isCovered: boolean;
  onTap: () => void;
}

/** The whole window as one target, which turns green when the group is complete. */
export function TapArea({ isComplete, isCovered, onTap, children }: TapAreaProps) {
  const { colors, themeName } = useTheme();
  const tapHandlers = useTapHandlers(isCovered, onTap);
  const opacity = useAnimatedNumber(isComplete ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Pressable
      testID="counter-tap-area"
      accessible={false}
      tabIndex={-1}
      android_disableSound
      {...tapHandlers}
      style={[styles.fill, { backgroundColor: colors.background }]}>
      {/* The green fades in, but never lingers once the group is no longer complete. */}
      {isComplete && (
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.success }, fadeStyle]}
        />
      )}
      <ThemeContext value={isComplete ? 'success' : themeName}>
        <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
      </ThemeContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
