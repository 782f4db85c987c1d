import { advanceTime, logger, setAppState, setUpDevice } from '../../../test/device';
import { audioDevice, VolumeManager } from '../../../test/native/volumeMock';
import { createVolumeButtons } from './volumeButtons';

jest.mock('react-native-volume-manager', () =>
  jest.requireActual('../../../test/native/volumeMock'),
);
jest.mock('../specs/NativeVolumeKeysAndroid', () =>
  jest.requireActual('../../../test/native/volumeMock'),
);

async function subscribeToButtons(platform, initialVolume = 0.4) {
  setUpDevice(platform);
  audioDevice.reset(initialVolume);
  const volumeButtons = createVolumeButtons(logger);
  const onPress = jest.fn();
  const unsubscribe = volumeButtons.subscribe(onPress);
  await advanceTime(400);
  return { volumeButtons, onPress, unsubscribe };
}

async function pressButton(direction, pressCount = 1, intervalMs = 50) {
  for (let index = 0; index < pressCount; index += 1) {
    audioDevice.pressButton(direction);
    await advanceTime(intervalMs);
  }
}

async function changeAppState(appState) {
  setAppState(appState);
  await advanceTime(400);
}

describe.each(['android', 'ios'])('on %s', platform => {
  it.each([
    ['up', 0],
    ['down', 0],
    ['up', 0.4],
    ['down', 0.4],
    ['up', 1],
    ['down', 1],
  ])('counts 48 presses of %s, 50 ms apart, at volume %d', async (direction, volume) => {
    const { onPress } = await subscribeToButtons(platform, volume);

    await pressButton(direction, 48, 50);

    expect(onPress).toHaveBeenCalledTimes(48);
  });

  it.each([0, 0.4, 1])('ends at the initial volume %d', async volume => {
    const { unsubscribe } = await subscribeToButtons(platform, volume);
    await pressButton('down', 5);

    unsubscribe();
    await advanceTime(100);

    expect(audioDevice.volume).toBe(volume);
  });

  it('keeps the volume while counting', async () => {
    await subscribeToButtons(platform, 0.4);

    await pressButton('down', 5);

    expect(audioDevice.volume).toBe(0.4);
  });

  it.each([0.4, 1])('counts a second press after 5 ms at volume %d', async volume => {
    const { onPress } = await subscribeToButtons(platform, volume);

    await pressButton('up', 2, 5);
    await advanceTime(100);

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('counts nothing in the background', async () => {
    const { onPress } = await subscribeToButtons(platform);
    await changeAppState('background');

    await pressButton('up');

    expect(onPress).not.toHaveBeenCalled();
  });

  it('counts again after a return from the background', async () => {
    const { onPress } = await subscribeToButtons(platform);
    await changeAppState('background');
    await changeAppState('active');

    await pressButton('up');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('keeps a volume that was set in the background', async () => {
    const { unsubscribe } = await subscribeToButtons(platform);
    await changeAppState('background');
    audioDevice.changeVolume(0.7);
    await changeAppState('active');

    unsubscribe();
    await advanceTime(100);

    expect(audioDevice.volume).toBe(0.7);
  });

  it('returns the buttons to the system on unsubscribe', async () => {
    const { unsubscribe } = await subscribeToButtons(platform, 0.5);
    unsubscribe();
    await advanceTime(100);

    await pressButton('up');

    expect(audioDevice.volume).toBe(0.5625);
  });

  it('keeps counting for a second subscriber when the first unsubscribes', async () => {
    const { volumeButtons, unsubscribe } = await subscribeToButtons(platform);
    const onPress = jest.fn();
    volumeButtons.subscribe(onPress);
    unsubscribe();

    await pressButton('up');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('volume changes on ios', () => {
  it.each([0, 1])('does not count the echo of its move away from volume %d', async volume => {
    const { onPress } = await subscribeToButtons('ios', volume);

    expect(onPress).not.toHaveBeenCalled();
  });

  it('does not count the rounded echo of a restore', async () => {
    const { onPress } = await subscribeToButtons('ios', 0.375);

    await pressButton('up', 1, 1000);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('counts a press that is reported twice once', async () => {
    const { onPress } = await subscribeToButtons('ios');

    audioDevice.pressButton('up');
    audioDevice.emitVolume();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('does not count a route change', async () => {
    const { onPress } = await subscribeToButtons('ios', 0.4);

    audioDevice.changeVolume(1);
    await advanceTime(100);

    expect(onPress).not.toHaveBeenCalled();
  });

  it('counts at the limit of a new route', async () => {
    const { onPress } = await subscribeToButtons('ios', 0.4);
    audioDevice.changeVolume(1);
    await advanceTime(100);

    await pressButton('up', 3);

    expect(onPress).toHaveBeenCalledTimes(3);
  });

  it('ends at the volume of a new route', async () => {
    const { unsubscribe } = await subscribeToButtons('ios', 0.4);
    audioDevice.changeVolume(1);

    unsubscribe();
    await advanceTime(100);

    expect(audioDevice.volume).toBe(1);
  });

  it('restores the volume when the app becomes inactive', async () => {
    await subscribeToButtons('ios', 0);

    await changeAppState('inactive');

    expect(audioDevice.volume).toBe(0);
  });

  it('enables the volume indicator again on unsubscribe', async () => {
    const { unsubscribe } = await subscribeToButtons('ios');

    unsubscribe();
    await advanceTime(100);

    expect(audioDevice.isIndicatorEnabled).toBe(true);
  });

  it('leaves the volume unchanged when unsubscribed during activation', async () => {
    setUpDevice('ios');
    audioDevice.reset(1);
    const unsubscribe = createVolumeButtons(logger).subscribe(jest.fn());

    unsubscribe();
    await advanceTime(1000);

    expect(audioDevice.volume).toBe(1);
  });

  it('logs a failed activation', async () => {
    const error = new Error('No audio session');
    VolumeManager.getVolume.mockRejectedValueOnce(error);

    await subscribeToButtons('ios');

    expect(logger.logError).toHaveBeenCalledWith('Starting the volume listener failed', error);
  });
});
