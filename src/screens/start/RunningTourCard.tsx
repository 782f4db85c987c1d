import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { TourRecord } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { radius, size, spacing } from '../../theme/tokens';
import { ThemeContext, useTheme } from '../../theme/useTheme';
import { LastCount } from './LastCount';

interface RunningTourCardProps {
  record: TourRecord;
  elapsedSec: number;
  onOpenMenu: () => void;
}

export function RunningTourCard({ record, elapsedSec, onOpenMenu }: RunningTourCardProps) {
  const { t, formatDuration, formatTourTitle } = useLocalization();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <ThemeContext value="success">
      <View>
        <Pressable
          testID="running-tour-card"
          role="button"
          onPress={() => navigation.navigate('TourDetail', { tourId: record.tour.id })}
          onLongPress={onOpenMenu}
          style={({ pressed }) => [
            styles.card,
            pressed && styles.pressed,
            { backgroundColor: colors.success },
          ]}>
          <View style={styles.heading}>
            <View style={styles.status}>
              <View style={[styles.statusDot, { backgroundColor: colors.onSuccess }]} />
              <AppText variant="caption">
                {joinDetails(t('tour.running'), formatDuration(elapsedSec))}
              </AppText>
            </View>
            <AppText variant="heading" numberOfLines={2}>
              {formatTourTitle(record.tour)}
            </AppText>
          </View>
          <LastCount record={record} />
        </Pressable>
        <View style={styles.menuButton}>
          <IconButton icon="Ellipsis" label={t('start.tourMenu')} onPress={onOpenMenu} />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.gutter, borderRadius: radius.panel },
  pressed: { opacity: 0.88 },
  heading: { gap: 2, paddingRight: size.touchTarget + spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusDot: { width: 8, height: 8, borderRadius: radius.pill },
  menuButton: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
