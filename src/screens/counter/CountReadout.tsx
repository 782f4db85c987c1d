import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CountFigure } from '../../components/CountFigure';
import { MissingPills } from '../../components/MissingPills';
import { getStopStatus } from '../../domain/stopFigures';
import type { Stop } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentStop } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { useCounterDensity } from './useCounterDensity';
import { useDeferredStop } from './useDeferredStop';

interface CountReadoutProps {
  /** Makes the readout the button with which a screen reader counts. */
  onTap?: () => void;
}

/** The large number, its caption and the missing figure. */
export function CountReadout({ onTap }: CountReadoutProps) {
  const { t } = useLocalization();
  return (
    <View
      accessible
      role={onTap && 'button'}
      accessibilityHint={onTap && t('counter.countGuest')}
      accessibilityActions={onTap && [{ name: 'activate', label: t('counter.countGuest') }]}
      onAccessibilityAction={onTap}
      onAccessibilityTap={onTap}
      style={styles.readout}>
      <ReadoutContent />
    </View>
  );
}

function ReadoutContent() {
  const stop = useAppSelector(selectCurrentStop);
  const deferredStop = useDeferredStop();
  return (
    <>
      {stop && <CountFigure stop={stop} />}
      {deferredStop && <ReadoutDetails stop={deferredStop} />}
    </>
  );
}

const ReadoutDetails = memo(function ReadoutDetails({ stop }: { stop: Stop }) {
  const { formatFigureCaption } = useLocalization();
  const isCompact = useCounterDensity() !== 'regular';
  const isUnverified = getStopStatus(stop) === 'unverified';
  const captionVariant = isCompact ? 'row' : 'heading';
  const warningVariant = isCompact ? 'label' : 'row';
  return (
    <>
      <View style={[styles.caption, isCompact && styles.compactCaption]}>
        <AppText
          variant={isUnverified ? warningVariant : captionVariant}
          color={isUnverified ? 'onWarningContainer' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
          isCentered>
          {formatFigureCaption(stop)}
        </AppText>
      </View>
      <MissingPills stop={stop} isCompact={isCompact} />
    </>
  );
});

const styles = StyleSheet.create({
  readout: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: spacing.sm },
  caption: { minHeight: 46, justifyContent: 'center', paddingBottom: 10 },
  compactCaption: { minHeight: 32, paddingBottom: 6 },
});
