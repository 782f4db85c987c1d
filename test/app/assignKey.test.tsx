import { screen } from '@testing-library/react-native';
import { pressButton, readCard, scanCode } from '../renderApp';
import {
  previewTypedGuests,
  renderGuestCounter,
  renderOpenStopPreview,
  renderScanner,
} from './helpers/flows';
import { getBanner, getButton, queryButton } from './helpers/queries';
import { TICKETS } from './helpers/tours';

const NEW_TICKET = '999999';
const REPLACE_ANSWER = `Replace code ${TICKETS.anna}`;

async function assignNewTicket(guestName) {
  await scanCode(NEW_TICKET);
  await pressButton('Assign to guest');
  await pressButton(guestName);
}

it('counts the guest without changing the group size', async () => {
  await renderScanner();
  await assignNewTicket('Anna Müller');

  await pressButton(REPLACE_ANSWER);

  expect(screen.getByText('of 3')).toBeVisible();
  expect(screen.getByText('Missing: 2')).toBeVisible();
});

it('does not count a present guest twice', async () => {
  await renderScanner();
  await scanCode(TICKETS.anna);
  await assignNewTicket('Anna Müller');

  await pressButton('Add as another code');

  expect(screen.getByText('Missing: 2')).toBeVisible();
});

it.each([
  [REPLACE_ANSWER, 'Not in first count'],
  ['Add as another code', 'Already counted'],
])('after "%s", reports the old code as "%s"', async (answer, expected) => {
  await renderScanner();
  await assignNewTicket('Anna Müller');
  await pressButton(answer);

  await scanCode(TICKETS.anna);

  expect(screen.getByText(expected)).toBeVisible();
});

it('asks nothing about a guest who has no code', async () => {
  await renderOpenStopPreview('Mei Tanaka');
  await pressButton('Add 1 guest');
  await pressButton('Done');
  await pressButton('Scan codes');

  await assignNewTicket('Mei Tanaka');

  expect(getBanner()).toHaveTextContent(/^Code assigned/);
});

it('is offered on the Counter for an unknown card', async () => {
  const services = await renderGuestCounter();

  await readCard(services, '04A1B2C3');

  expect(getButton('Assign to guest')).toBeVisible();
});

it('is not offered for a known code', async () => {
  await renderScanner();

  await scanCode(TICKETS.anna);

  expect(queryButton('Assign to guest')).toBeNull();
});

it('is still offered after the guide adds the guest by name', async () => {
  const services = await renderGuestCounter();
  await readCard(services, '04A1B2C3');
  await pressButton('Who’s missing');
  await pressButton('Add guests');
  await previewTypedGuests('Mei Tanaka');

  await pressButton('Add 1 guest');
  await pressButton('Done');

  expect(getButton('Assign to guest')).toBeVisible();
});
