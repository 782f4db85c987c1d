import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppSelector } from '../../store/hooks';
import { size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { SaveFailureBanner } from '../SaveFailureBanner';

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The main actions: below the content, or beside it on a phone in landscape. */
  footer?: ReactNode;
  /** Fills the whole window behind the content. */
  backdrop?: ReactNode;
  /** Replaces the bottom safe area, on a screen under the tab bar. */
  bottomInset?: number;
}

export function Screen({ header, footer, backdrop, bottomInset, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isPhoneLandscape } = useWindowLayout();
  const hasWriteFailure = useAppSelector(state => state.storage.hasWriteFailure);
  const hasSideFooter = isPhoneLandscape && Boolean(footer);
  const footerInset = bottomInset ?? insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasSideFooter ? insets.bottom : footerInset,
    paddingLeft: insets.left,
  };
  return (
    // Edge-to-edge Android does not resize the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}>
      {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <View style={[styles.fill, safeArea]}>
        <View style={[styles.fill, !hasSideFooter && styles.cappedWidth]}>
          {header}
          {hasWriteFailure && (
            <View style={styles.banner}>
              <SaveFailureBanner />
            </View>
          )}
          <View style={[styles.fill, hasSideFooter && styles.columns]}>
            <View style={styles.fill}>{children}</View>
            {footer && (
              <View
                style={[
                  styles.footer,
                  hasSideFooter && [
                    styles.sideFooter,
                    { marginBottom: footerInset - insets.bottom },
                  ],
                ]}>
                {footer}
              </View>
            )}
          </View>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // Touches reach the backdrop, where a tap focuses the camera.
  fill: { flex: 1, pointerEvents: 'box-none' },
  cappedWidth: { width: '100%', maxWidth: size.maxContentWidth, alignSelf: 'center' },
  banner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  columns: { flexDirection: 'row' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  sideFooter: { width: size.sideColumnWidth, justifyContent: 'flex-end', paddingLeft: 0 },
});
