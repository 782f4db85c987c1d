import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n/useLocalization';
import { size, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ScreenTitle } from '../ScreenTitle';

/** The header does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.3;

export interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  caption?: string;
  /** A one-line title for the screens that need their height for counting. */
  isCompact?: boolean;
  onBack?: () => void;
}

/** `children` are the actions at the end of the header. */
export function ScreenHeader({
  title,
  caption,
  isCompact = false,
  onBack,
  children,
}: ScreenHeaderProps) {
  const { t } = useLocalization();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="ArrowLeft" label={t('common.back')} onPress={onBack} />}
      <View style={[styles.texts, onBack && styles.indented]}>
        {title !== undefined && !isCompact && <ScreenTitle title={title} />}
        {isCompact && (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
        )}
        {Boolean(caption) && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1, justifyContent: 'center', minHeight: size.touchTarget },
  indented: { paddingLeft: spacing.xs },
});
