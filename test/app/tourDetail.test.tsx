import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressControl, typeText } from '../renderApp';
import {
  finishTour,
  openArchive,
  renderArchive,
  renderTourDetail,
  renderWithTours,
} from './helpers/flows';
import { getButton, getHeading, queryButton, queryRunningTourCard } from './helpers/queries';
import { failMethod } from './helpers/tours';

async function restartAtTourDetail(services, title = 'Fjord walk') {
  await launchApp(services);
  await pressButton(title);
}

describe('the summary', () => {
  it('keeps the local times when the phone changes time zone', async () => {
    const services = await renderWithTours([{}]);
    services.clock.setUtcOffset(-600);

    await restartAtTourDetail(services);

    expect(screen.getByText(/11 June 2027 · 09:00–10:46/)).toBeVisible();
  });

  it('lists a stop with its time before its figures', async () => {
    await renderTourDetail({ shortStopIndex: 1 });

    expect(getButton('Waterfall')).toHaveTextContent(/09:53.*2\/3/);
  });

  it('names who was missing at an identified stop', async () => {
    await renderTourDetail({ mode: 'identified', shortStopIndex: 1 });

    expect(getButton('Waterfall')).toHaveTextContent(/Not seen: Chloé Lefèvre/);
  });

  it('can be loaded again after a read error', async () => {
    const { repository } = await renderWithTours([{}]);
    const failure = failMethod(repository, 'loadTourRecord');
    await pressButton('Fjord walk');
    failure.mockRestore();

    await pressButton('Try again');

    expect(getHeading('Fjord walk')).toBeVisible();
  });
});

describe('an edit without a Save button', () => {
  it.each([
    ['Tour title', 'Edit tour', 'Aurland'],
    ['Place', 'Edit tour', 'Fjord walk'],
    ['Stop name', 'Pier', 'Fjord walk'],
  ])('of "%s" survives a restart', async (label, buttonName, expectedTitle) => {
    const services = await renderTourDetail();
    await pressButton(buttonName);

    await typeText(label, 'Aurland');
    await restartAtTourDetail(services, expectedTitle);

    expect(screen.getByText(/Aurland/)).toBeVisible();
  });

  it('of the notes survives a restart', async () => {
    const services = await renderTourDetail();

    await typeText('Notes', 'Bring rain gear');
    await restartAtTourDetail(services);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring rain gear');
  });

  it('of the notes is limited to 2,000 characters', async () => {
    await renderTourDetail();

    expect(screen.getByLabelText('Notes')).toHaveProp('maxLength', 2000);
  });
});

describe('the rating', () => {
  it('survives a restart', async () => {
    const services = await renderTourDetail();

    await pressControl('radio', 'Good');
    await restartAtTourDetail(services);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Good');
  });

  it('is cleared by a press on the chosen face', async () => {
    await renderTourDetail({ rating: 4 });

    await pressControl('radio', 'Great');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});

describe('Resume', () => {
  async function resumeWhileAnotherTourRuns() {
    await renderArchive([{ title: 'Fjord walk' }, { title: 'Old town', isRunning: true }]);
    await pressButton('Fjord walk');
    await pressButton('Resume');
  }

  it('is not offered for the running tour', async () => {
    await renderTourDetail({ isRunning: true });

    expect(queryButton('Resume')).toBeNull();
  });

  it('adds only the new segment to the duration', async () => {
    const { clock } = await renderTourDetail();
    await pressButton('Resume');
    clock.advanceMinutes(60);

    await finishTour();

    expect(getButton('Fjord walk')).toHaveTextContent(/2 h 46 min/);
  });

  it('asks to finish another running tour first', async () => {
    await resumeWhileAnotherTourRuns();

    expect(screen.getByText(/“Old town” is still running/)).toBeVisible();
  });

  it('leaves the other tour running when that is cancelled', async () => {
    await resumeWhileAnotherTourRuns();

    await pressButton('Cancel');
    await pressButton('Back');
    await pressControl('tab', 'Start');

    expect(queryRunningTourCard()).toHaveTextContent(/Old town/);
  });

  it('runs the tour once that is confirmed', async () => {
    await resumeWhileAnotherTourRuns();

    await pressButton('Finish it and resume');

    expect(queryRunningTourCard()).toHaveTextContent(/Fjord walk/);
  });

  it('swaps the two tours in the Archive', async () => {
    await resumeWhileAnotherTourRuns();
    await pressButton('Finish it and resume');

    await openArchive();

    expect(getButton('Old town')).toBeVisible();
    expect(queryButton('Fjord walk')).toBeNull();
  });
});
