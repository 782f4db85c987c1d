import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakeServices';
import {
  doublePressButton,
  pressAndroidBack,
  pressButton,
  renderCounter,
  renderStart,
  startCount,
  typeText,
} from '../renderApp';
import { renderRunningTour } from './helpers/flows';
import { getButton, getCounterValue, getHeading, queryRunningTourCard } from './helpers/queries';
import { loadRunningRecord } from './helpers/tours';

const SIZE_MESSAGE = 'Enter a whole number from 1 to 999.';

async function renderCountSetup(platform) {
  const services = await renderStart(createFakeServices(), platform);
  await pressButton('New count');
  return services;
}

describe('the group size', () => {
  it.each(['0', '1000', '4.5', 'abc'])('refuses "%s" without clearing it', async text => {
    await renderCountSetup();
    await typeText('Group size', text);

    await pressButton('Start counting');

    expect(screen.getByText(SIZE_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Group size')).toHaveDisplayValue(text);
  });

  it('creates no tour while it is invalid', async () => {
    const { repository } = await renderStart();

    await startCount({ groupSize: 0 });

    expect(await repository.findRunningTourId()).toBeNull();
  });

  it('loses its message once it is corrected', async () => {
    await renderStart();
    await startCount({ groupSize: 1000 });

    await typeText('Group size', '100');

    expect(screen.queryByText(SIZE_MESSAGE)).toBeNull();
  });

  it('is required for counting down', async () => {
    await renderStart();

    await startCount({ direction: 'down' });

    expect(screen.getByText('Enter a group size to count down.')).toBeVisible();
  });

  it.each([
    ['One guest more', '13'],
    ['One guest fewer', '11'],
  ])('steps from 12 with "%s" to %s', async (buttonName, expected) => {
    await renderCountSetup();
    await typeText('Group size', '12');

    await pressButton(buttonName);

    expect(screen.getByLabelText('Group size')).toHaveDisplayValue(expected);
  });
});

describe('names', () => {
  it('numbers a stop without a name', async () => {
    await renderRunningTour({ stopNames: ['Pier'] });

    await startCount();

    expect(getHeading('Stop 2')).toBeVisible();
  });

  it('limits the stop name to 60 characters', async () => {
    await renderCountSetup();

    expect(screen.getByLabelText('Stop name')).toHaveProp('maxLength', 60);
  });

  it('limits the place to 80 characters', async () => {
    await renderCountSetup();

    await pressButton('Add place');

    expect(screen.getByLabelText('Place')).toHaveProp('maxLength', 80);
  });

  it('shows a tour without a title by its place', async () => {
    await renderCountSetup();
    await pressButton('Add place');
    await typeText('Place', 'Bergen');

    await pressButton('Start counting');
    await pressButton('Back');

    expect(queryRunningTourCard()).toHaveTextContent(/Bergen/);
  });

  it('asks for no tour title after the first count', async () => {
    await renderRunningTour();

    await pressButton('New count');

    expect(screen.queryByLabelText('Tour title')).toBeNull();
  });
});

describe('starting', () => {
  it('opens the Counter with the chosen setup', async () => {
    await renderStart();

    await startCount({ groupSize: 48, direction: 'down', mode: 'identified' });

    expect(getCounterValue()).toHaveTextContent('48');
    expect(getButton('Scan codes')).toBeVisible();
  });

  it('is prefilled from the previous stop', async () => {
    await renderCounter({ groupSize: 48, direction: 'down', mode: 'identified' });
    await pressButton('Save stop');

    await pressButton('New count');

    expect(screen.getByLabelText('Group size')).toHaveDisplayValue('48');
    expect(screen.getByRole('radio', { name: 'Down' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Identified' })).toBeChecked();
  });

  it('writes one tour with one stop on a double press', async () => {
    const services = await renderCountSetup();
    const applyChange = jest.spyOn(services.repository, 'applyChange');

    await doublePressButton('Start counting');

    expect(applyChange).toHaveBeenCalledTimes(1);
    expect((await loadRunningRecord(services)).stops).toHaveLength(1);
  });
});

describe('leaving', () => {
  it('asks nothing about an untouched form', async () => {
    await renderCountSetup();

    await pressButton('Back');

    expect(screen.getByText(/^No tours yet/)).toBeVisible();
  });

  it.each(['Stop name', 'Tour title'])('asks before Android back drops "%s"', async label => {
    await renderCountSetup('android');
    await typeText(label, 'Harbour');

    await pressAndroidBack();

    expect(screen.getByText('Discard what you entered?')).toBeVisible();
  });

  it('keeps the text on "Keep editing"', async () => {
    await renderCountSetup();
    await typeText('Stop name', 'Harbour');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Stop name')).toHaveDisplayValue('Harbour');
  });

  it.each(['android', 'ios'])('returns to Start on "Discard" on %s', async platform => {
    await renderCountSetup(platform);
    await typeText('Stop name', 'Harbour');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText(/^No tours yet/)).toBeVisible();
  });

  it('asks before dropping a typed group size', async () => {
    await renderStart();
    await pressButton('New count');
    await typeText('Group size', '48');

    await pressButton('Back');

    expect(screen.getByText('Discard what you entered?')).toBeVisible();
  });
});
