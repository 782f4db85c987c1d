import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { cameraDevice } from '../../../test/native/cameraKitMock';
import { advanceTime, logger, setUpDevice } from '../../../test/device';
import { waitForDelay } from '../../lib/timing';
import { createPhotoCameraView } from './PhotoCameraView';

jest.mock('react-native-camera-kit', () =>
  jest.requireActual('../../../test/native/cameraKitMock'),
);

const CAPTURE = { uri: 'file:///cache/ckcap1.jpg' };

function renderCamera() {
  setUpDevice('android');
  const fileSystem = { deletePath: jest.fn() };
  const PhotoCameraView = createPhotoCameraView(fileSystem, logger);
  const ref = createRef();
  render(<PhotoCameraView ref={ref} onError={jest.fn()} />);
  return { camera: ref.current, fileSystem };
}

it('resolves with the path of the photo', async () => {
  const { camera } = renderCamera();
  cameraDevice.capture.mockResolvedValueOnce(CAPTURE);

  await expect(camera.capturePhoto()).resolves.toBe('/cache/ckcap1.jpg');
});

it('rejects when the capture never settles', async () => {
  const { camera } = renderCamera();
  cameraDevice.capture.mockReturnValueOnce(new Promise(jest.fn()));

  const capture = camera.capturePhoto();
  jest.advanceTimersByTime(8000);

  await expect(capture).rejects.toThrow('capturePhoto timed out: timeoutMs=8000');
});

it('deletes a photo that arrives after the timeout', async () => {
  const { camera, fileSystem } = renderCamera();
  cameraDevice.capture.mockReturnValueOnce(waitForDelay(9000).then(() => CAPTURE));

  await Promise.allSettled([camera.capturePhoto(), advanceTime(9000)]);

  expect(fileSystem.deletePath).toHaveBeenCalledWith('/cache/ckcap1.jpg');
});

it('rejects after the view is unmounted', async () => {
  const { camera } = renderCamera();

  screen.unmount();

  await expect(camera.capturePhoto()).rejects.toThrow('the camera was not mounted');
});

it('does not scan codes', () => {
  renderCamera();

  expect(cameraDevice.props.scanBarcode).toBe(false);
});
