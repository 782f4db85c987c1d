import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, runTimers } from '../renderApp';
import { renderArchive } from './helpers/flows';
import { performAccessibilityAction, swipeElement } from './helpers/gestures';
import { getButton, queryButton } from './helpers/queries';
import { failMethod, listPhotoFiles } from './helpers/tours';

const TWO_TOURS = [{ title: 'Fjord walk' }, { title: 'Old town', photoCount: 1 }];

function deleteTour(title) {
  return swipeElement(getButton(title), -300);
}

it('only reveals Delete on a short swipe', async () => {
  await renderArchive(TWO_TOURS);

  await swipeElement(getButton('Old town'), -100);

  expect(getButton('Delete')).toBeVisible();
  expect(getButton('Old town')).toBeVisible();
});

it('replaces the row with a toast on a full swipe', async () => {
  await renderArchive(TWO_TOURS);

  await deleteTour('Old town');

  expect(queryButton('Old town')).toBeNull();
  expect(screen.getByText('Tour deleted')).toBeOnTheScreen();
});

it('deletes through the accessibility action', async () => {
  await renderArchive(TWO_TOURS);

  await performAccessibilityAction(getButton('Old town'), 'delete');

  expect(queryButton('Old town')).toBeNull();
});

it('restores two deletions with one Undo', async () => {
  await renderArchive(TWO_TOURS);
  await deleteTour('Old town');
  await deleteTour('Fjord walk');

  await pressButton('Undo');

  expect(screen.getAllByRole('button', { name: /Old town|Fjord walk/ })).toHaveLength(2);
});

it('keeps the photo file of a restored tour', async () => {
  const services = await renderArchive(TWO_TOURS);
  await deleteTour('Old town');

  await pressButton('Undo');
  await runTimers(5000);

  expect(listPhotoFiles(services)).toHaveLength(1);
});

it('withdraws Undo after 5 seconds', async () => {
  await renderArchive(TWO_TOURS);
  await deleteTour('Old town');

  await runTimers(5000);

  expect(queryButton('Undo')).toBeNull();
});

it.each([
  ['when the undo window closes', () => runTimers(5000)],
  ['after a kill inside the undo window', services => launchApp(services)],
])('purges the tour with its photo file %s', async (_occasion, closeUndoWindow) => {
  const services = await renderArchive([{ photoCount: 1 }]);
  const [tourId] = await services.repository.listArchivedTourIds();
  await deleteTour('Fjord walk');

  await closeUndoWindow(services);

  expect(await services.repository.hasTour(tourId)).toBe(false);
  expect(listPhotoFiles(services)).toEqual([]);
});

it('reports a deletion that fails', async () => {
  const { repository } = await renderArchive(TWO_TOURS);
  failMethod(repository, 'loadTourRecord');

  await deleteTour('Old town');

  expect(screen.getByText('Could not delete the tour – try again')).toBeOnTheScreen();
});
