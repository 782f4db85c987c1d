import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { ScalePressable } from '../ScalePressable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  /** A tile has its icon above its label. */
  variant?: 'regular' | 'small' | 'tile';
  isDisabled?: boolean;
  /** Makes the button a toggle. */
  isChecked?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  tone = 'primary',
  variant = 'regular',
  isDisabled,
  isChecked,
  accessibilityHint,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <ScalePressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'small' && styles.small,
        variant === 'tile' && styles.tile,
        { backgroundColor: colors[background] },
        style,
      ]}>
      {icon && <Icon name={icon} color={foreground} size={variant === 'small' ? 18 : 20} />}
      <AppText variant={variant === 'regular' ? 'button' : 'label'} color={foreground} isCentered>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.panel,
  },
  small: { minHeight: size.touchTarget },
  tile: {
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
  },
});
