import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createFakeServices } from '../fakeServices';
import { pressButton, renderStart, runAction } from '../renderApp';
import { openArchive, renderArchive } from './helpers/flows';
import { getButton } from './helpers/queries';
import { failMethod, storeTour } from './helpers/tours';

function listTourTitles() {
  return screen.getAllByText(/^Walk \d+$/).map(title => title.props.children);
}

/** "Walk 1" ran yesterday, "Walk 2" the day before, and so on. */
function createWalks(daysAgoList) {
  return daysAgoList.map(daysAgo => ({ title: `Walk ${daysAgo}`, daysAgo }));
}

describe('an empty archive', () => {
  it('says so', async () => {
    await renderArchive([]);

    expect(screen.getByText('No archived tours')).toBeVisible();
  });

  it('leads to Start', async () => {
    await renderArchive([]);

    await pressButton('Go to Start');

    expect(getButton('New count')).toBeVisible();
  });
});

describe('the list', () => {
  it('has the newest tour first', async () => {
    await renderArchive(createWalks([2, 1, 3]));

    expect(listTourTitles()).toEqual(['Walk 1', 'Walk 2', 'Walk 3']);
  });

  it('has one heading per month', async () => {
    await renderArchive(createWalks([1, 2, 20]));

    expect(screen.getAllByText('June 2027')).toHaveLength(1);
    expect(screen.getAllByText('May 2027')).toHaveLength(1);
  });

  it('leaves out the running tour', async () => {
    await renderArchive([{ title: 'Walk 1', isRunning: true }, { title: 'Walk 2' }]);

    expect(listTourTitles()).toEqual(['Walk 2']);
  });

  it('summarizes a tour in its row', async () => {
    await renderArchive([{ rating: 4, shortStopIndex: 1 }]);

    const row = within(getButton('Fjord walk'));
    expect(row.getByText('11')).toBeVisible();
    expect(row.getByText('Flåm')).toBeVisible();
    expect(row.getByText('1 h 46 min · 2 stops')).toBeVisible();
    expect(row.getByText('2/3')).toBeVisible();
    expect(row.getByRole('img', { name: 'Great' })).toBeVisible();
  });
});

describe('paging', () => {
  const THIRTY_WALKS = createWalks(Array.from({ length: 30 }, (_, index) => index + 1));

  /** The list is virtualized, so its rendered rows do not show how many tours are loaded. */
  function getLoadedTourCount() {
    return screen.UNSAFE_getByType(FlatList).props.data.length;
  }

  function scrollToEnd() {
    return runAction(() => fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'));
  }

  it('loads only a part of a long archive at first', async () => {
    await renderArchive(THIRTY_WALKS);

    expect(getLoadedTourCount()).toBeLessThan(30);
  });

  it('loads the rest at the end of the list', async () => {
    await renderArchive(THIRTY_WALKS);

    await scrollToEnd();

    expect(getLoadedTourCount()).toBe(30);
  });

  it('retries a page that failed', async () => {
    const { repository } = await renderArchive(THIRTY_WALKS);
    const failure = failMethod(repository, 'listArchivedTours');
    await scrollToEnd();
    failure.mockRestore();

    await pressButton('Retry');

    expect(getLoadedTourCount()).toBe(30);
  });
});

describe('a first page that cannot be loaded', () => {
  async function renderFailedArchive() {
    const services = createFakeServices();
    await storeTour(services);
    const failure = failMethod(services.repository, 'listArchivedTours');
    await renderStart(services);
    await openArchive();
    return failure;
  }

  it('is an error instead of an empty archive', async () => {
    await renderFailedArchive();

    expect(screen.getByText('Could not load the archive')).toBeVisible();
    expect(screen.queryByText('No archived tours')).toBeNull();
  });

  it('can be retried', async () => {
    const failure = await renderFailedArchive();
    failure.mockRestore();

    await pressButton('Try again');

    expect(getButton('Fjord walk')).toBeVisible();
  });
});
