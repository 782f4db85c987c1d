import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakeServices';
import {
  pressButton,
  readCard,
  renderCounter,
  runAction,
  runTimers,
  scanCode,
  tapCounter,
  typeText,
} from '../renderApp';
import { renderGuestCounter, renderScanner } from './helpers/flows';
import { getBanner, getButton, getCounterValue } from './helpers/queries';
import { TICKETS } from './helpers/tours';

const CARD_UID = '04A1B2C3';

async function renderNfcCounter(status = 'listening') {
  const services = createFakeServices();
  services.nfcReader.emitStatus(status);
  return renderCounter({ mode: 'identified', groupSize: 2 }, services);
}

describe('the reader', () => {
  it('says that it is listening', async () => {
    await renderNfcCounter();

    expect(getButton('NFC on')).toBeVisible();
  });

  it('pauses from its button', async () => {
    const { nfcReader } = await renderNfcCounter();

    await pressButton('NFC on');

    expect(nfcReader.status).toBe('paused');
  });

  it.each([
    ['paused', 'Read cards'],
    ['error', 'NFC failed – retry'],
  ])('resumes from the status %s with "%s"', async (status, buttonName) => {
    const services = await renderNfcCounter(status);

    await pressButton(buttonName);
    await readCard(services, CARD_UID);

    expect(getCounterValue()).toHaveTextContent('1');
  });

  it('leads to the system setting when it is switched off', async () => {
    const { nfcReader } = await renderNfcCounter('disabled');

    await pressButton('Turn on NFC');

    expect(nfcReader.openSettings).toHaveBeenCalledTimes(1);
  });

  it('says when the device has none', async () => {
    await renderNfcCounter('unavailable');

    expect(screen.getByText('NFC not available on this device')).toBeVisible();
  });

  it.each(['paused', 'disabled', 'error', 'unavailable'])(
    'keeps the count when its status becomes %s',
    async status => {
      const services = await renderNfcCounter();
      await readCard(services, CARD_UID);

      await runAction(() => services.nfcReader.emitStatus(status));

      expect(getCounterValue()).toHaveTextContent('1');
    },
  );

  it('counts no card in simple mode', async () => {
    const services = await renderCounter();

    await readCard(services, CARD_UID);

    expect(getCounterValue()).toHaveTextContent('0');
  });
});

describe('the banner', () => {
  it('says when a duplicate was counted', async () => {
    const services = await renderNfcCounter();
    await readCard(services, CARD_UID);
    services.clock.advanceMinutes(7);

    await readCard(services, CARD_UID);

    expect(getBanner()).toHaveTextContent(/Guest 1 · at 09:00/);
  });

  it('says why a random UID is not counted', async () => {
    const services = await renderNfcCounter();

    await readCard(services, '08A1B2C3');

    expect(getBanner()).toHaveTextContent(/Phones and passports change their ID/);
  });

  it('stays while no event follows', async () => {
    const services = await renderNfcCounter();
    await readCard(services, CARD_UID);

    await runTimers(30_000);

    expect(getBanner()).toHaveTextContent(/^Counted/);
  });

  it('stays when the stop is renamed', async () => {
    const services = await renderGuestCounter();
    await readCard(services, '04A1B2C3');
    await pressButton('Edit stop');

    await typeText('Stop name', 'Harbour');
    await pressButton('Done');

    expect(getBanner()).toHaveTextContent(/^Not in first count/);
  });

  it('goes with the next event', async () => {
    const services = await renderNfcCounter();
    await readCard(services, CARD_UID);

    await tapCounter();

    expect(screen.queryByText('Counted')).toBeNull();
  });
});

describe('the iOS system sheet', () => {
  it('prompts for a card before the first read', async () => {
    const { nfcReader } = await renderNfcCounter('paused');

    await pressButton('Read cards');

    expect(nfcReader.sheetMessage).toContain('Hold each card to the top of the phone');
  });

  it('shows the count after a read', async () => {
    const services = await renderNfcCounter();

    await readCard(services, CARD_UID);

    expect(services.nfcReader.sheetMessage).toContain('1 of 2 counted, Missing: 1');
  });

  it('warns about an unknown card', async () => {
    const services = await renderGuestCounter();

    await readCard(services, CARD_UID);

    expect(services.nfcReader.sheetMessage).toContain('Not in first count');
  });

  it('includes the guests whom the Scanner counted meanwhile', async () => {
    const { nfcReader } = await renderScanner();
    await scanCode(TICKETS.anna);

    await pressButton('Done');

    expect(nfcReader.sheetMessage).toContain('1 of 3 counted');
  });
});
