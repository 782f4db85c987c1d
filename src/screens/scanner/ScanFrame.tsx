import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const FRAME_SIZE = 270;
const CORNERS = [
  'M3 60V35A32 32 0 0 1 35 3H60',
  'M210 3H235A32 32 0 0 1 267 35V60',
  'M267 210V235A32 32 0 0 1 235 267H210',
  'M60 267H35A32 32 0 0 1 3 235V210',
].join('');

/** An aiming aid only: the camera reads codes anywhere in the picture. */
export function ScanFrame() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME_SIZE} ${FRAME_SIZE}`}>
        <Path d={CORNERS} fill="none" stroke={colors.text} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, width: FRAME_SIZE, height: FRAME_SIZE, pointerEvents: 'none' },
});
