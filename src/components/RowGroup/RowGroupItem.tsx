import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface RowGroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card, so that a virtualized list looks like a `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}>
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1 },
});
