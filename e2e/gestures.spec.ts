import { expect, test } from './support/test';

test('a swipe turns the tutorial to its next card', async ({ app }) => {
  await app.swipeAcross(app.getText('Either volume button counts'), 0.9, 0.1);

  await expect(app.getText('2 of 4')).toBeVisible();
});

test('a long press on the running tour leads to Finish', async ({ app }) => {
  await app.skipTutorial();
  await app.startCount({ title: 'Bryggen walk' });
  await app.pressButton('Save stop');

  await app.tourCard.click({ delay: 900 });
  await app.pressButton('Finish');
  await app.openArchive();

  await expect(app.getRow('Bryggen walk')).toContainText('0 min · 1 stop');
});

test.describe('an archived tour', () => {
  test.beforeEach(async ({ app }) => {
    await app.skipTutorial();
    for (const title of ['Bryggen walk', 'Atlantic Road']) {
      await app.startCount({ title });
      await app.pressButton('Save stop');
      await app.finishTour();
    }
    await app.openArchive();
  });

  test('is deleted by the button that a short swipe reveals', async ({ app }) => {
    await app.swipeAcross(app.getRow('Bryggen walk'), 0.8, 0.45);

    await app.pressButton('Delete');

    await expect(app.getRow('Bryggen walk')).toBeHidden();
  });

  test('is deleted by a full swipe', async ({ app }) => {
    await app.swipeAcross(app.getRow('Bryggen walk'), 0.95, 0.05);

    await expect(app.getText('Tour deleted')).toBeVisible();
  });

  test('is listed again after Undo', async ({ app }) => {
    await app.swipeAcross(app.getRow('Bryggen walk'), 0.95, 0.05);

    await app.pressButton('Undo');

    await expect(app.getRow('Bryggen walk')).toBeVisible();
  });
});

test('scrolling loads the oldest tours of the archive', async ({ page, app, simulator }) => {
  await simulator.loadSampleTours();
  await app.openArchive();
  await app.getRow('Geiranger').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(app.root.getByRole('button', { name: 'Ålesund' })).toHaveCount(4, {
      timeout: 500,
    });
  }).toPass();
});
