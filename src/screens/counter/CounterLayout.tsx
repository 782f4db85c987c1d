import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { size, spacing } from '../../theme/tokens';
import { BannerSlot } from './BannerSlot';
import { useCounterDensity } from './useCounterDensity';

interface CounterLayoutProps {
  header: ReactNode;
  readout: ReactNode;
  dots: ReactNode;
  controls: ReactNode;
  /** Takes the height of the extra buttons from the dots, not from the figure. */
  hasTallControls?: boolean;
}

/** No area's size depends on a banner, so the figure and the buttons never move for one. */
export function CounterLayout({
  header,
  readout,
  dots,
  controls,
  hasTallControls = false,
}: CounterLayoutProps) {
  const { isPhoneLandscape } = useWindowLayout();
  const density = useCounterDensity();
  if (isPhoneLandscape) {
    return (
      <View style={styles.fill}>
        {header}
        <View style={[styles.content, styles.columns]}>
          <View style={styles.fill}>
            <BannerSlot />
            <View style={styles.fill}>{readout}</View>
          </View>
          <View style={styles.controlColumn}>
            <View style={styles.fill}>{dots}</View>
            {controls}
          </View>
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.fill, styles.cappedWidth]}>
      {header}
      <View style={styles.content}>
        <BannerSlot />
        <View style={styles.fill}>
          <View style={styles.fill}>{readout}</View>
          <View
            style={[styles.dots, (hasTallControls || density !== 'regular') && styles.shortDots]}>
            {dots}
          </View>
        </View>
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  cappedWidth: { width: '100%', maxWidth: size.maxContentWidth, alignSelf: 'center' },
  columns: { flexDirection: 'row', gap: spacing.lg },
  fill: { flex: 1 },
  controlColumn: { flex: 1.15 },
  // Yoga adds a flex share to minHeight instead of clamping it, so the share is a percentage.
  dots: { height: '42%', minHeight: size.touchTarget + spacing.lg },
  shortDots: { height: '28%' },
});
