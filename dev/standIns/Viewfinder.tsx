import { useEffect, type CSSProperties, type RefObject } from 'react';
import { useDeviceState, type SimulatedDevice } from './simulatedDevice';

const FILL_STYLE: CSSProperties = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  overflow: 'hidden',
};

interface ViewfinderProps {
  device: SimulatedDevice;
  videoRef: RefObject<HTMLVideoElement | null>;
  onError: (error: Error) => void;
  style?: CSSProperties;
}

/** The webcam's picture, or a plain backdrop while "Use webcam" is off. */
export function Viewfinder({ device, videoRef, onError, style }: ViewfinderProps) {
  const usesWebcam = useDeviceState(device, state => state.usesWebcam);
  const hasCameraError = useDeviceState(device, state => state.camera === 'error');

  useEffect(() => {
    if (hasCameraError) {
      onError(new Error('Simulated camera error'));
    }
  }, [hasCameraError, onError]);

  useEffect(() => {
    const video = videoRef.current;
    if (!usesWebcam || video === null) {
      return;
    }
    const streamRequest = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(stream => (video.srcObject = stream), onError);
    return () =>
      void streamRequest.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, [usesWebcam, videoRef, onError]);

  return (
    <div style={FILL_STYLE}>
      <div
        style={{
          ...FILL_STYLE,
          background: 'radial-gradient(circle at 50% 42%, #5d6962, #171c1a 75%)',
          ...style,
        }}>
        {usesWebcam && <video ref={videoRef} autoPlay muted playsInline style={FILL_STYLE} />}
      </div>
    </div>
  );
}
