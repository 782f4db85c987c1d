import { screen, within } from '@testing-library/react-native';
import {
  doublePressButton,
  pressAndroidBack,
  pressButton,
  pressControl,
  readCard,
  renderCounter,
  tapCounter,
  typeText,
} from '../renderApp';
import { renderRunningTour } from './helpers/flows';
import { getButton, getCounterValue, getHeading } from './helpers/queries';
import { loadRunningRecord } from './helpers/tours';

describe('editing the stop', () => {
  async function renderEditor(platform) {
    const services = await renderCounter({ platform, groupSize: 5 });
    await tapCounter(2);
    await pressButton('Edit stop');
    return services;
  }

  it('renames it', async () => {
    await renderEditor();

    await typeText('Stop name', 'Harbour');
    await pressButton('Done');

    expect(getHeading('Harbour')).toBeVisible();
  });

  it('changes its group size', async () => {
    await renderEditor();

    await typeText('Group size', '9');
    await pressButton('Done');

    expect(screen.getByText('Missing: 7')).toBeVisible();
  });

  it('changes its direction', async () => {
    await renderEditor();

    await pressControl('radio', 'Down');
    await pressButton('Done');

    expect(getCounterValue()).toHaveTextContent('3');
  });

  it('keeps a typed size when Android back closes the sheet', async () => {
    await renderEditor('android');
    await typeText('Group size', '9');

    await pressAndroidBack();

    expect(screen.getByText('Missing: 7')).toBeVisible();
  });

  it('refuses an invalid size', async () => {
    await renderEditor();
    await typeText('Group size', '0');

    await pressButton('Done');

    expect(screen.getByText('Enter a whole number from 1 to 999.')).toBeVisible();
  });

  it('plays no completion vibration for a size that equals the count', async () => {
    const { haptics } = await renderEditor();

    await typeText('Group size', '2');
    await pressButton('Done');

    expect(haptics.playPattern).not.toHaveBeenCalledWith('completion');
  });

  it('fixes the mode after the first read', async () => {
    const services = await renderCounter({ mode: 'identified' });
    await readCard(services, '04A1B2C3');

    await pressButton('Edit stop');

    expect(screen.getByRole('radio', { name: 'Simple' })).toBeDisabled();
  });

  it('keeps a typed size when a discard is cancelled', async () => {
    await renderCounter({ groupSize: 5 });
    await tapCounter(2);
    await pressButton('Edit stop');
    await typeText('Group size', '9');
    await pressButton('Discard this count');

    await pressButton('Cancel');

    expect(screen.getByText('Missing: 7')).toBeVisible();
  });
});

describe('saving a stop for 3 guests', () => {
  async function saveAfterTaps(tapCount) {
    await renderCounter({ groupSize: 3 });
    await tapCounter(tapCount);
    await pressButton('Save stop');
  }

  it.each([0, 3])('asks nothing at a count of %d', async tapCount => {
    await saveAfterTaps(tapCount);

    expect(getButton('Count again')).toBeVisible();
  });

  it.each([
    [1, '2 guests are missing'],
    [4, '1 guest more than expected'],
  ])('names the difference at a count of %d', async (tapCount, expected) => {
    await saveAfterTaps(tapCount);

    expect(getHeading(expected)).toBeVisible();
  });

  it.each([
    [1, 'Save anyway', '1/3'],
    [4, 'Save anyway', '4/3'],
    [4, 'Make 4 the group size', '4/4'],
  ])('saves %d with "%s" as %s', async (tapCount, answer, expected) => {
    await saveAfterTaps(tapCount);

    await pressButton(answer);

    expect(within(getButton('Stop 1')).getByText(expected)).toBeVisible();
  });

  it('goes on counting after "Keep counting"', async () => {
    await saveAfterTaps(1);

    await pressButton('Keep counting');
    await tapCounter();

    expect(getCounterValue()).toHaveTextContent('2');
  });

  it('saves one stop on a double press', async () => {
    const services = await renderCounter({ groupSize: 3 });
    await tapCounter(3);

    await doublePressButton('Save stop');

    expect((await loadRunningRecord(services)).stops).toMatchObject([
      { counted: 3, savedAt: expect.any(Number) },
    ]);
  });
});

describe('discarding the stop', () => {
  async function discardAfterTaps(tapCount) {
    const services = await renderRunningTour({ stopNames: ['Pier'] });
    await pressButton('Count again');
    await tapCounter(tapCount);
    await pressButton('Edit stop');
    await pressButton('Discard this count');
    return services;
  }

  it('asks nothing without events', async () => {
    await discardAfterTaps(0);

    expect(getButton('Count again')).toBeVisible();
  });

  it('keeps the count when the confirmation is cancelled', async () => {
    await discardAfterTaps(2);

    await pressButton('Cancel');

    expect(getCounterValue()).toHaveTextContent('2');
  });

  it('removes only that stop once confirmed', async () => {
    const services = await discardAfterTaps(2);

    await pressButton('Discard');

    expect((await loadRunningRecord(services)).stops).toMatchObject([{ name: 'Pier' }]);
  });
});
