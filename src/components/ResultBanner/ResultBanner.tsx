import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { TONES } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { NoticeDescription } from './describeNotice';

export interface ResultBannerProps {
  description: NoticeDescription;
  isCompact?: boolean;
}

/** The result of the newest read, late joiner or Undo. */
export function ResultBanner({ description, isCompact = false }: ResultBannerProps) {
  const { colors } = useTheme();
  const { tone, icon, title, detail } = description;
  const { background, foreground } = TONES[tone];
  const { hasShortLines } = useWindowLayout();
  const isSmall = isCompact || detail === undefined || hasShortLines;
  return (
    <View
      testID="read-result-banner"
      style={[styles.banner, isSmall && styles.small, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={isSmall ? 22 : 28} />
      <View style={styles.texts}>
        <AppText
          variant={isSmall ? 'row' : 'heading'}
          color={foreground}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText
            variant="detail"
            color={foreground}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  small: { minHeight: 54 },
  texts: { flex: 1 },
});
