import { createVolumeButtons } from '../../src/native/volume/volumeButtons';
import { logger } from '../device';
import { createFakeServices } from '../fakeServices';
import { audioDevice } from '../native/volumeMock';
import { changeAppState, pressButton, renderCounter, runAction, runTimers } from '../renderApp';
import { getCounterValue } from './helpers/queries';

jest.mock('react-native-volume-manager', () => jest.requireActual('../native/volumeMock'));
jest.mock('../../src/native/specs/NativeVolumeKeysAndroid', () =>
  jest.requireActual('../native/volumeMock'),
);

const AUDIO_SESSION_STARTUP_MS = 400;
const PRESS_INTERVAL_MS = 50;

async function renderWithVolumeAdapter(setup) {
  audioDevice.reset(0.4);
  const services = createFakeServices({ volumeButtons: createVolumeButtons(logger) });
  await renderCounter(setup, services);
  await runTimers(AUDIO_SESSION_STARTUP_MS);
  return services;
}

async function pressVolumeDown(pressCount) {
  for (let index = 0; index < pressCount; index += 1) {
    await runAction(() => audioDevice.pressButton('down'), PRESS_INTERVAL_MS);
  }
}

describe.each(['android', 'ios'])('Volume counting on %s', platform => {
  const countdown = { platform, direction: 'down', groupSize: 5 };

  it('counts a group of 5 down to 0', async () => {
    await renderWithVolumeAdapter(countdown);

    await pressVolumeDown(5);

    expect(getCounterValue()).toHaveTextContent('0');
  });

  it('plays the completion vibration once', async () => {
    const { haptics } = await renderWithVolumeAdapter(countdown);

    await pressVolumeDown(5);

    expect(haptics.playPattern.mock.calls.flat()).toEqual([
      'tick',
      'tick',
      'tick',
      'tick',
      'completion',
    ]);
  });

  it('leaves the system volume at 40%', async () => {
    await renderWithVolumeAdapter(countdown);

    await pressVolumeDown(5);

    expect(audioDevice.volume).toBe(0.4);
  });

  it('counts 48 presses that are 50 ms apart', async () => {
    await renderWithVolumeAdapter({ platform, groupSize: 48 });

    await pressVolumeDown(48);

    expect(getCounterValue()).toHaveTextContent('48');
  });

  it('counts no press in the background', async () => {
    await renderWithVolumeAdapter({ platform });
    await changeAppState('background');

    await pressVolumeDown(1);

    expect(getCounterValue()).toHaveTextContent('0');
  });

  it('gives the buttons back to the system after the Counter closes', async () => {
    await renderWithVolumeAdapter({ platform });
    await pressButton('Back');
    await runTimers(PRESS_INTERVAL_MS);

    await pressVolumeDown(1);

    expect(audioDevice.volume).toBeLessThan(0.4);
  });
});
