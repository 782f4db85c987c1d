import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ProgressBar } from '../ProgressBar';
import { Spinner } from '../Spinner';
import { SheetContent } from './SheetContent';

export interface SheetProgressProps {
  title: string;
  /** From 0 to 100. */
  percent: number;
}

/** The spinner covers the zip step, which reports no progress. */
export function SheetProgress({ title, percent }: SheetProgressProps) {
  return (
    <SheetContent title={title} caption={`${percent}%`}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.bar}>
        <ProgressBar fraction={percent / 100} />
      </View>
      <Spinner />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xs },
});
