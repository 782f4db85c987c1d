import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Section } from '../../components/Section';
import { Sheet, SheetContent, useSheet } from '../../components/Sheet';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import type { Photo } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoImport } from './usePhotoImport';

interface PhotoSectionProps {
  tourId: string;
  photos: Photo[];
}

export function PhotoSection({ tourId, photos }: PhotoSectionProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const sourceSheet = useSheet();
  const { isProcessing, isLibraryDenied, failure, setFailure, importPhotos } =
    usePhotoImport(tourId);
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  function handleAdd() {
    if (remainingCount > 0) {
      setFailure(null);
      sourceSheet.open();
    } else {
      setFailure('limitReached');
    }
  }

  function handleOpen(photoId: string) {
    setFailure(null);
    navigation.navigate('PhotoViewer', { tourId, photoId });
  }

  return (
    <Section
      label={joinDetails(
        t('photos.title'),
        t('photos.position', { number: photos.length, total: MAX_PHOTO_COUNT }),
      )}>
      {failure !== null && <Callout severity="error" message={t(`photos.error.${failure}`)} />}
      {isLibraryDenied && <Callout severity="warning" message={t('photos.libraryDenied')} />}
      <PhotoGrid
        photos={photos}
        isProcessing={isProcessing}
        onOpen={handleOpen}
        onAdd={handleAdd}
      />
      <Sheet sheet={sourceSheet} label={t('photos.add')}>
        <SheetContent title={t('photos.add')} onCancel={sourceSheet.close}>
          <Button
            icon="Camera"
            label={t('photos.take')}
            onPress={() =>
              sourceSheet.closeThen(() => navigation.navigate('PhotoCapture', { tourId }))
            }
          />
          {!isLibraryDenied && (
            <Button
              tone="primaryTint"
              icon="Images"
              label={t('photos.choose')}
              onPress={() => sourceSheet.closeThen(() => void importPhotos(remainingCount))}
            />
          )}
        </SheetContent>
      </Sheet>
    </Section>
  );
}
