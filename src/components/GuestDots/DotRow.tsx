import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { timing } from '../../animations/timing';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const DOT_MARGIN_RATIO = 0.15;
const FILL_TRANSITION = {
  transitionProperty: 'backgroundColor',
  transitionDuration: timing.short.duration,
} as const;

interface DotRowProps {
  cellSize: number;
  counted: number;
  expectedCount: number;
}

/** Memoized with its dots, so that a count renders one row and one dot. */
export const DotRow = memo(function DotRow({ cellSize, counted, expectedCount }: DotRowProps) {
  return (
    <View style={styles.row}>
      {Array.from({ length: Math.max(counted, expectedCount) }, (_, index) => (
        <Dot
          key={index}
          cellSize={cellSize}
          isCounted={index < counted}
          isExpected={index < expectedCount}
        />
      ))}
    </View>
  );
});

interface DotProps {
  cellSize: number;
  isCounted: boolean;
  isExpected: boolean;
}

const Dot = memo(function Dot({ cellSize, isCounted, isExpected }: DotProps) {
  const { colors } = useTheme();
  const margin = Math.round(cellSize * DOT_MARGIN_RATIO);
  const diameter = cellSize - 2 * margin;
  const fillColor = isExpected ? colors.primary : colors.warningFigure;
  const appearance = {
    margin,
    width: diameter,
    height: diameter,
    backgroundColor: isCounted ? fillColor : colors.transparent,
    borderColor: isCounted ? fillColor : colors.outline,
  };
  return <Animated.View style={[styles.dot, appearance, FILL_TRANSITION]} />;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  dot: { borderWidth: 2, borderRadius: radius.pill },
});
