// Mocks react-native-camera-kit (Camera.android.tsx, CKCamera.kt and QRCodeAnalyzer.kt).
import { forwardRef, useEffect, useImperativeHandle } from 'react';
import { AppState } from 'react-native';

const FRAME_INTERVAL_MS = 25;
const BINDING_MS = 1800;
const DEFAULT_SCAN_THROTTLE_DELAY_MS = 2000;

let readyAt = 0;
let lastDetectedAt = -Infinity;

/** One throttle applies to all codes, and only the first code of a frame is reported. */
function analyzeFrame(codeValues) {
  const { props } = cameraDevice;
  if (!props?.scanBarcode || AppState.currentState === 'background') {
    cameraDevice.rebind();
    return;
  }
  const throttleDelayMs = props.scanThrottleDelay ?? DEFAULT_SCAN_THROTTLE_DELAY_MS;
  const now = Date.now();
  if (codeValues.length > 0 && now >= readyAt && now - lastDetectedAt >= throttleDelayMs) {
    lastDetectedAt = now;
    props.onReadCode({ nativeEvent: { codeStringValue: codeValues[0], codeFormat: 'qr' } });
  }
}

export const cameraDevice = {
  props: null,
  capture: jest.fn(),

  /** Stops detection for as long as the camera takes to start. */
  rebind() {
    readyAt = Date.now() + BINDING_MS;
    lastDetectedAt = -Infinity;
  },

  /** Advances the fake timers by `durationMs` with `codeValues` in view. */
  showCodes(codeValues, durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      analyzeFrame(codeValues);
      jest.advanceTimersByTime(FRAME_INTERVAL_MS);
    }
  },
};

export const CameraType = { Front: 'front', Back: 'back' };

export const Camera = forwardRef(function Camera(props, ref) {
  if (Object.isFrozen(props)) {
    throw new TypeError('The library assigns defaults to props, which is frozen');
  }
  useImperativeHandle(ref, () => ({ capture: cameraDevice.capture }));
  useEffect(() => cameraDevice.rebind(), []);
  useEffect(() => {
    cameraDevice.props = props;
    return () => {
      cameraDevice.props = null;
    };
  });
  return null;
});
