import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { GuestDots } from '../../components/GuestDots';
import type { TourRecord } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { spacing } from '../../theme/tokens';

const MAX_DOTS_HEIGHT = 66;

interface LastCountProps {
  record: TourRecord;
}

export function LastCount({ record }: LastCountProps) {
  const { t, formatStopTime, formatStopWarning } = useLocalization();
  const stop = record.stops.at(-1);
  if (stop === undefined) {
    return <AppText color="textSecondary">{t('start.noCount')}</AppText>;
  }
  const warning = formatStopWarning(stop);
  return (
    <>
      <View style={styles.figures}>
        <AppText variant="figure">{stop.counted}</AppText>
        <AppText variant="heading" style={styles.groupSize}>
          {stop.groupSize !== null && `/ ${stop.groupSize}`}
        </AppText>
        <AppText variant="caption">
          {stop.savedAt === null
            ? t('stop.open')
            : t('start.lastCount', { time: formatStopTime(stop, record) })}
        </AppText>
      </View>
      {stop.groupSize !== null && (
        <GuestDots counted={stop.counted} groupSize={stop.groupSize} maxHeight={MAX_DOTS_HEIGHT} />
      )}
      {/* The card is always green, so an incomplete count has to say that it is. */}
      {warning !== null && (
        <View style={styles.warning}>
          <Callout severity="warning" message={warning} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  groupSize: { flexGrow: 1 },
  warning: { marginTop: spacing.sm },
});
