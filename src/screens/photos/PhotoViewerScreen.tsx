import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../components/IconButton';
import { PhotoImage } from '../../components/PhotoImage';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet, SheetConfirmation, useSheet } from '../../components/Sheet';
import { usePageSwipe } from '../../hooks/usePageSwipe';
import { useLocalization } from '../../i18n/useLocalization';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTourRecord } from '../../store/selectors';
import { removePhoto } from '../../store/thunks/photoThunks';
import { PALETTES } from '../../theme/colors';
import { useSystemBarTheme } from '../../theme/systemBars';
import { radius, spacing } from '../../theme/tokens';
import { ThemeContext } from '../../theme/useTheme';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const removalSheet = useSheet();
  const photos =
    useAppSelector(state => selectTourRecord(state, route.params.tourId)?.photos) ?? [];
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const stepPhoto = (step: 1 | -1) => setPhotoId(photos[index + step]?.id ?? photoId);
  const swipeGesture = usePageSwipe(stepPhoto);
  useSystemBarTheme('black');

  function handleRemove() {
    if (photo !== undefined) {
      dispatch(removePhoto(photo));
      navigation.goBack();
    }
  }

  return (
    <ThemeContext value="black">
      <Screen
        backdrop={
          <GestureDetector gesture={swipeGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              {photo && <PhotoImage key={photo.id} photo={photo} variant="full" />}
            </View>
          </GestureDetector>
        }
        header={
          <View style={styles.header}>
            <ScreenHeader
              isCompact
              title={photo && t('photos.position', { number: index + 1, total: photos.length })}
              onBack={() => navigation.goBack()}>
              <IconButton icon="Trash" label={t('photos.remove')} onPress={removalSheet.open} />
            </ScreenHeader>
          </View>
        }
        footer={
          <View style={styles.pager}>
            <IconButton
              icon="ChevronLeft"
              label={t('photos.previous')}
              isDisabled={index <= 0}
              onPress={() => stepPhoto(-1)}
            />
            <IconButton
              icon="ChevronRight"
              label={t('photos.next')}
              isDisabled={index === photos.length - 1}
              onPress={() => stepPhoto(1)}
            />
          </View>
        }
      />
      <Sheet sheet={removalSheet} label={t('photos.removeTitle')}>
        <SheetConfirmation
          title={t('photos.removeTitle')}
          message={t('photos.removeMessage')}
          onCancel={removalSheet.close}
          confirmLabel={t('photos.confirmRemove')}
          onConfirm={() => removalSheet.closeThen(handleRemove)}
        />
      </Sheet>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: PALETTES.black.scrim, borderRadius: radius.panel },
  pager: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
});
