import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakeServices';
import { pressButton, renderStart, tapCounter } from '../renderApp';
import { renderGuestCounter } from './helpers/flows';
import { getCounterValue, queryButton, queryRunningTourCard } from './helpers/queries';
import { failMethod, storeTour } from './helpers/tours';

describe('a database that cannot be opened', () => {
  async function launchWithDatabaseError() {
    const services = createFakeServices();
    await storeTour(services, { isRunning: true });
    const failure = failMethod(services.repository, 'open');
    await renderStart(services);
    return failure;
  }

  it('shows an error instead of an empty Start', async () => {
    await launchWithDatabaseError();

    expect(screen.getByText('Could not open your tours')).toBeVisible();
    expect(queryButton('New count')).toBeNull();
  });

  it('keeps the error when a retry fails', async () => {
    await launchWithDatabaseError();

    await pressButton('Try again');

    expect(screen.getByText('Could not open your tours')).toBeVisible();
  });

  it('shows the running tour when a retry succeeds', async () => {
    const failure = await launchWithDatabaseError();
    failure.mockRestore();

    await pressButton('Try again');

    expect(queryRunningTourCard()).toHaveTextContent(/Fjord walk/);
  });
});

describe('a render error', () => {
  async function renderCounterWithBrokenScanner() {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const services = await renderGuestCounter();
    services.camera.CodeScannerView = () => {
      throw new Error('CodeScannerView failed to render');
    };
    return services;
  }

  it('shows the recovery screen', async () => {
    await renderCounterWithBrokenScanner();

    await pressButton('Scan codes');

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('keeps a count that is not stored yet', async () => {
    const { repository } = await renderCounterWithBrokenScanner();
    failMethod(repository, 'applyChange');
    await tapCounter(2);
    await pressButton('Scan codes');

    await pressButton('Back to Start');
    await pressButton('Continue count');

    expect(getCounterValue()).toHaveTextContent('2');
  });
});
