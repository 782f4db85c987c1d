import { userEvent } from '@testing-library/react-native';
import {
  pressAndroidBack,
  pressButton,
  pressVolumeButton,
  readCard,
  renderCounter,
  rotateToLandscape,
  tapCounter,
} from '../renderApp';
import { performAccessibilityAction, swipeElement } from './helpers/gestures';
import { getButton, getCounterValue, queryButton } from './helpers/queries';

async function renderLockedCounter(mode) {
  const services = await renderCounter({ platform: 'android', groupSize: 48, mode });
  await pressButton('Lock screen');
  return services;
}

describe('while locked', () => {
  it('counts none of twenty touches', async () => {
    await renderLockedCounter();

    await tapCounter(20);

    expect(getCounterValue()).toHaveTextContent('0');
  });

  it('counts no touch on the figure', async () => {
    await renderLockedCounter();

    await userEvent.press(getCounterValue());

    expect(getCounterValue()).toHaveTextContent('0');
  });

  it('ignores Android back', async () => {
    await renderLockedCounter();

    await pressAndroidBack();

    expect(getButton('Slide to unlock')).toBeVisible();
  });

  it('counts a volume press', async () => {
    const services = await renderLockedCounter();

    await pressVolumeButton(services);

    expect(getCounterValue()).toHaveTextContent('1');
  });

  it('counts a card', async () => {
    const services = await renderLockedCounter('identified');

    await readCard(services, '04A1B2C3');

    expect(getCounterValue()).toHaveTextContent('1');
  });

  it('stays locked through a rotation', async () => {
    await renderLockedCounter();

    await rotateToLandscape();

    expect(getButton('Slide to unlock')).toBeVisible();
  });
});

describe('unlocking', () => {
  it('ignores a short slide', async () => {
    await renderLockedCounter();

    await swipeElement(getButton('Slide to unlock'), 100);

    expect(queryButton('Save stop')).toBeNull();
  });

  it('counts taps again after a full slide', async () => {
    await renderLockedCounter();

    await swipeElement(getButton('Slide to unlock'), 290);
    await tapCounter();

    expect(getCounterValue()).toHaveTextContent('1');
  });

  it('restores Android back after the accessibility action', async () => {
    await renderLockedCounter();

    await performAccessibilityAction(getButton('Slide to unlock'), 'activate');
    await pressAndroidBack();

    expect(getButton('Continue count')).toBeVisible();
  });
});
