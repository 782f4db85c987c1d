import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../animations/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, shadow, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { InlineAction } from '../InlineAction';

export interface ToastProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function Toast({ message, actionLabel, onAction }: ToastProps) {
  const { colors } = useTheme();
  useAnnouncement(message);
  const progress = useAnimatedNumber(1, 0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));
  return (
    <Animated.View style={[styles.toast, { backgroundColor: colors.text }, slideStyle]}>
      <AppText color="background" style={styles.message}>
        {message}
      </AppText>
      <InlineAction label={actionLabel} color="inversePrimary" onPress={onAction} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.button,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
