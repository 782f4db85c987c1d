import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export const PROGRESS_BAR_HEIGHT = 12;

export interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { borderColor: colors.outline }]}>
      <View
        style={[
          styles.fill,
          { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: PROGRESS_BAR_HEIGHT,
    padding: 1.5,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  fill: { height: '100%', borderRadius: radius.pill },
});
