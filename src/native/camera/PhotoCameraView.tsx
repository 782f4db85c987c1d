import { useImperativeHandle, useRef, type ComponentType } from 'react';
import type { CameraApi } from 'react-native-camera-kit';
import type { PhotoCameraViewProps } from '../../services/Camera';
import type { FileSystem } from '../../services/FileSystem';
import type { Logger } from '../../services/Logger';
import { toFilePath } from '../files/fileUri';
import { waitForDelay } from '../../lib/timing';
import { BackCamera } from './BackCamera';

/** The library never settles a capture that starts before the camera is ready. */
const CAPTURE_TIMEOUT_MS = 8000;

export function createPhotoCameraView(
  fileSystem: FileSystem,
  logger: Logger,
): ComponentType<PhotoCameraViewProps> {
  async function capturePhoto(camera: CameraApi | null): Promise<string> {
    if (camera === null) {
      throw new Error('capturePhoto was called while the camera was not mounted');
    }
    const capture = camera.capture().then(({ uri }) => toFilePath(uri));
    const path = await Promise.race([capture, waitForDelay(CAPTURE_TIMEOUT_MS).then(() => null)]);
    if (path === null) {
      capture
        .then(fileSystem.deletePath)
        .catch(error => logger.logError('Discarding a timed-out capture failed', error));
      throw new Error(`capturePhoto timed out: timeoutMs=${CAPTURE_TIMEOUT_MS}`);
    }
    return path;
  }

  return function PhotoCameraView({ ref, onError }: PhotoCameraViewProps) {
    const cameraRef = useRef<CameraApi>(null);
    useImperativeHandle(ref, () => ({ capturePhoto: () => capturePhoto(cameraRef.current) }), []);

    return (
      <BackCamera
        ref={cameraRef}
        flashMode="auto"
        torchMode="off"
        zoomMode="on"
        resizeMode="contain"
        onError={onError}
      />
    );
  };
}
