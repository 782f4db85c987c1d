import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import { ScalePressable } from '../../components/ScalePressable';
import { Spinner } from '../../components/Spinner';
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
  const tintedTile = [styles.tile, { backgroundColor: colors.primaryContainer }];
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <GridCell key={photo.id}>
          <ScalePressable
            aria-label={t('photos.photo', { number: index + 1 })}
            onPress={() => onOpen(photo.id)}
            style={styles.tile}>
            <PhotoImage photo={photo} variant="thumbnail" />
          </ScalePressable>
        </GridCell>
      ))}
      <GridCell>
        {isProcessing ? (
          <View style={tintedTile}>
            <Spinner label={t('photos.processing')} />
          </View>
        ) : (
          <ScalePressable aria-label={t('photos.add')} onPress={onAdd} style={tintedTile}>
            <Icon name="ImagePlus" color="onPrimaryContainer" size={26} />
          </ScalePressable>
        )}
      </GridCell>
    </View>
  );
}

function GridCell({ children }: PropsWithChildren) {
  return <View style={styles.cell}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
  },
});
