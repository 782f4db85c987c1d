import { act, render, screen } from '@testing-library/react-native';
import { cameraDevice } from '../../../test/native/cameraKitMock';
import { setAppState, setUpDevice } from '../../../test/device';
import { createCodeScannerView } from './CodeScannerView';

jest.mock('react-native-camera-kit', () =>
  jest.requireActual('../../../test/native/cameraKitMock'),
);

function renderScanner() {
  setUpDevice('android');
  const CodeScannerView = createCodeScannerView();
  const reads = [];
  const onError = jest.fn();
  const createElement = props => (
    <CodeScannerView
      isTorchOn={false}
      isCloseUp={false}
      onRead={payload => reads.push(payload)}
      onError={onError}
      {...props}
    />
  );
  render(createElement());
  cameraDevice.showCodes([], 2000);
  return { reads, onError, setProps: props => screen.rerender(createElement(props)) };
}

it('reads 48 different codes that are shown 125 ms apart', () => {
  const { reads } = renderScanner();
  const codes = Array.from({ length: 48 }, (_, index) => `TICKET-${index}`);

  codes.forEach(code => cameraDevice.showCodes([code], 125));

  expect(reads).toEqual(codes);
});

it('reads a code that is held in view for 10 s once', () => {
  const { reads } = renderScanner();

  cameraDevice.showCodes(['X'], 10_000);

  expect(reads).toEqual(['X']);
});

it('reads a code again after it was taken away', () => {
  const { reads } = renderScanner();
  cameraDevice.showCodes(['X'], 10_000);
  cameraDevice.showCodes([], 1500);

  cameraDevice.showCodes(['X'], 500);

  expect(reads).toEqual(['X', 'X']);
});

it('reads a held code once although another code hides it for 3 s', () => {
  const { reads } = renderScanner();

  cameraDevice.showCodes(['X'], 500);
  cameraDevice.showCodes(['Y', 'X'], 3000);
  cameraDevice.showCodes(['X'], 500);

  expect(reads).toEqual(['X', 'Y']);
});

it('reads a code that is held across a remount once', () => {
  const { reads, setProps } = renderScanner();
  cameraDevice.showCodes(['X'], 500);

  screen.rerender(<></>);
  cameraDevice.showCodes(['X'], 3000);
  setProps({});
  cameraDevice.showCodes(['X'], 5000);

  expect(reads).toEqual(['X']);
});

it('reads a code that is held across a return from the background once', () => {
  const { reads } = renderScanner();
  cameraDevice.showCodes(['X'], 500);

  act(() => setAppState('background'));
  cameraDevice.showCodes(['X'], 3000);
  act(() => setAppState('active'));
  cameraDevice.showCodes(['X'], 5000);

  expect(reads).toEqual(['X']);
});

it.each(['isTorchOn', 'isCloseUp'])('reads a held code once when %s changes', propName => {
  const { reads, setProps } = renderScanner();
  cameraDevice.showCodes(['X'], 500);

  setProps({ [propName]: true });
  cameraDevice.rebind();
  cameraDevice.showCodes(['X'], 5000);

  expect(reads).toEqual(['X']);
});

it('reports a null code value as one empty read', () => {
  const { reads } = renderScanner();

  cameraDevice.showCodes([null], 1000);

  expect(reads).toEqual(['']);
});

it('zooms to 2x for a close-up', () => {
  const { setProps } = renderScanner();

  setProps({ isCloseUp: true });

  expect(cameraDevice.props.zoom).toBe(2);
});

it('turns the torch on', () => {
  const { setProps } = renderScanner();

  setProps({ isTorchOn: true });

  expect(cameraDevice.props.torchMode).toBe('on');
});

it('turns the torch off in the background', () => {
  const { setProps } = renderScanner();
  setProps({ isTorchOn: true });

  act(() => setAppState('background'));

  expect(cameraDevice.props.torchMode).toBe('off');
});

it('reports a camera failure as an Error', () => {
  const { onError } = renderScanner();

  cameraDevice.props.onError({ nativeEvent: { errorMessage: 'In use' } });

  expect(onError).toHaveBeenCalledWith(new Error('The camera failed: errorMessage=In use'));
});
