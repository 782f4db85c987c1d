import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/Callout';
import { CameraShade } from '../../components/CameraShade';
import { ScalePressable } from '../../components/ScalePressable';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Spinner } from '../../components/Spinner';
import { useLocalization } from '../../i18n/useLocalization';
import type { PhotoCameraHandle } from '../../services/Camera';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { addPhoto, type PhotoFailure } from '../../store/thunks/photoThunks';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface PhotoCameraProps {
  tourId: string;
  onError: (error: Error) => void;
}

export function PhotoCamera({ tourId, onError }: PhotoCameraProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { camera, logger } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [status, setStatus] = useState<'ready' | 'processing' | PhotoFailure>('ready');

  async function takePhoto() {
    setStatus('processing');
    try {
      const path = await cameraRef.current?.capturePhoto();
      const result = path === undefined ? 'failed' : await dispatch(addPhoto(tourId, path));
      if (result !== 'added') {
        setStatus(result);
      } else if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      logger.logError('Could not capture a photo', error);
      setStatus('failed');
    }
  }

  return (
    <Screen
      backdrop={
        <>
          <camera.PhotoCameraView ref={cameraRef} onError={onError} />
          <CameraShade />
        </>
      }
      header={<ScreenHeader isCompact title={t('photos.add')} onBack={() => navigation.goBack()} />}
      footer={
        <>
          {status !== 'ready' && status !== 'processing' && (
            <Callout severity="error" message={t(`photos.error.${status}`)} />
          )}
          <ScalePressable
            aria-label={t('photos.take')}
            disabled={status === 'processing'}
            onPress={() => void takePhoto()}
            style={[styles.shutter, { borderColor: colors.text }]}>
            {status === 'processing' ? (
              <Spinner label={t('photos.processing')} />
            ) : (
              <View style={[styles.shutterFill, { backgroundColor: colors.text }]} />
            )}
          </ScalePressable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  shutter: {
    alignSelf: 'center',
    width: 80,
    height: 80,
    marginVertical: spacing.lg,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
  },
  shutterFill: { flex: 1, borderRadius: radius.pill },
});
