const LONGEST_STOP_NAME = 'Aussichtspunkt oberhalb des Wasserfalls „Sieben Schwestern“ ';
const LONGEST_TITLE =
  'Ganztagesausflug Geirangerfjord mit Dalsnibba, Adlerstraße und Mittagessen 2027';

export async function visitTutorial({ app, simulator, captureState }) {
  const { t } = app;
  await simulator.pressButton('Volume up', 2);
  await captureState('tutorial-volume');
  await app.pressButton(t('common.continue'));
  await app.figure.click({ clickCount: 3 });
  await captureState('tutorial-tap');
  await app.pressButton(t('common.continue'));
  await app.getRow(t('tutorial.read.ticket')).dblclick();
  await captureState('tutorial-read');
  await app.pressButton(t('common.continue'));
  await app.pressButton(t('counter.save'));
  await captureState('tutorial-stops');
  await app.pressButton(t('common.continue'));
  await captureState('start-empty');

  await app.pressButton(t('start.newCount'));
  await captureState('setup');
  await app.fillField(t('setup.groupSize'), '1000');
  await app.getControl('radio', t('setup.identified')).click();
  await app.pressButton(t('setup.start'));
  await captureState('setup-error');
  await app.pressButton(t('setup.addPlace'));
  await app.fillField(t('tour.place'), 'Geiranger');
  await captureState('setup-place');
  await app.goBack();
  await captureState('setup-leave');
}

export async function visitCounter({ app, simulator, captureState }) {
  const { t } = app;
  await app.skipTutorial();
  await app.startCount({ groupSize: 48, name: 'Cruise pier', title: 'Geiranger fjord day' });
  await simulator.pressButton('Volume up', 31);
  await captureState('counter');
  await app.goBack();
  await captureState('start-open-stop');
  await app.pressButton(t('start.continueCount'));
  await simulator.pressButton('Volume up', 17);
  await captureState('counter-complete');
  await app.pressButton(t('counter.save'));

  await app.startCount({ name: 'Flydalsjuvet' });
  await simulator.pressButton('Volume up', 47);
  await app.pressButton(t('counter.save'));
  await captureState('save-short');
  await app.pressButton(t('counter.saveAnyway'));

  await app.startCount({ name: 'Eagle Road' });
  await simulator.pressButton('Volume up', 50);
  await captureState('counter-over');
  await app.pressButton(t('counter.save'));
  await captureState('save-over');
  await app.pressButton(t('counter.keepCounting'));
  await app.getControl('button', t('common.undo')).dblclick();
  await captureState('counter-undo');
  await app.pressButton(t('counter.save'));
  await captureState('start-running');
  await app.getRow('Eagle Road').click();
  await captureState('stop-sheet');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('start.tourMenu'));
  await captureState('tour-menu');
  await app.pressButton(t('common.discard'));
  await captureState('tour-discard');
}

export async function visitCounterExtremes({ app, simulator, captureState }) {
  const { t } = app;
  await app.skipTutorial();
  await app.startCount({ title: LONGEST_TITLE });
  await captureState('counter-no-size');
  await app.pressButton(t('counter.save'));
  await app.startCount({ groupSize: 1 });
  await captureState('counter-one-guest');
  await app.pressButton(t('counter.lateJoiner'));
  await captureState('counter-late-joiner');
  await app.pressButton(t('counter.reset'));
  await captureState('counter-reset');
  await app.pressButton(t('counter.reset'));
  await app.pressButton(t('counter.save'));

  await app.startCount({ groupSize: 12, direction: 'down', name: 'Dalsnibba' });
  await simulator.pressButton('Volume down', 6);
  await app.pressButton(t('counter.lock'));
  await captureState('counter-locked');
  await app.slideToUnlock();
  await simulator.setChecked('Fail writes', true);
  await simulator.pressButton('Volume down');
  await captureState('counter-save-failed');
  await app.goBack();
  await captureState('start-save-failed');
  await simulator.setChecked('Fail writes', false);

  await app.pressButton(t('start.continueCount'));
  await app.pressButton(t('counter.edit'));
  await captureState('counter-edit');
  await app.fillField(t('setup.groupSize'), '999');
  await app.fillField(t('stop.name'), LONGEST_STOP_NAME);
  await app.getControl('radio', t('setup.up')).click();
  await app.pressButton(t('common.done'));
  await simulator.pressButton('Volume up', 300);
  await captureState('counter-999');
  await simulator.pressButton('Volume up', 700);
  await captureState('counter-four-digits');
}
