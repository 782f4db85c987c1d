import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing } from '../../theme/tokens';
import { ThemeContext, useTheme } from '../../theme/useTheme';

interface PracticePanelProps extends PropsWithChildren {
  prompt: string;
  isComplete?: boolean;
  /** Makes the whole panel one button. */
  onPress?: () => void;
}

export function PracticePanel({
  prompt,
  isComplete = false,
  onPress,
  children,
}: PracticePanelProps) {
  const { colors, themeName } = useTheme();
  useAnnouncement(prompt);
  const panelStyle = [
    styles.panel,
    { backgroundColor: isComplete ? colors.success : colors.primaryContainer },
  ];
  const content = (
    <>
      <View style={styles.practice}>
        <ThemeContext value={isComplete ? 'success' : themeName}>{children}</ThemeContext>
      </View>
      <View style={[styles.prompt, { backgroundColor: colors.surface }]}>
        <AppText variant="label" isCentered>
          {prompt}
        </AppText>
      </View>
    </>
  );
  return onPress === undefined ? (
    <View style={panelStyle}>{content}</View>
  ) : (
    <Pressable role="button" onPress={onPress} style={panelStyle}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    maxHeight: 640,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.panel,
  },
  practice: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  prompt: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.input,
  },
});
