import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const AXLE_POSITIONS = [38, 200];
const SEAT_ROW_POSITIONS = [28, 49, 85, 106];
const SEAT_COLUMN_COUNT = 8;
const TAKEN_SEAT_COUNT = 19;

const SEATS = Array.from({ length: SEAT_COLUMN_COUNT }, (_, columnIndex) =>
  SEAT_ROW_POSITIONS.map(y => ({ x: 32 + columnIndex * 26, y })),
).flat();

/** A coach from above, with one dot per seat. */
export function CoachIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width="100%" height="100%" viewBox="0 0 278 134">
        {AXLE_POSITIONS.map(x => (
          <Rect key={x} x={x} width={36} height={134} rx={5} fill={colors.onPrimaryContainer} />
        ))}
        <Path
          d="M30 7H234A44 44 0 0 1 278 51V83A44 44 0 0 1 234 127H30A30 30 0 0 1 0 97V37A30 30 0 0 1 30 7Z"
          fill={colors.surface}
        />
        <Path
          d="M248 25Q268 67 248 109"
          fill="none"
          stroke={colors.primaryContainer}
          strokeWidth={13}
          strokeLinecap="round"
        />
        {SEATS.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={7}
            strokeWidth={2}
            stroke={index < TAKEN_SEAT_COUNT ? colors.primary : colors.outline}
            fill={index < TAKEN_SEAT_COUNT ? colors.primary : 'none'}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { position: 'absolute', width: '78%', height: '78%', maxHeight: 134 },
});
