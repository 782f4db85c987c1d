import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { summarizeTour } from '../../domain/tourRecord';
import { getElapsedSec } from '../../domain/tours';
import type { TourRecord } from '../../domain/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useLocalization } from '../../i18n/useLocalization';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface TourStatisticsProps {
  record: TourRecord;
}

export function TourStatistics({ record: { tour, stops } }: TourStatisticsProps) {
  const { t, formatDuration, formatCount, formatStopWarning } = useLocalization();
  const { colors } = useTheme();
  const { isStacked } = useWindowLayout();
  const now = useCurrentTime();
  const { stopCount, finalStop } = summarizeTour(tour, stops);
  const statistics = [
    { label: t('detail.duration'), value: formatDuration(getElapsedSec(tour, now.timestamp)) },
    { label: t('detail.stops', { count: stopCount }), value: String(stopCount) },
    {
      label: t('detail.finalCount'),
      value: finalStop === null ? '–' : formatCount(finalStop),
      hasWarning: finalStop !== null && formatStopWarning(finalStop) !== null,
    },
  ];
  return (
    <Card style={[styles.card, isStacked ? styles.stack : styles.row]}>
      {statistics.map(({ label, value, hasWarning }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.statistic,
            index > 0 && !isStacked && styles.divided,
            { borderColor: colors.border },
          ]}>
          <View style={styles.value}>
            {hasWarning && <Icon name="TriangleAlert" color="onWarningContainer" size={16} />}
            <AppText
              variant="heading"
              color={hasWarning ? 'onWarningContainer' : 'text'}
              isCentered>
              {value}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
  row: { flexDirection: 'row' },
  stack: { gap: spacing.md },
  statistic: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  divided: { borderLeftWidth: 1 },
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
