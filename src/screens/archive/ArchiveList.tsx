import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { ArchiveLoadState } from '../../components/ArchiveLoadState';
import { Section } from '../../components/Section';
import { getTourStart } from '../../domain/tours';
import type { TourSummary } from '../../domain/types';
import { isSameMonth } from '../../domain/zonedTime';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadNextArchivePage } from '../../store/thunks/archiveThunks';
import { spacing } from '../../theme/tokens';
import { SwipeableTourRow } from './SwipeableTourRow';

/** In window heights. */
const RENDER_WINDOW_SIZE = 7;

interface ArchiveListProps {
  summaries: TourSummary[];
  bottomInset: number;
  onDelete: (tourId: string) => void;
}

export function ArchiveList({ summaries, bottomInset, onDelete }: ArchiveListProps) {
  const { formatDate } = useLocalization();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => state.archive.status === 'failed');

  function renderTour({ item: summary, index }: ListRenderItemInfo<TourSummary>) {
    const start = getTourStart(summary.tour);
    const previous = summaries[index - 1];
    const startsMonth = previous === undefined || !isSameMonth(start, getTourStart(previous.tour));
    return (
      <View style={styles.item}>
        {startsMonth && (
          <View style={styles.month}>
            <Section label={formatDate(start, 'monthYear')} />
          </View>
        )}
        <SwipeableTourRow summary={summary} onDelete={onDelete} />
      </View>
    );
  }

  return (
    <FlatList
      data={summaries}
      keyExtractor={summary => summary.tour.id}
      renderItem={renderTour}
      ListFooterComponent={ArchiveLoadState}
      onEndReached={hasFailed ? undefined : () => void dispatch(loadNextArchivePage())}
      onEndReachedThreshold={1}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  item: { paddingBottom: 10 },
  month: { paddingVertical: spacing.sm },
});
