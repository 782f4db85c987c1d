import { createContext, memo, useContext, useDeferredValue, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { timing } from '../../animations/timing';
import { getDisplayedFigure, getStopStatus } from '../../domain/stopFigures';
import type { Stop } from '../../domain/types';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../AppText';

const MIN_FONT_SIZE = 40;
const MAX_FONT_SIZE = 200;
const POP_SCALE = 1.05;
/** A digit's size and the font's line height, as fractions of the font size. */
const DIGIT_WIDTH = 0.64;
const DIGIT_HEIGHT = 0.8;
const LINE_HEIGHT = 1.2;

/** Carries the digits past the memoized frame, so that a count renders one text node. */
const DigitsContext = createContext('');

export interface CountFigureProps {
  stop: Stop;
}

/** The large number, scaled to the space that its parent leaves. */
export function CountFigure({ stop }: CountFigureProps) {
  const digits = String(getDisplayedFigure(stop));
  // The pop starts after the frame that shows the new digits.
  const deferredCount = useDeferredValue(stop.counted);
  return (
    <DigitsContext value={digits}>
      <FigureFrame
        digitCount={digits.length}
        color={getFigureColor(stop)}
        counted={deferredCount}
      />
    </DigitsContext>
  );
}

function Digits() {
  return useContext(DigitsContext);
}

interface FigureFrameProps {
  digitCount: number;
  color: ColorName;
  /** Each change plays the pop. */
  counted: number;
}

const FigureFrame = memo(function FigureFrame({ digitCount, color, counted }: FigureFrameProps) {
  const { width, height, onLayout } = useLayoutSize();
  const fittedSize = Math.min(height / DIGIT_HEIGHT, width / (digitCount * DIGIT_WIDTH));
  const fontSize = Math.max(Math.floor(fittedSize), MIN_FONT_SIZE);
  const lineHeight = fontSize * LINE_HEIGHT;

  const scale = useSharedValue(1);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSequence(withTiming(POP_SCALE, { duration: 0 }), withTiming(1, timing.short)));
  }, [scale, counted]);

  return (
    <View onLayout={onLayout} style={styles.container}>
      {/* The line is taller than its digits and overflows, since phones clip a tighter one. */}
      <Animated.View
        style={[styles.line, { top: (height - lineHeight) / 2, height: lineHeight }, popStyle]}>
        <AppText
          testID="counter-value"
          variant="figure"
          color={color}
          allowFontScaling={false}
          isCentered
          style={{ fontSize, lineHeight }}>
          <Digits />
        </AppText>
      </Animated.View>
    </View>
  );
});

export function getFigureColor(stop: Stop): 'warningFigure' | 'text' {
  const status = getStopStatus(stop);
  return status === 'over' || status === 'unverified' ? 'warningFigure' : 'text';
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'stretch',
    flexShrink: 1,
    height: MAX_FONT_SIZE * DIGIT_HEIGHT,
    minHeight: MIN_FONT_SIZE * DIGIT_HEIGHT,
  },
  line: { position: 'absolute', left: 0, right: 0 },
});
