import { useEffect, useSyncExternalStore, type ComponentType } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import type { CodeScannerViewProps } from '../../services/Camera';
import { createPresentationFilter } from '../../services/presentationFilter';
import { BackCamera } from './BackCamera';

const CLOSE_UP_ZOOM = 2;
/** The time to open the camera and to settle its focus and exposure. */
const CAMERA_STARTUP_MS = 2000;

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppActive(): boolean {
  return AppState.currentState === 'active';
}

export function createCodeScannerView(): ComponentType<CodeScannerViewProps> {
  // Outlives the view, so that a code which is held across a remount is read once.
  const filter = createPresentationFilter({
    kind: 'qr',
    isContinuous: true,
    startupMs: CAMERA_STARTUP_MS,
  });

  return function CodeScannerView({ isTorchOn, isCloseUp, onRead, onError }: CodeScannerViewProps) {
    const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
    const { width: windowWidth } = useWindowDimensions();

    // The torch, the zoom and a rotation each interrupt detection as a restart does.
    useEffect(() => {
      if (isActive) {
        filter.resume();
      }
      return filter.suspend;
    }, [isActive, isTorchOn, isCloseUp, windowWidth]);

    /** Android reports null for a code whose content is not text. */
    function handleDetection(codeValue: string | null) {
      const payload = codeValue ?? '';
      if (filter.acceptDetection(payload)) {
        onRead(payload);
      }
    }

    return (
      <BackCamera
        flashMode="off"
        torchMode={isTorchOn && isActive ? 'on' : 'off'}
        zoomMode="off"
        zoom={isCloseUp ? CLOSE_UP_ZOOM : 1}
        resizeMode="cover"
        onReadCode={({ nativeEvent }) => handleDetection(nativeEvent.codeStringValue)}
        onError={onError}
      />
    );
  };
}
