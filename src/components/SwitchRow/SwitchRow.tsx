import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../animations/useAnimatedNumber';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Row, type RowProps } from '../Row';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export interface SwitchRowProps extends Pick<RowProps, 'title' | 'caption' | 'leading'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const offset = useAnimatedNumber(isChecked ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <Row
      {...rowProps}
      role="switch"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View
          style={[styles.track, { backgroundColor: isChecked ? colors.primary : colors.outline }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
