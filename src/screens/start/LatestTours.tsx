import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ArchiveLoadState } from '../../components/ArchiveLoadState';
import { ScalePressable } from '../../components/ScalePressable';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { TourCard } from '../../components/TourCard';
import { useArchivedTours } from '../../hooks/useArchivedTours';
import { useLocalization } from '../../i18n/useLocalization';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { CoachIllustration } from './CoachIllustration';

const LATEST_TOUR_COUNT = 3;

/** Start's content when no tour is running: an invitation to count above the latest tours. */
export function LatestTours() {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const summaries = useArchivedTours().slice(0, LATEST_TOUR_COUNT);
  return (
    <ScrollContent>
      <View style={[styles.invitation, { backgroundColor: colors.primaryContainer }]}>
        <View style={styles.illustration}>
          <CoachIllustration />
        </View>
        <AppText role="heading" variant="heading" isCentered>
          {t('start.idleTitle')}
        </AppText>
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('start.idleMessage')}
        </AppText>
      </View>
      <Section label={t('start.latestTours')}>
        {summaries.map(summary => (
          <ScalePressable
            key={summary.tour.id}
            onPress={() => navigation.navigate('TourDetail', { tourId: summary.tour.id })}>
            <TourCard summary={summary} />
          </ScalePressable>
        ))}
        {summaries.length === 0 && <ArchiveLoadState />}
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  invitation: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    borderRadius: radius.panel,
  },
  illustration: { height: 136, alignItems: 'center', justifyContent: 'center' },
});
