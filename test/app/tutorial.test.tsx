import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakeServices';
import { launchApp, pressButton, pressVolumeButton, runAction } from '../renderApp';
import { AMBER_BACKGROUND, GREEN_BACKGROUND } from './helpers/colors';
import { advanceTutorial } from './helpers/flows';
import { swipeElement } from './helpers/gestures';
import { getBanner, getButton, getCounterValue, getHeading } from './helpers/queries';

const CARD_INDEXES = { volume: 0, tap: 1, read: 2, stops: 3 };

async function renderCard(topic) {
  const services = await launchApp(createFakeServices());
  await advanceTutorial(CARD_INDEXES[topic]);
  return services;
}

async function tapPanelToCompletion() {
  for (const missingCount of [3, 2, 1]) {
    await pressButton(`Missing: ${missingCount}`);
  }
}

describe('the cards', () => {
  it('count a volume press', async () => {
    const services = await renderCard('volume');

    await pressVolumeButton(services);

    expect(getCounterValue()).toHaveTextContent('1');
  });

  it('count two volume presses that arrive before a render', async () => {
    const { volumeButtons } = await renderCard('volume');

    await runAction(() => {
      volumeButtons.emitPress();
      volumeButtons.emitPress();
    });

    expect(getCounterValue()).toHaveTextContent('2');
  });

  it('count taps to completion', async () => {
    await renderCard('tap');

    await tapPanelToCompletion();

    expect(screen.getByText('Everyone is here')).toBeOnTheScreen();
  });

  it('play the real completion vibration', async () => {
    const { haptics } = await renderCard('tap');

    await tapPanelToCompletion();

    expect(haptics.playPattern).toHaveBeenLastCalledWith('completion');
  });

  it('show the first read of the ticket in green', async () => {
    await renderCard('read');

    await pressButton('Practice ticket');

    expect(getBanner()).toHaveStyle(GREEN_BACKGROUND);
  });

  it('show its second read in amber', async () => {
    await renderCard('read');
    await pressButton('Practice ticket');

    await pressButton('Practice ticket');

    expect(getBanner()).toHaveStyle(AMBER_BACKGROUND);
  });

  it('save two stops into one tour', async () => {
    await renderCard('stops');

    await pressButton('Save stop');
    await pressButton('Save stop');

    expect(screen.getByText('Two stops, one tour')).toBeOnTheScreen();
  });
});

describe('operating every card', () => {
  async function operateEveryCard() {
    const services = await renderCard('volume');
    await pressVolumeButton(services);
    for (const buttonName of ['Missing: 3', 'Practice ticket', 'Save stop']) {
      await pressButton('Continue');
      await pressButton(buttonName);
    }
    await pressButton('Continue');
    return services;
  }

  it('stores no tour', async () => {
    const services = await operateEveryCard();

    await launchApp(services);

    expect(screen.getByText(/^No tours yet/)).toBeVisible();
  });

  it('asks for no permission', async () => {
    const { permissions } = await operateEveryCard();

    expect(permissions.requestCamera).not.toHaveBeenCalled();
  });
});

describe('moving on', () => {
  it.each([
    [-100, '3 of 4'],
    [100, '1 of 4'],
  ])('swipes by %d from the second card to %s', async (translationX, expected) => {
    await renderCard('tap');

    await swipeElement(getHeading('Or tap anywhere'), translationX);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('skips to Start', async () => {
    await renderCard('volume');

    await pressButton('Skip');

    expect(getButton('New count')).toBeVisible();
  });

  it('does not show a skipped tutorial at the next launch', async () => {
    const services = await renderCard('volume');
    await pressButton('Skip');

    await launchApp(services);

    expect(getButton('New count')).toBeVisible();
  });
});
