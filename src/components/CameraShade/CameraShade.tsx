import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const GRADIENT_STOPS = [
  { offset: 0, opacity: 0.9 },
  { offset: 0.14, opacity: 0.75 },
  { offset: 0.3, opacity: 0 },
  { offset: 0.6, opacity: 0 },
  { offset: 0.8, opacity: 0.7 },
  { offset: 1, opacity: 0.9 },
];

/** Darkens the top and bottom of a camera picture, so that the text on it stays legible. */
export function CameraShade() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.shade]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="shade" x1={0} y1={0} x2={0} y2={1}>
            {GRADIENT_STOPS.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={colors.background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill="url(#shade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { pointerEvents: 'none' },
});
