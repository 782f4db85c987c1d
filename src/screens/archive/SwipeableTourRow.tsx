import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, Pressable } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { TourCard } from '../../components/TourCard';
import type { TourSummary } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { radius } from '../../theme/tokens';
import { useSwipeToDelete } from './useSwipeToDelete';

interface SwipeableTourRowProps {
  summary: TourSummary;
  onDelete: (tourId: string) => void;
}

export const SwipeableTourRow = memo(function SwipeableTourRow({
  summary,
  onDelete,
}: SwipeableTourRowProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const tourId = summary.tour.id;
  const deleteTour = () => onDelete(tourId);
  const swipe = useSwipeToDelete(deleteTour);

  function handlePress() {
    if (swipe.isRevealed) {
      swipe.closeRow();
    } else {
      navigation.navigate('TourDetail', { tourId });
    }
  }

  return (
    <View onLayout={swipe.onLayout}>
      {swipe.isRevealed && (
        <Animated.View style={[styles.action, swipe.actionStyle]}>
          <Button
            variant="tile"
            tone="danger"
            icon="Trash"
            label={t('archive.delete')}
            onPress={deleteTour}
            style={[styles.deleteButton, { minWidth: swipe.actionWidth }]}
          />
        </Animated.View>
      )}
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={swipe.rowStyle}>
          <Pressable
            role="button"
            accessibilityActions={[{ name: 'delete', label: t('archive.delete') }]}
            onAccessibilityAction={deleteTour}
            onPress={handlePress}
            style={({ pressed }) => pressed && styles.pressed}>
            <TourCard summary={summary} />
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  deleteButton: { flex: 1 },
  pressed: { opacity: 0.7 },
});
