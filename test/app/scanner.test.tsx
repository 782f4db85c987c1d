import { fireEvent, screen } from '@testing-library/react-native';
import { changeAppState, pressButton, pressControl, runAction, scanCode } from '../renderApp';
import { RED_BACKGROUND } from './helpers/colors';
import {
  renderGuestCounter,
  renderScanner,
  setCameraPermission,
  visitAnotherApp,
} from './helpers/flows';
import { getBanner, getCounterValue } from './helpers/queries';
import { TICKETS } from './helpers/tours';

const UNKNOWN_TICKET = '999999';

function queryCamera() {
  return screen.queryByTestId('code-scanner-view');
}

describe('reading codes', () => {
  async function scanAllButChloe() {
    const services = await renderScanner();
    await scanCode(TICKETS.anna);
    await scanCode(TICKETS.bjorn);
    return services;
  }

  it('names the guest who was counted', async () => {
    await renderScanner();

    await scanCode(TICKETS.anna);

    expect(getBanner()).toHaveTextContent(/Anna Müller/);
  });

  it('warns in red about a ticket that was not in the first count', async () => {
    await renderScanner();

    await scanCode(UNKNOWN_TICKET);

    expect(getBanner()).toHaveTextContent(/^Not in first count/);
    expect(getBanner()).toHaveStyle(RED_BACKGROUND);
  });

  it('shows the completion', async () => {
    await scanAllButChloe();

    await scanCode(TICKETS.chloe);

    expect(screen.getByText(/everyone is here/)).toBeVisible();
  });

  it('lets no added stranger complete the group', async () => {
    const { haptics } = await scanAllButChloe();

    await scanCode(UNKNOWN_TICKET);
    await scanCode(UNKNOWN_TICKET);

    expect(screen.getByText('Missing: 1')).toBeVisible();
    expect(haptics.playPattern).toHaveBeenLastCalledWith('tick');
  });

  it('returns to the Counter with the count', async () => {
    await scanAllButChloe();

    await pressButton('Done');

    expect(getCounterValue()).toHaveTextContent('2');
  });
});

describe('the camera permission', () => {
  it('is not requested when it is granted already', async () => {
    const { permissions } = await renderScanner('granted');

    expect(permissions.requestCamera).not.toHaveBeenCalled();
  });

  it('is explained while the system asks for it', async () => {
    const { permissions } = await renderGuestCounter();
    permissions.checkCamera.mockResolvedValue('denied');
    permissions.requestCamera.mockReturnValue(new Promise(() => {}));

    await pressButton('Scan codes');

    expect(screen.getByText('Allow the camera')).toBeVisible();
  });

  it('starts the camera when the request is granted', async () => {
    const { permissions } = await renderGuestCounter();
    permissions.checkCamera.mockResolvedValue('denied');

    await pressButton('Scan codes');

    expect(queryCamera()).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Camera access is off'],
    ['blocked', 'Camera access is off'],
    ['unavailable', 'No camera found'],
  ])('when %s, puts "%s" in place of the camera', async (permission, expected) => {
    await renderScanner(permission);

    expect(screen.getByText(expected)).toBeVisible();
    expect(queryCamera()).toBeNull();
  });

  it('leads to the system settings when it is blocked', async () => {
    const { permissions } = await renderScanner('blocked');

    await pressButton('Open Settings');

    expect(permissions.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('starts the camera when it is granted on return from the system settings', async () => {
    const services = await renderScanner('blocked');
    await changeAppState('background');
    setCameraPermission(services, 'granted');

    await changeAppState('active');

    expect(queryCamera()).toBeOnTheScreen();
  });

  it('is not requested again when the app becomes active', async () => {
    const { permissions } = await renderScanner('denied');

    await changeAppState('active');

    expect(permissions.requestCamera).toHaveBeenCalledTimes(1);
  });
});

describe('a camera error', () => {
  async function failCameraAfterRead() {
    await renderScanner();
    await scanCode(TICKETS.anna);
    await runAction(() => fireEvent(queryCamera(), 'error', new Error('The camera is in use')));
  }

  it('is reported', async () => {
    await failCameraAfterRead();

    expect(screen.getByText('The camera did not start')).toBeVisible();
  });

  it('can be retried', async () => {
    await failCameraAfterRead();

    await pressButton('Try again');

    expect(queryCamera()).toBeOnTheScreen();
  });

  it('keeps the count', async () => {
    await failCameraAfterRead();

    await pressButton('Back to counting');

    expect(getCounterValue()).toHaveTextContent('1');
  });
});

describe('the camera controls', () => {
  async function visitCounter() {
    await pressButton('Done');
    await pressButton('Scan codes');
  }

  async function visitAssignment() {
    await scanCode(UNKNOWN_TICKET);
    await pressButton('Assign to guest');
    await pressButton('Back');
  }

  it.each([
    ['Torch', 'isTorchOn'],
    ['Close-up', 'isCloseUp'],
  ])('switch "%s" on', async (switchName, propName) => {
    await renderScanner();

    await pressControl('switch', switchName);

    expect(screen.getByRole('switch', { name: switchName })).toBeChecked();
    expect(queryCamera()).toHaveProp(propName, true);
  });

  it.each([
    ['another app', visitAnotherApp],
    ['the Counter', visitCounter],
    ['"Assign to guest"', visitAssignment],
  ])('agree that the torch is off on return from %s', async (_destination, visitDestination) => {
    await renderScanner();
    await pressControl('switch', 'Torch');

    await visitDestination();

    expect(screen.getByRole('switch', { name: 'Torch' })).not.toBeChecked();
    expect(queryCamera()).toHaveProp('isTorchOn', false);
  });
});
