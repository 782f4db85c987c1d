import { screen } from '@testing-library/react-native';
import {
  changeAppState,
  launchApp,
  pressButton,
  pressVolumeButton,
  readCard,
  renderCounter,
  tapCounter,
} from '../renderApp';
import { getBanner, getCounterValue } from './helpers/queries';
import { failMethod, loadRunningRecord } from './helpers/tours';

const SAVE_FAILURE = 'Could not save – try again';

describe('a restart', () => {
  it('continues a count of 31/48 at 31', async () => {
    const services = await renderCounter({ groupSize: 48 });
    await pressVolumeButton(services, 31);

    await launchApp(services);
    await pressButton('Continue count');

    expect(getCounterValue()).toHaveTextContent('31');
    expect(screen.getByText('Missing: 17')).toBeVisible();
  });

  it('still knows which cards were counted', async () => {
    const services = await renderCounter({ mode: 'identified' });
    await readCard(services, '04A1B2C3');
    await launchApp(services);
    await pressButton('Continue count');

    await readCard(services, '04A1B2C3');

    expect(getBanner()).toHaveTextContent(/^Already counted/);
  });
});

describe('failing writes', () => {
  async function countWhileWritesFail() {
    const services = await renderCounter({ groupSize: 3 });
    const failure = failMethod(services.repository, 'applyChange');
    await tapCounter(2);
    await pressVolumeButton(services);
    return { services, failure };
  }

  it('let counting go on under a message', async () => {
    await countWhileWritesFail();

    expect(getCounterValue()).toHaveTextContent('3');
    expect(screen.getByText(SAVE_FAILURE)).toBeVisible();
  });

  it('keep the message when Retry fails too', async () => {
    await countWhileWritesFail();

    await pressButton('Retry');

    expect(screen.getByText(SAVE_FAILURE)).toBeVisible();
  });

  it.each(['Save stop', 'Lock screen'])('keep the message after "%s"', async buttonName => {
    await countWhileWritesFail();

    await pressButton(buttonName);

    expect(screen.getByText(SAVE_FAILURE)).toBeVisible();
  });

  describe.each([
    ['Retry', () => pressButton('Retry')],
    ['an app-state change', () => changeAppState('background')],
  ])('that succeed on %s', (_trigger, retryWrites) => {
    it('store every event in order', async () => {
      const { services, failure } = await countWhileWritesFail();
      failure.mockRestore();

      await retryWrites();

      const { stops, eventsByStopId } = await loadRunningRecord(services);
      expect(eventsByStopId[stops[0].id].map(event => event.source)).toEqual([
        'tap',
        'tap',
        'volume',
      ]);
    });

    it('remove the message', async () => {
      const { failure } = await countWhileWritesFail();
      failure.mockRestore();

      await retryWrites();

      expect(screen.queryByText(SAVE_FAILURE)).toBeNull();
    });
  });
});
