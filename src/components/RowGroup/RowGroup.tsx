import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { RowGroupItem } from './RowGroupItem';

export interface RowGroupProps extends PropsWithChildren {
  /** Aligns the rows with a sheet's title. The sheet itself is their card. */
  isFlush?: boolean;
}

/** A card of rows with dividers between them. */
export function RowGroup({ isFlush = false, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={isFlush && styles.flush}>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -spacing.md },
});
