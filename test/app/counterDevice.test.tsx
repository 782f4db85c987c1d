import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  changeWindow,
  pressButton,
  pressVolumeButton,
  renderCounter,
  rotateToLandscape,
  scanCode,
  tapCounter,
  typeText,
} from '../renderApp';
import { renderGuestCounter, renderScanner } from './helpers/flows';
import { getButton, getCounterValue } from './helpers/queries';
import { TICKETS } from './helpers/tours';

describe('keep-awake', () => {
  it('is on in the Counter', async () => {
    const { display } = await renderCounter();

    expect(display.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('stays on in the Scanner', async () => {
    const { display } = await renderScanner();

    expect(display.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('is off after the Counter closes', async () => {
    const { display } = await renderCounter();

    await pressButton('Save stop');

    expect(display.setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});

describe.each([
  ['on Start', 'Back', 'Continue count'],
  ['in the Scanner', 'Scan codes', 'Done'],
  ['on the Guests screen', 'Who’s missing', 'Back'],
  ['under a sheet', 'Edit stop', 'Done'],
])('the volume buttons %s', (_location, leaveButton, returnButton) => {
  it('count nothing', async () => {
    const services = await renderGuestCounter();
    await pressButton(leaveButton);

    await pressVolumeButton(services);
    await pressButton(returnButton);

    expect(getCounterValue()).toHaveTextContent('0');
  });

  it('count again once the Counter is back', async () => {
    const services = await renderGuestCounter();
    await pressButton(leaveButton);
    await pressButton(returnButton);

    await pressVolumeButton(services);

    expect(getCounterValue()).toHaveTextContent('1');
  });
});

describe('rotation', () => {
  it('loses no count', async () => {
    await renderCounter({ groupSize: 5 });
    await tapCounter(2);

    await rotateToLandscape();
    await tapCounter();

    expect(getCounterValue()).toHaveTextContent('3');
  });

  it('keeps a size that is being typed', async () => {
    await renderCounter({ groupSize: 5 });
    await pressButton('Edit stop');
    await typeText('Group size', '48');

    await rotateToLandscape();

    expect(screen.getByLabelText('Group size')).toHaveDisplayValue('48');
  });
});

describe('at 200% text size', () => {
  async function renderLargeTextCounter() {
    await renderGuestCounter();
    await changeWindow({ fontScale: 2 });
  }

  it('keeps the essentials outside the menu', async () => {
    await renderLargeTextCounter();

    expect(getCounterValue()).toBeVisible();
    expect(screen.getByText('Missing: 3')).toBeVisible();
    expect(getButton('Undo')).toBeVisible();
    expect(getButton('Save stop')).toBeVisible();
  });

  it.each([
    ['Reset', 'Reset this count?'],
    ['+ Late joiner', 'Group is now 4 – count them in'],
    ['Scan codes', 'Hold each ticket inside the frame'],
    ['Who’s missing', 'Anna Müller'],
  ])('offers "%s" in the menu', async (buttonName, expected) => {
    await renderLargeTextCounter();
    await tapCounter();
    await pressButton('More');

    await pressButton(buttonName);

    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('the screen reader', () => {
  function listAnnouncements() {
    return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  }

  it.each([
    [1, '1 of 2 counted, Missing: 1'],
    [2, '2 of 2 counted, everyone is here'],
    [3, '3 of 2 counted, +1 over'],
  ])('announces count %d as "%s"', async (tapCount, expected) => {
    await renderCounter({ groupSize: 2 });

    await tapCounter(tapCount);

    expect(listAnnouncements().at(-1)).toBe(expected);
  });

  it('announces the guest whom the Scanner counts', async () => {
    await renderScanner();

    await scanCode(TICKETS.anna);

    expect(listAnnouncements().at(-1)).toMatch(/^Counted · Anna Müller/);
  });

  it('announces each of two identical duplicates', async () => {
    await renderScanner();
    await scanCode(TICKETS.anna);

    await scanCode(TICKETS.anna);
    await scanCode(TICKETS.anna);

    expect(listAnnouncements().filter(text => text.startsWith('Already counted'))).toHaveLength(2);
  });
});
