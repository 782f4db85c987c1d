import { screen } from '@testing-library/react-native';
import {
  doublePressButton,
  launchApp,
  pressButton,
  pressControl,
  readCard,
  renderCounter,
  scanCode,
  typeText,
} from '../renderApp';
import { markAnnaPresent, renderGuestCounter, renderGuests, renderScanner } from './helpers/flows';
import { getButton, queryButton } from './helpers/queries';
import { TICKETS } from './helpers/tours';

const SEARCH_LABEL = 'Name, cabin or code';

describe('the list', () => {
  it('is summarized on the Counter', async () => {
    await renderScanner();
    await scanCode(TICKETS.anna);

    await pressButton('Done');

    expect(getButton('Who’s missing')).toHaveTextContent(/Bjørn Ødegård, Chloé Lefèvre$/);
  });

  it('says when a missing guest was last seen', async () => {
    await renderGuests();

    expect(getButton('Anna Müller')).toHaveTextContent(/seen 11 Jun, 09:00/);
  });

  it('warns about missing guests whom it does not know', async () => {
    const services = await renderCounter({ mode: 'identified', groupSize: 3 });
    await readCard(services, '04A1B2C3');

    await pressButton('Who’s missing');

    expect(screen.getByText('2 guests who are not on this list are still missing.')).toBeVisible();
  });

  it('marks a late joiner', async () => {
    const services = await renderGuestCounter();
    await readCard(services, '04A1B2C3');
    await readCard(services, '04A1B2C3');
    await pressButton('Who’s missing');

    await pressControl('tab', 'Here 1');

    expect(getButton('Guest 4')).toHaveTextContent(/late joiner/);
  });
});

describe('search', () => {
  it.each([
    ['MULLER', 'Anna Müller'],
    ['6031', 'Bjørn Ødegård'],
    [TICKETS.chloe, 'Chloé Lefèvre'],
  ])('for "%s" finds only %s', async (query, expected) => {
    await renderGuests();

    await typeText(SEARCH_LABEL, query);

    expect(screen.getByText(/Anna|Bjørn|Chloé/)).toHaveTextContent(expected);
  });

  it('says when nobody matches', async () => {
    await renderGuests();

    await typeText(SEARCH_LABEL, 'Zoe');

    expect(screen.getByText('No guest in this list matches your search.')).toBeVisible();
  });

  it('shows everyone once it is cleared', async () => {
    await renderGuests();
    await typeText(SEARCH_LABEL, 'Zoe');

    await pressButton('Clear search');

    expect(screen.getAllByText(/Anna|Bjørn|Chloé/)).toHaveLength(3);
  });
});

describe('"Here"', () => {
  it('takes the guest off the missing list', async () => {
    await renderGuests();

    await markAnnaPresent();

    expect(queryButton('Anna Müller')).toBeNull();
  });

  it('counts one guest on a double press', async () => {
    await renderGuests();
    await typeText(SEARCH_LABEL, 'Anna');

    await doublePressButton('Here');

    expect(screen.getByText('Missing: 2')).toBeVisible();
  });

  it('can be taken back', async () => {
    await renderGuests();
    await markAnnaPresent();
    await pressControl('tab', 'Here 1');
    await pressButton('Anna Müller');

    await pressButton('Not here after all');

    expect(screen.getByText('Missing: 3')).toBeVisible();
  });
});

describe('sitting out', () => {
  async function excuseAnna() {
    await renderGuests();
    await pressButton('Anna Müller');
    await pressButton('Sitting out');
  }

  it('lowers the group size', async () => {
    await excuseAnna();

    expect(screen.getByText('of 2')).toBeVisible();
  });

  it('stays visible at the next stop', async () => {
    await excuseAnna();
    await pressButton('Done');
    await pressButton('Save stop');

    await pressButton('Count again');
    await pressButton('Who’s missing');

    expect(getButton('Anna Müller')).toHaveTextContent(/since Stop 2/);
  });

  it('ends with "Rejoin"', async () => {
    await excuseAnna();

    await pressButton('Rejoin');

    expect(screen.getByText('Missing: 3')).toBeVisible();
  });

  it('is not offered for a counted guest', async () => {
    await renderGuests();
    await markAnnaPresent();
    await pressControl('tab', 'Here 1');

    await pressButton('Anna Müller');

    expect(queryButton('Sitting out')).toBeNull();
  });
});

describe('the guest sheet', () => {
  it.each([
    ['Name', 'Anna Berg'],
    ['Note', 'seat 14'],
  ])('stores "%s" without a button', async (label, text) => {
    const services = await renderGuests();
    await pressButton('Anna Müller');
    await typeText(label, text);

    await launchApp(services);
    await pressButton('Continue count');
    await pressButton('Who’s missing');

    expect(screen.getByText(text, { exact: false })).toBeVisible();
  });

  it.each([
    ['Remove – group becomes 2', 'Missing: 2'],
    ['Remove – group stays 3', 'Missing: 3'],
  ])('removes a guest with "%s"', async (answer, expected) => {
    await renderGuests();
    await pressButton('Anna Müller');
    await pressButton('Remove guest');

    await pressButton(answer);

    expect(queryButton('Anna Müller')).toBeNull();
    expect(screen.getByText(expected)).toBeVisible();
  });
});
