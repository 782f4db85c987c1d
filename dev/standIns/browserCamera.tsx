import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { Camera, CodeScannerViewProps, PhotoCameraViewProps } from '../../src/services/Camera';
import { createPresentationFilter } from '../../src/services/presentationFilter';
import { drawLandscape } from '../sampleData/drawLandscape';
import { decodeFrame } from './decodeFrame';
import { drawJpeg } from './drawJpeg';
import type { MemoryFileSystem } from './memoryFileSystem';
import type { SimulatedDevice } from './simulatedDevice';
import { Viewfinder } from './Viewfinder';

const DECODE_INTERVAL_MS = 100;

export function createBrowserCamera(device: SimulatedDevice, fileSystem: MemoryFileSystem): Camera {
  const filter = createPresentationFilter({ kind: 'qr', isContinuous: true, startupMs: 1000 });

  function CodeScannerView({ isTorchOn, isCloseUp, onRead, onError }: CodeScannerViewProps) {
    const videoRef = useRef<HTMLVideoElement>(null);
    const handleRead = useEffectEvent(onRead);

    useEffect(() => device.codeReads.subscribe(payload => handleRead(payload)), []);

    useEffect(() => {
      async function readCodes() {
        const payloads = videoRef.current === null ? [] : await decodeFrame(videoRef.current);
        for (const payload of payloads.filter(filter.acceptDetection)) {
          handleRead(payload);
        }
      }
      filter.resume();
      const interval = setInterval(() => void readCodes().catch(onError), DECODE_INTERVAL_MS);
      return () => {
        clearInterval(interval);
        filter.suspend();
      };
    }, [onError]);

    useEffect(() => {
      if (isTorchOn) {
        device.appendLog('Torch: on');
        return () => device.appendLog('Torch: off');
      }
    }, [isTorchOn]);

    const style = { scale: isCloseUp ? '2' : '1', filter: isTorchOn ? 'brightness(1.6)' : 'none' };
    return <Viewfinder device={device} videoRef={videoRef} onError={onError} style={style} />;
  }

  function PhotoCameraView({ ref, onError }: PhotoCameraViewProps) {
    const videoRef = useRef<HTMLVideoElement>(null);
    useImperativeHandle(ref, () => ({
      capturePhoto() {
        const video = videoRef.current;
        const jpeg =
          video === null
            ? drawLandscape(fileSystem.files.size, 4032, 3024)
            : drawJpeg({ width: video.videoWidth, height: video.videoHeight }, context =>
                context.drawImage(video, 0, 0),
              );
        return Promise.resolve(fileSystem.writeTemporaryFile(jpeg));
      },
    }));
    return <Viewfinder device={device} videoRef={videoRef} onError={onError} />;
  }

  return { CodeScannerView, PhotoCameraView };
}
