import { Suspense, type ComponentProps, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType, type CameraApi } from 'react-native-camera-kit';

/** The library's default of 2,000 ms applies across all codes: 94 s for 48 guests. */
const SCAN_THROTTLE_DELAY_MS = 100;

type CameraKitProps = ComponentProps<typeof Camera>;

interface BackCameraProps extends Pick<
  CameraKitProps,
  'flashMode' | 'torchMode' | 'zoomMode' | 'zoom' | 'resizeMode' | 'onReadCode'
> {
  ref?: Ref<CameraApi>;
  onError: (error: Error) => void;
}

/**
 * The library's component is lazy, so it needs a Suspense boundary. It also assigns defaults to its
 * props, which React freezes in development unless the element has a `ref`, even a null one.
 */
export function BackCamera({ ref = null, onError, ...cameraProps }: BackCameraProps) {
  return (
    <Suspense>
      <Camera
        {...cameraProps}
        ref={ref}
        style={StyleSheet.absoluteFill}
        cameraType={CameraType.Back}
        focusMode="on"
        resetFocusWhenMotionDetected
        scanBarcode={cameraProps.onReadCode !== undefined}
        scanThrottleDelay={SCAN_THROTTLE_DELAY_MS}
        showFrame={false}
        faceDetectionEnabled={false}
        onError={({ nativeEvent }) =>
          onError(new Error(`The camera failed: errorMessage=${nativeEvent.errorMessage}`))
        }
      />
    </Suspense>
  );
}
