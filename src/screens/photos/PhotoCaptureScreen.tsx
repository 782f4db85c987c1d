import { CameraGate } from '../../components/CameraGate';
import { useLocalization } from '../../i18n/useLocalization';
import type { RootScreenProps } from '../../navigation/types';
import { PhotoCamera } from './PhotoCamera';

export function PhotoCaptureScreen({ route }: RootScreenProps<'PhotoCapture'>) {
  const { t } = useLocalization();
  return (
    <CameraGate
      title={t('photos.add')}
      purpose={t('photos.purpose')}
      backLabel={t('photos.backToTour')}
      renderCamera={onError => <PhotoCamera tourId={route.params.tourId} onError={onError} />}
    />
  );
}
