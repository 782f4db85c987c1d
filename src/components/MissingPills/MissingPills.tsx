import { StyleSheet, View } from 'react-native';
import { getMissingCount, getOverCount, getStopStatus } from '../../domain/stopFigures';
import type { Stop } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { TONES, type Tone } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const APPEARANCES = {
  short: { tone: 'inverse' },
  complete: { tone: 'primary', icon: 'CircleCheck' },
  unverified: { tone: 'warning', icon: 'TriangleAlert' },
  over: { tone: 'muted' },
} as const;

export interface MissingPillsProps {
  stop: Stop;
  isCompact?: boolean;
}

/** "Missing: n", with "+n over" beside it above the group size. */
export function MissingPills({ stop, isCompact = false }: MissingPillsProps) {
  const { t } = useLocalization();
  const status = getStopStatus(stop);
  if (status === 'unsized') {
    return null;
  }
  const isSmall = isCompact || status === 'over';
  return (
    <View style={[styles.pills, isCompact && styles.compactPills]}>
      {status === 'over' && (
        <Pill
          tone="warning"
          icon="TriangleAlert"
          isSmall
          label={t('counter.over', { overCount: getOverCount(stop) })}
        />
      )}
      <Pill
        {...APPEARANCES[status]}
        isSmall={isSmall}
        label={t('counter.missing', { missingCount: getMissingCount(stop) })}
      />
    </View>
  );
}

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  isSmall: boolean;
}

function Pill({ label, tone, icon, isSmall }: PillProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.pill, isSmall && styles.smallPill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={isSmall ? 20 : 26} />}
      <AppText
        variant={isSmall ? 'heading' : 'title'}
        color={foreground}
        maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 6,
    minHeight: 54,
  },
  compactPills: { minHeight: 42 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  smallPill: { paddingHorizontal: spacing.lg },
  label: { fontVariant: ['tabular-nums'] },
});
