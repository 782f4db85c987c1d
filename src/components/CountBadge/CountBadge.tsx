import { StyleSheet, View } from 'react-native';
import { getStopStatus, type StopStatus } from '../../domain/stopFigures';
import type { Stop } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { TONES, type Tone } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const WARNING = { tone: 'warningTint', icon: 'TriangleAlert' } as const;
const APPEARANCES: Record<StopStatus, { tone: Tone; icon: IconName }> = {
  unsized: { tone: 'muted', icon: 'UsersRound' },
  complete: { tone: 'primaryTint', icon: 'Check' },
  short: WARNING,
  unverified: WARNING,
  over: WARNING,
};

export interface CountBadgeProps {
  stop: Stop;
}

/** A stop's "counted/expected" with the colour and icon of its status. */
export function CountBadge({ stop }: CountBadgeProps) {
  const { colors } = useTheme();
  const { formatCount, formatSpokenCount } = useLocalization();
  const { tone, icon } = APPEARANCES[getStopStatus(stop)];
  const { background, foreground } = TONES[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={formatSpokenCount(stop)}
      style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={15} />
      <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.5}>
        {formatCount(stop)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
});
