import { Vibration } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { advanceTime, setUpDevice } from '../../../test/device';
import { createHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({
  isSupported: jest.fn(),
  trigger: jest.fn(),
  triggerPattern: jest.fn(),
}));

const PATTERNS = [
  'tick',
  'completion',
  'unverifiedCompletion',
  'duplicate',
  'unknown',
  'overCount',
];

function setUpHaptics({ platform, hasCoreHaptics = false }) {
  setUpDevice(platform);
  const vibrations = [];
  HapticFeedback.isSupported.mockReturnValue(hasCoreHaptics);
  for (const method of [Vibration.vibrate, HapticFeedback.trigger, HapticFeedback.triggerPattern]) {
    method.mockImplementation(vibration => vibrations.push(vibration));
  }
  return { haptics: createHaptics(), vibrations };
}

describe.each([
  ['Android', { platform: 'android' }],
  ['an iPhone with Core Haptics', { platform: 'ios', hasCoreHaptics: true }],
  ['an iPhone without Core Haptics', { platform: 'ios' }],
])('on %s', (_deviceName, device) => {
  it('plays a different vibration for each pattern', async () => {
    const { haptics, vibrations } = setUpHaptics(device);

    for (const pattern of PATTERNS) {
      haptics.playPattern(pattern);
      await advanceTime(5000);
    }

    expect(new Set(vibrations.map(vibration => JSON.stringify(vibration))).size).toBe(6);
  });

  it.each([
    ['completion', 499],
    ['unverifiedCompletion', 1499],
  ])('drops a tick during %s, %d ms after its start', async (pattern, delayMs) => {
    const { haptics, vibrations } = setUpHaptics(device);
    haptics.playPattern(pattern);
    await advanceTime(delayMs);

    haptics.playPattern('tick');
    await advanceTime(5000);

    expect(vibrations).toHaveLength(1);
  });

  it('plays a tick after the completion has ended', async () => {
    const { haptics, vibrations } = setUpHaptics(device);
    haptics.playPattern('completion');
    await advanceTime(2000);

    haptics.playPattern('tick');

    expect(vibrations).toHaveLength(2);
  });

  it('defers a warning until an unverified completion has ended', async () => {
    const { haptics, vibrations } = setUpHaptics(device);
    haptics.playPattern('unverifiedCompletion');

    haptics.playPattern('overCount');

    await advanceTime(1500);
    expect(vibrations).toHaveLength(1);
    await advanceTime(2000);
    expect(vibrations).toHaveLength(2);
  });

  it('plays every tick of a fast count', () => {
    const { haptics, vibrations } = setUpHaptics(device);

    haptics.playPattern('tick');
    haptics.playPattern('tick');

    expect(vibrations).toHaveLength(2);
  });
});

it('plays the completion as three pulses on Android', () => {
  const { haptics, vibrations } = setUpHaptics({ platform: 'android' });

  haptics.playPattern('completion');

  expect(vibrations).toEqual([[0, 100, 100, 100, 100, 100]]);
});

it('plays the completion as three Core Haptics events on iOS', () => {
  const { haptics, vibrations } = setUpHaptics({ platform: 'ios', hasCoreHaptics: true });

  haptics.playPattern('completion');

  expect(vibrations[0]).toMatchObject([
    { time: 0, duration: 100 },
    { time: 200, duration: 100 },
    { time: 400, duration: 100 },
  ]);
});
