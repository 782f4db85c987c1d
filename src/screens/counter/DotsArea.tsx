import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AssignKeyButton } from '../../components/AssignKeyButton';
import { GuestDots } from '../../components/GuestDots';
import { SaveFailureBanner } from '../../components/SaveFailureBanner';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentStop, selectUnknownKey } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { useCounterDensity } from './useCounterDensity';
import { useDeferredStop } from './useDeferredStop';

const MAX_DOTS_HEIGHT = 150;

interface DotsAreaProps {
  isLocked?: boolean;
}

/** The dots, which give up their space to the save failure and to "Assign to guest". */
export function DotsArea({ isLocked = false }: DotsAreaProps) {
  const { t } = useLocalization();
  const density = useCounterDensity();
  const { isPhoneLandscape } = useWindowLayout();
  const { height, onLayout } = useLayoutSize();
  const isSimple = useAppSelector(state => selectCurrentStop(state)?.mode === 'simple');
  const hasWriteFailure = useAppSelector(state => state.storage.hasWriteFailure);
  const hasUnknownKey = useAppSelector(state => selectUnknownKey(state) !== null);
  const hasAssignButton = hasUnknownKey && !isLocked;
  const hasHint = isSimple && density === 'regular' && !isLocked && !hasWriteFailure;
  return (
    <View style={[styles.area, isLocked && styles.locked]}>
      <View
        onLayout={onLayout}
        style={[
          styles.dots,
          isPhoneLandscape && styles.centeredDots,
          (hasWriteFailure || hasAssignButton) && styles.dotsAboveAction,
        ]}>
        <StopDots maxHeight={Math.min(height, MAX_DOTS_HEIGHT)} />
      </View>
      {hasHint && (
        <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
          {t('counter.hint')}
        </AppText>
      )}
      <View style={hasWriteFailure && styles.row}>
        {hasWriteFailure && (
          <View style={styles.fill}>
            {/* With larger text, it would cover the missing figure. */}
            <SaveFailureBanner maxFontScale={1} />
          </View>
        )}
        {hasAssignButton && <AssignKeyButton isIconOnly={hasWriteFailure} />}
      </View>
    </View>
  );
}

function StopDots({ maxHeight }: { maxHeight: number }) {
  const stop = useDeferredStop();
  if (stop === null || stop.groupSize === null) {
    return null;
  }
  return <GuestDots counted={stop.counted} groupSize={stop.groupSize} maxHeight={maxHeight} />;
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end', paddingVertical: spacing.sm },
  locked: { pointerEvents: 'none' },
  dots: { flex: 1, marginTop: spacing.sm, paddingHorizontal: spacing.lg },
  centeredDots: { justifyContent: 'center' },
  dotsAboveAction: { marginBottom: spacing.sm },
  hint: { paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
