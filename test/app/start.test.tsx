import { screen } from '@testing-library/react-native';
import { doublePressButton, pressButton, renderCounter, runAction, tapCounter } from '../renderApp';
import { finishTour, renderRunningTour, renderWithTours } from './helpers/flows';
import { longPressElement } from './helpers/gestures';
import { getButton, getCounterValue, queryButton, queryRunningTourCard } from './helpers/queries';
import { loadRunningRecord } from './helpers/tours';

describe('without a running tour', () => {
  it('invites the guide to count above the latest tours', async () => {
    await renderWithTours([{ title: 'Old town' }]);

    expect(screen.getByText('Ready for the next group?')).toBeVisible();
    expect(getButton('Old town')).toBeVisible();
  });

  it('does not offer "Count again"', async () => {
    await renderWithTours([{ title: 'Old town' }]);

    expect(queryButton('Count again')).toBeNull();
  });
});

describe('the running tour card', () => {
  it('shows the last count', async () => {
    await renderRunningTour({ groupSize: 12 });

    expect(queryRunningTourCard()).toHaveTextContent(/12\s*\/ 12/);
  });

  it('says that the last count was short', async () => {
    await renderRunningTour({ shortStopIndex: 1 });

    expect(queryRunningTourCard()).toHaveTextContent(/Missing: 1/);
  });

  it('keeps the elapsed time current', async () => {
    const { clock } = await renderCounter();
    await pressButton('Save stop');

    await runAction(() => clock.advanceMinutes(25), 10_000);

    expect(queryRunningTourCard()).toHaveTextContent(/25 min/);
  });

  it('opens Tour Detail', async () => {
    await renderRunningTour();

    await pressButton('Fjord walk');

    expect(getButton('Edit tour')).toBeVisible();
  });
});

describe('counting again', () => {
  it('opens the Counter with the previous group size', async () => {
    await renderRunningTour({ groupSize: 12 });

    await pressButton('Count again');

    expect(screen.getByText('Missing: 12')).toBeVisible();
  });

  it('adds one stop on a double press', async () => {
    const services = await renderRunningTour({ stopNames: ['Pier'] });

    await doublePressButton('Count again');

    expect((await loadRunningRecord(services)).stops).toHaveLength(2);
  });

  it('offers no other count while a stop is open', async () => {
    await renderCounter();

    await pressButton('Back');

    expect(getButton('Continue count')).toBeVisible();
    expect(queryButton(/New count|Count again/)).toBeNull();
  });
});

describe('reopening a stop', () => {
  it('continues the newest stop at its saved count', async () => {
    await renderRunningTour({ shortStopIndex: 1 });
    await pressButton('Waterfall');

    await pressButton('Reopen count');

    expect(getCounterValue()).toHaveTextContent('2');
  });

  it('plays no completion vibration', async () => {
    const { haptics } = await renderRunningTour();
    await pressButton('Waterfall');

    await pressButton('Reopen count');

    expect(haptics.playPattern).not.toHaveBeenCalled();
  });

  it('is not offered for an earlier stop', async () => {
    await renderRunningTour();

    await pressButton('Pier');

    expect(queryButton('Reopen count')).toBeNull();
  });
});

describe('finishing with an open stop', () => {
  it.each(['android', 'ios'])('saves a stop that has counts on %s', async platform => {
    await renderCounter({ platform, groupSize: 5 });
    await tapCounter(2);
    await pressButton('Back');

    await finishTour();

    expect(getButton('Tour, 12 June')).toHaveTextContent(/2\/5/);
  });

  it('drops an empty stop', async () => {
    await renderCounter();
    await pressButton('Back');

    await finishTour();

    expect(getButton('Tour, 12 June')).toHaveTextContent(/0 stops/);
  });
});

describe('discarding the tour', () => {
  async function requestDiscard() {
    const services = await renderRunningTour();
    await longPressElement(queryRunningTourCard());
    await pressButton('Discard');
    return services;
  }

  it('keeps the tour when the confirmation is cancelled', async () => {
    await requestDiscard();

    await pressButton('Cancel');

    expect(queryRunningTourCard()).toBeVisible();
  });

  it('deletes the tour once confirmed', async () => {
    const { repository } = await requestDiscard();
    const tourId = await repository.findRunningTourId();

    await pressButton('Discard');

    expect(screen.getByText(/^No tours yet/)).toBeVisible();
    expect(await repository.hasTour(tourId)).toBe(false);
  });
});
