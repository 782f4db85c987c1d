import { screen, userEvent } from '@testing-library/react-native';
import { pressButton, readCard, renderCounter, scanCode, tapCounter } from '../renderApp';
import { finishTour, openArchive, renderScanner } from './helpers/flows';
import {
  getBanner,
  getButton,
  getCounterValue,
  queryButton,
  queryRunningTourCard,
} from './helpers/queries';
import { TICKETS } from './helpers/tours';

describe('the figures', () => {
  it.each([
    ['up', '2'],
    ['down', '3'],
  ])('shows 2 of 5 in %s mode as %s', async (direction, expected) => {
    await renderCounter({ groupSize: 5, direction });

    await tapCounter(2);

    expect(getCounterValue()).toHaveTextContent(expected);
    expect(screen.getByText('Missing: 3')).toBeVisible();
  });

  it('hides the missing figure without a group size', async () => {
    await renderCounter();

    expect(screen.queryByText(/Missing/)).toBeNull();
  });

  it('counts a tap on the figure once', async () => {
    await renderCounter({ groupSize: 5 });

    await pressButton('Missing: 5');

    expect(getCounterValue()).toHaveTextContent('1');
  });

  it('says that everyone is here at the group size', async () => {
    await renderCounter({ groupSize: 2 });

    await tapCounter(2);

    expect(screen.getByText(/everyone is here/)).toBeVisible();
  });

  it('replaces "everyone is here" with the excess above the group size', async () => {
    await renderCounter({ groupSize: 2 });

    await tapCounter(3);

    expect(screen.getByText('+1 over')).toBeVisible();
    expect(screen.queryByText(/everyone is here/)).toBeNull();
  });

  it('turns the figure amber above the group size', async () => {
    await renderCounter({ groupSize: 1 });

    await tapCounter(2);

    expect(getCounterValue()).toHaveStyle({ color: '#b86400' });
  });
});

describe('a tap in place of an unseen guest', () => {
  async function countLastGuestByHand() {
    const services = await renderScanner();
    await scanCode(TICKETS.anna);
    await scanCode(TICKETS.bjorn);
    await pressButton('Done');
    await tapCounter();
    return services;
  }

  it('gives the reason instead of "everyone is here"', async () => {
    await countLastGuestByHand();

    expect(screen.getByText('2 read + 1 by hand – 1 guest not seen')).toBeVisible();
    expect(screen.queryByText(/everyone is here/)).toBeNull();
  });

  it('plays the warning vibration', async () => {
    const { haptics } = await countLastGuestByHand();

    expect(haptics.playPattern).toHaveBeenLastCalledWith('unverifiedCompletion');
  });

  it('keeps its warning on Start', async () => {
    await countLastGuestByHand();

    await pressButton('Save stop');

    expect(queryRunningTourCard()).toHaveTextContent(/1 guest not seen/);
  });

  it('keeps its warning in the Archive', async () => {
    await countLastGuestByHand();
    await pressButton('Save stop');
    await finishTour();

    await openArchive();

    expect(screen.getByRole('img', { name: /1 guest not seen/ })).toHaveTextContent('3/3');
  });
});

describe('Undo', () => {
  it('is disabled without events', async () => {
    await renderCounter();

    expect(getButton('Undo')).toBeDisabled();
  });

  it('counts no guest when it is pressed while disabled', async () => {
    await renderCounter();

    await userEvent.press(getButton('Undo'));

    expect(getCounterValue()).toHaveTextContent('0');
  });

  it('says that it removed a count', async () => {
    await renderCounter();
    await tapCounter();

    await pressButton('Undo');

    expect(getBanner()).toHaveTextContent('Last count removed');
  });

  it('says that removing a duplicate read keeps the count', async () => {
    const services = await renderCounter({ mode: 'identified' });
    await readCard(services, '04A1B2C3');
    await readCard(services, '04A1B2C3');

    await pressButton('Undo');

    expect(getBanner()).toHaveTextContent('Duplicate read removed – count unchanged');
  });

  it('withdraws "everyone is here"', async () => {
    await renderCounter({ groupSize: 1 });
    await tapCounter();

    await pressButton('Undo');

    expect(screen.queryByText(/everyone is here/)).toBeNull();
  });
});

describe('Reset', () => {
  it.each([
    ['Reset', '0'],
    ['Cancel', '2'],
  ])('answered with "%s" leaves a count of 2 at %s', async (answer, expected) => {
    await renderCounter();
    await tapCounter(2);
    await pressButton('Reset');

    await pressButton(answer);

    expect(getCounterValue()).toHaveTextContent(expected);
  });
});

describe('a late joiner', () => {
  it('is reported with the raised size', async () => {
    await renderCounter({ groupSize: 48 });

    await pressButton('+ Late joiner');

    expect(getBanner()).toHaveTextContent('Group is now 49 – count them in');
  });

  it('is missing from a complete group until counted', async () => {
    await renderCounter({ groupSize: 1 });
    await tapCounter();

    await pressButton('+ Late joiner');

    expect(screen.getByText('Missing: 1')).toBeVisible();
  });

  it('is not offered without a group size', async () => {
    await renderCounter();

    expect(queryButton('+ Late joiner')).toBeNull();
  });
});
