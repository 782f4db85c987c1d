import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

export interface RowProps {
  title: string;
  caption?: string;
  maxCaptionLines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own, beside the pressable part of the row. */
  action?: ReactNode;
  /** Further lines under the caption. */
  children?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
}

export function Row({
  title,
  caption,
  maxCaptionLines,
  leading,
  trailing,
  action,
  children,
  onPress,
  role = 'button',
  isChecked,
}: RowProps) {
  const { isStacked } = useWindowLayout();
  const content = (
    <>
      {!isStacked && leading}
      <View style={styles.texts}>
        <AppText variant="row">{title}</AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={maxCaptionLines}>
            {caption}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={!isStacked && styles.row}>
      {onPress === undefined ? (
        <View style={styles.content}>{content}</View>
      ) : (
        <Pressable
          role={role}
          aria-checked={isChecked}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}>
          {content}
        </Pressable>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: 0.55 },
  texts: { flex: 1 },
  action: { paddingVertical: spacing.sm },
});
