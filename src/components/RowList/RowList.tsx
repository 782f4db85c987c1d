import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { RowGroupItem } from '../RowGroup';
import { Section } from '../Section';

const INITIAL_ROW_COUNT = 9;
/** In window heights. */
const RENDER_WINDOW_SIZE = 5;

export interface RowSection<Item> {
  key: string;
  label?: string;
  data: Item[];
}

export interface RowListProps<Item> {
  sections: RowSection<Item>[];
  getKey: (item: Item, index: number) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
}

/** The virtualized form of `RowGroup`, with one card per section. */
export function RowList<Item>({ sections, getKey, renderRow, header }: RowListProps<Item>) {
  return (
    <DoubleTapGuard style={styles.list}>
      <SectionList<Item, RowSection<Item>>
        sections={sections.filter(section => section.data.length > 0)}
        keyExtractor={getKey}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        renderSectionHeader={({ section: { label } }) => (
          <View style={styles.sectionHeader}>
            {label !== undefined && <Section label={label} />}
          </View>
        )}
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        renderItem={({ item, index, section }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            {renderRow(item, index)}
          </RowGroupItem>
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  header: { gap: spacing.md },
  sectionHeader: { paddingVertical: spacing.sm },
  sectionFooter: { height: spacing.sm },
});
