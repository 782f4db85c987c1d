import { StyleSheet, View } from 'react-native';
import { getTourStart } from '../../domain/tours';
import type { TourSummary } from '../../domain/types';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CountBadge } from '../CountBadge';
import { RatingIcon } from '../RatingIcon';

export interface TourCardProps {
  summary: TourSummary;
}

/** An archived tour's date, title, place, duration, stop count, final count and rating. */
export function TourCard({ summary: { tour, stopCount, finalStop } }: TourCardProps) {
  const { colors } = useTheme();
  const { t, formatDate, formatDuration, formatTourTitle } = useLocalization();
  const { hasShortLines } = useWindowLayout();
  const title = formatTourTitle(tour);
  const place = tour.place?.trim();
  return (
    <Card style={styles.card}>
      <View style={[styles.date, { backgroundColor: colors.primaryContainer }]}>
        <AppText variant="heading" color="onPrimaryContainer" allowFontScaling={false}>
          {formatDate(getTourStart(tour), 'day')}
        </AppText>
        <AppText variant="sectionLabel" color="onPrimaryContainer" allowFontScaling={false}>
          {formatDate(getTourStart(tour), 'weekday')}
        </AppText>
      </View>
      <View style={[styles.details, !hasShortLines && styles.row]}>
        <View style={!hasShortLines && styles.fill}>
          <AppText variant="row" numberOfLines={3}>
            {title}
          </AppText>
          {Boolean(place) && place !== title && (
            <AppText variant="detail" color="textSecondary" numberOfLines={2}>
              {place}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              formatDuration(tour.durationSec),
              t('tour.stopCount', { count: stopCount }),
            )}
          </AppText>
        </View>
        <View style={[styles.results, hasShortLines && styles.row]}>
          {finalStop && <CountBadge stop={finalStop} />}
          {tour.rating !== null && (
            <View accessible role="img" aria-label={t(`detail.ratings.${tour.rating}`)}>
              <RatingIcon rating={tour.rating} color="textSecondary" size={22} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  date: {
    width: 56,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  details: { flex: 1, gap: spacing.xs },
  results: { alignItems: 'flex-end', gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
