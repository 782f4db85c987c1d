import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { ICONS, type IconName } from './icons';

export interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color = 'text', size = 20 }: IconProps) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={styles.icon}>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
});
