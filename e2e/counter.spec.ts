import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.skipTutorial());

test('counts 48 volume presses that are 50 ms apart', async ({ app, simulator }) => {
  await app.startCount({ groupSize: 48 });

  await simulator.getButton('Volume down').click({ clickCount: 48, delay: 25 });

  await expect(app.figure).toHaveText('48');
});

test('continues at 31 of 48 after a reload', async ({ page, app }) => {
  await app.startCount({ groupSize: 48 });
  await app.figure.click({ clickCount: 31 });

  await page.reload();
  await app.pressButton('Continue count');

  await expect(app.figure).toHaveText('31');
});

test('keeps the count through a rotation', async ({ app, simulator }) => {
  await app.startCount({ groupSize: 48 });
  await app.figure.click({ clickCount: 5 });

  await simulator.pressButton('Rotate');

  await expect(app.getText('Missing: 43')).toBeInViewport();
});

test('counts a tap at the edge of the screen', async ({ app }) => {
  await app.startCount({ groupSize: 5 });

  await app.root.getByTestId('counter-tap-area').click({ position: { x: 3, y: 300 } });

  await expect(app.figure).toHaveText('1');
});

test('does not count a tap on the disabled Undo', async ({ app }) => {
  await app.startCount({ groupSize: 5 });
  await app.getControl('button', 'Save stop').click({ trial: true });

  await app.getControl('button', 'Undo').click({ force: true });

  await expect(app.figure).toHaveText('0');
});

test('moves neither the figure nor the buttons for a banner', async ({ app, simulator }) => {
  const measureLayout = () =>
    Promise.all([
      app.getText('Missing: 4').boundingBox(),
      app.getControl('button', 'Undo').boundingBox(),
    ]);
  await app.startCount({ groupSize: 5, mode: 'identified' });
  await app.figure.click();
  const layout = await measureLayout();

  await simulator.setChecked('Fail writes', true);
  await app.pressButton('Undo');
  await simulator.readCards('04A1B2C3', '04A1B2C3');
  await app.getText('Could not save – try again').waitFor();

  await expect.poll(measureLayout).toEqual(layout);
});

test.describe('a double tap', () => {
  const DOUBLE_TAP = { clickCount: 2, delay: 40 };

  test('on Start counting leaves the stop open', async ({ app }) => {
    await app.pressButton('New count');

    await app.getControl('button', 'Start counting').click(DOUBLE_TAP);

    await expect(app.figure).toHaveText('0');
  });

  test('on Count again presses nothing on the Counter', async ({ app }) => {
    await app.startCount({ groupSize: 5 });
    await app.pressButton('Save stop');

    await app.getControl('button', 'Count again').click(DOUBLE_TAP);

    await expect(app.getText('Missing: 5')).toBeVisible();
  });

  test('on Save stop opens no second stop', async ({ app }) => {
    await app.startCount();

    await app.getControl('button', 'Save stop').click(DOUBLE_TAP);

    await expect(app.getControl('button', 'Count again')).toBeVisible();
  });

  test('on Save stop does not answer the question about a short count', async ({ app }) => {
    await app.startCount({ groupSize: 5 });
    await app.figure.click();

    await app.getControl('button', 'Save stop').click(DOUBLE_TAP);
    await app.getControl('button', 'Save anyway').click({ trial: true });

    await expect(app.getText('4 guests are missing')).toBeVisible();
  });
});

test.describe('the touch lock', () => {
  test.beforeEach(async ({ app }) => {
    await app.startCount({ groupSize: 12 });
    await app.pressButton('Lock screen');
  });

  test('ignores twenty touches', async ({ app }) => {
    await app.figure.click({ clickCount: 20 });

    await expect(app.figure).toHaveText('0');
  });

  test('stays on after a short slide', async ({ app }) => {
    await app.swipeAcross(app.getControl('button', 'Slide to unlock'), 0.06, 0.4);

    await expect(app.getText('screen locked')).toBeVisible();
  });

  test('ends with a full slide', async ({ app }) => {
    await app.slideToUnlock();

    await app.figure.click();

    await expect(app.figure).toHaveText('1');
  });
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('shows a count', async ({ app }) => {
    await app.startCount({ groupSize: 5 });

    await app.figure.click();

    await expect(app.figure).toHaveText('1');
  });
});
