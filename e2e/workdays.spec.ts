import { createGuestList } from './support/files';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.skipTutorial());

/** Finishes the running tour and returns the figures of its stops from the shared text. */
async function shareStopFigures(app, simulator, title) {
  await app.finishTour();
  await app.getRow(title).click();
  await app.pressButton('Share');
  await expect(simulator.log).toContainText('Shared:');
  return (await simulator.log.textContent()).match(/\d+\/\d+.*/g);
}

test('a shore excursion boards 48 guests seven times by ticket', async ({ app, simulator }) => {
  const { codes } = createGuestList(48);
  await app.startCount({ groupSize: 48, mode: 'identified', title: 'Fjord day' });
  for (let boardingIndex = 0; boardingIndex < 7; boardingIndex += 1) {
    if (boardingIndex > 0) {
      await app.pressButton('Count again');
    }
    await app.pressButton('Scan codes');
    await app.getControl('switch', 'Torch').waitFor();
    await simulator.showCodes(...codes, codes[boardingIndex]);
    await app.pressButton('Done');
    await app.pressButton('Save stop');
  }

  expect(await shareStopFigures(app, simulator, 'Fjord day')).toEqual(Array(7).fill('48/48'));
});

test('a hike counts 12 guests by volume button under the touch lock', async ({
  app,
  simulator,
}) => {
  await app.startCount({ groupSize: 12, direction: 'down', title: 'Glacier hike' });
  for (let restIndex = 0; restIndex < 3; restIndex += 1) {
    await app.pressButton('Lock screen');
    await simulator.pressButton('Volume up', 12);
    await app.figure.click({ clickCount: 3 });
    await app.slideToUnlock();
    await app.pressButton('Save stop');
    await app.pressButton('Count again');
  }
  await app.goBack();

  expect(await shareStopFigures(app, simulator, 'Glacier hike')).toEqual(Array(3).fill('12/12'));
});

test('a coach tour follows an imported list for nine days', async ({ page, app, simulator }) => {
  const guestList = createGuestList(34);
  const { names, codes } = guestList;
  const laterCodes = ['700001', ...codes.slice(1)];

  async function scanCodes(payloads) {
    await app.pressButton('Scan codes');
    await app.getControl('switch', 'Torch').waitFor();
    await simulator.showCodes(...payloads);
  }
  async function startDay(dayNumber) {
    await app.pressButton('Done');
    await app.pressButton('Save stop');
    await page.clock.setSystemTime(Date.now() + (dayNumber - 1) * 86_400_000);
    await app.pressButton('Count again');
  }

  await app.startCount({ mode: 'identified', title: 'Grand tour', guestList });
  await scanCodes(codes);

  await startDay(2);
  await app.getRow('Who’s missing').click();
  for (const name of names.slice(0, 2)) {
    await app.getRow(name).click();
    await app.pressButton('Sitting out');
  }
  await app.goBack();
  await scanCodes(codes.slice(1));

  await startDay(3);
  await scanCodes([...laterCodes].reverse());
  await app.pressButton('Assign to guest');
  await app.getRow(names[0]).click();
  await app.pressButton(`Replace code ${codes[0]}`);

  for (const dayNumber of [4, 5, 6, 7, 8, 9]) {
    await startDay(dayNumber);
    await scanCodes(laterCodes);
  }
  await app.pressButton('Done');
  await app.pressButton('Save stop');

  expect(await shareStopFigures(app, simulator, 'Grand tour')).toEqual([
    '34/34',
    '33/33',
    ...Array(7).fill('34/34'),
  ]);
});
