import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../animations/useAnimatedNumber';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radius, shadow, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

/** Segments cannot wrap or stack, so their labels grow less than other text. */
const MAX_FONT_SCALE = 1.5;

const VARIANTS = {
  inset: {
    track: 'surfaceMuted',
    indicator: 'surface',
    selected: 'onPrimaryContainer',
    unselected: 'textSecondary',
  },
  floating: { track: 'surface', indicator: 'primary', selected: 'onPrimary', unselected: 'text' },
} as const;

export interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** A radio sets a value, and a tab switches what is shown. */
  role?: 'radio' | 'tab';
  /** The group's accessible name. */
  label?: string;
  variant?: keyof typeof VARIANTS;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = 'radio',
  label,
  variant = 'inset',
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const { isStacked } = useWindowLayout();
  const { width, onLayout } = useLayoutSize();
  const colorNames = VARIANTS[variant];
  const optionWidth = width / options.length;
  const selectedIndex = useAnimatedNumber(options.findIndex(option => option.value === value));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: selectedIndex.get() * optionWidth }],
  }));

  return (
    <View
      style={[
        styles.track,
        variant === 'floating' && styles.floating,
        { backgroundColor: colors[colorNames.track], borderColor: colors.controlBorder },
      ]}>
      <View
        role={role === 'tab' ? 'tablist' : 'radiogroup'}
        aria-label={label}
        onLayout={onLayout}
        style={styles.options}>
        <Animated.View
          style={[
            styles.indicator,
            { width: optionWidth, backgroundColor: colors[colorNames.indicator] },
            offsetStyle,
          ]}
        />
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? colorNames.selected : colorNames.unselected;
          return (
            <Pressable
              key={option.value}
              role={role}
              aria-checked={role === 'radio' ? isSelected : undefined}
              aria-selected={role === 'tab' ? isSelected : undefined}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.option, pressed && styles.pressed]}>
              {option.icon && !isStacked && <Icon name={option.icon} color={color} size={18} />}
              <AppText
                variant="label"
                color={color}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isCentered>
                {option.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radius.pill },
  floating: { padding: 5, borderWidth: 1, boxShadow: shadow.floating },
  options: { flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.pill,
    boxShadow: shadow.card,
  },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  pressed: { opacity: 0.55 },
});
