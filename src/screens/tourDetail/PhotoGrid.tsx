import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import { ScalePressable } from '../../components/ScalePressable';
import { Spinner } from '../../components/Spinner';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import type { Photo } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface PhotoGridProps {
  photos: Photo[];
  isProcessing: boolean;
  onOpen: (photoId: string) => void;
  onAdd: () => void;
}

/** The add tile stays at four photos, so that the guide can learn why a fifth is refused. */
export function PhotoGrid({ photos, isProcessing, onOpen, onAdd }: PhotoGridProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const columnCount = Math.max(photos.length + 1, MAX_PHOTO_COUNT);
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` } as const];
  const tintedTile = [styles.tile, { backgroundColor: colors.primaryContainer }];
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={cellStyle}>
          <ScalePressable
            aria-label={t('photos.photo', { number: index + 1 })}
            onPress={() => onOpen(photo.id)}
            style={styles.tile}>
            <PhotoImage photo={photo} variant="thumbnail" />
          </ScalePressable>
        </View>
      ))}
      <View style={cellStyle}>
        {isProcessing ? (
          <View style={tintedTile}>
            <Spinner label={t('photos.processing')} />
          </View>
        ) : (
          <ScalePressable aria-label={t('photos.add')} onPress={onAdd} style={tintedTile}>
            <Icon name="ImagePlus" color="onPrimaryContainer" size={26} />
          </ScalePressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
  },
});
