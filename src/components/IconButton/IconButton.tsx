import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { radius, size } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../Icon';
import { ScalePressable } from '../ScalePressable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
  /** Makes the button a toggle. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'surface',
  isDisabled,
  isChecked,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <ScalePressable
      aria-label={label}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={22} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
