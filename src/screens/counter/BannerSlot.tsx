import { StyleSheet, View } from 'react-native';
import { ResultBanner, useNoticeDescription } from '../../components/ResultBanner';
import { useCounterDensity, type CounterDensity } from './useCounterDensity';

const SLOT_HEIGHTS: Record<CounterDensity, number> = { regular: 70, compact: 62, minimal: 76 };

/** Reserves the result banner's space. */
export function BannerSlot() {
  const description = useNoticeDescription();
  const density = useCounterDensity();
  return (
    <View style={[styles.slot, { height: SLOT_HEIGHTS[density] }]}>
      {description && <ResultBanner description={description} isCompact={density !== 'regular'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { zIndex: 1 },
});
