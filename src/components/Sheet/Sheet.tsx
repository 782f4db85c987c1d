import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../animations/useAnimatedNumber';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { DoubleTapGuard } from '../DoubleTapGuard';
import type { SheetState } from './useSheet';

const SLIDE_DISTANCE = 120;

export interface SheetProps extends PropsWithChildren {
  sheet: Pick<SheetState<unknown>, 'isOpen' | 'close' | 'handleDismiss'>;
  /** The dialog's accessible name. */
  label: string;
  /** Replaces `sheet.close` for the backdrop and Android's back button. */
  onRequestClose?: () => void;
  /** Keeps the sheet open while an operation runs. */
  isBusy?: boolean;
}

export function Sheet({
  sheet,
  label,
  onRequestClose = sheet.close,
  isBusy = false,
  children,
}: SheetProps) {
  const { colors } = useTheme();

  function requestClose() {
    if (!isBusy) {
      onRequestClose();
    }
  }

  return (
    <Modal
      aria-label={label}
      visible={sheet.isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={requestClose}
      onDismiss={sheet.handleDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <DoubleTapGuard style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.fill} />
        </DoubleTapGuard>
        <SheetPanel onEscape={requestClose}>{children}</SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetPanel({ onEscape, children }: PropsWithChildren<{ onEscape: () => void }>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useAnimatedNumber(0, SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const safeArea = { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom };
  return (
    <Animated.View
      onAccessibilityEscape={onEscape}
      style={[styles.panel, safeArea, { backgroundColor: colors.surface }, slideStyle]}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xl, paddingBottom: spacing.lg },
});
