import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../i18n/useLocalization';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DoubleTapGuard } from '../DoubleTapGuard';

export interface SheetContentProps extends PropsWithChildren {
  title: string;
  caption?: string;
  message?: string;
  /** Adds a last button, labelled `cancelLabel` or "Cancel". */
  onCancel?: () => void;
  cancelLabel?: string;
}

/** One step of a sheet: a title, a message, and `children` as its fields and actions. */
export function SheetContent({
  title,
  caption,
  message,
  onCancel,
  cancelLabel,
  children,
}: SheetContentProps) {
  const { t } = useLocalization();
  useAnnouncement(title);
  return (
    <DoubleTapGuard style={styles.content}>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
      </View>
      {children}
      {onCancel && (
        <Button tone="muted" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
