import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { PROGRESS_BAR_HEIGHT, ProgressBar } from '../ProgressBar';
import { fitDotGrid } from './dotGrid';
import { DotRow } from './DotRow';

export interface GuestDotsProps {
  counted: number;
  groupSize: number;
  maxHeight: number;
}

/** One dot per guest, hollow until counted. It becomes a bar where the dots do not fit. */
export const GuestDots = memo(function GuestDots({
  counted,
  groupSize,
  maxHeight,
}: GuestDotsProps) {
  const { width, onLayout } = useLayoutSize();
  const dotCount = Math.max(counted, groupSize);
  const grid = fitDotGrid(dotCount, width, maxHeight);
  const hasBar = grid === null && width > 0 && maxHeight >= PROGRESS_BAR_HEIGHT;
  return (
    <View aria-hidden onLayout={onLayout} style={styles.container}>
      {hasBar && (
        <ProgressBar
          fraction={counted / Math.max(groupSize, 1)}
          color={counted > groupSize ? 'warningFigure' : 'primary'}
        />
      )}
      {grid !== null && (
        <View>
          {Array.from({ length: grid.rowCount }, (_, rowIndex) => {
            const clampToRow = (total: number) =>
              Math.min(Math.max(total - rowIndex * grid.columnCount, 0), grid.columnCount);
            return (
              <DotRow
                key={rowIndex}
                cellSize={grid.cellSize}
                counted={clampToRow(counted)}
                expectedCount={clampToRow(groupSize)}
              />
            );
          })}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center' },
});
