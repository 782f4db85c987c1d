import { createFile, createGuestList } from '../support/files';

export async function visitIdentifiedCount({ app, simulator, captureState }) {
  const { t } = app;
  const guestList = createGuestList(48);
  await app.skipTutorial();
  await app.startCount({ name: 'Dalsnibba', mode: 'identified', guestList });
  await app.pressButton(t('scanner.title'));
  await captureState('scanner');
  await simulator.showCodes(...guestList.codes.slice(4));
  await captureState('scanner-new');
  await simulator.showCodes('990021');
  await captureState('scanner-unknown');
  await app.pressButton(t('notice.assign'));
  await captureState('assign');
  await app.getRow(guestList.names[0]).click();
  await captureState('assign-sheet');
  await app.pressButton(t('common.cancel'));
  await app.goBack();
  await simulator.showCodes(guestList.codes[4]);
  await app.pressButton(t('common.done'));
  await captureState('counter-duplicate');
  await simulator.readCards('04FF0E6A219C77');
  await captureState('counter-unknown');

  await app.getRow(t('counter.whoIsMissing')).click();
  await app.getRow(guestList.names[2]).click();
  await captureState('guest-sheet');
  await app.pressButton(t('guests.sittingOut'));
  await captureState('guests');
  await app.goBack();
  await simulator.readCards('04FF0E6A219C77');
  await simulator.pressButton('Volume up', 3);
  await captureState('counter-unverified');
  await app.getRow(t('counter.whoIsMissing')).click();
  await app.fillField(t('guests.search'), '9c77');
  await app.getControl('tab', `${t('guests.status.present')} 1`).click();
  await captureState('guests-search');
  await app.getRow(t('guests.lateJoiner')).click();
  await app.pressButton(t('guests.remove'));
  await captureState('guest-removal');
}

export async function visitReaderStates({ app, simulator, captureState }) {
  const { t } = app;
  await app.skipTutorial();
  await app.startCount({ groupSize: 1, mode: 'identified' });
  for (const state of ['off', 'read error', 'unavailable']) {
    await simulator.selectState('NFC', state);
    await captureState(`nfc-${state}`);
  }
  for (const state of ['denied', 'unavailable', 'error', 'not asked']) {
    await simulator.selectState('Camera permission', state);
    await app.pressButton(t('scanner.title'));
    await captureState(`camera-${state}`);
    await app.goBack();
  }
  await app.pressButton(t('scanner.title'));
  await app.getControl('switch', t('scanner.torch')).click();
  await simulator.showCodes('004417');
  await captureState('scanner-complete');
}

export async function visitGuestImport({ app, simulator, captureState }) {
  const { t } = app;
  const chooseFile = file => app.chooseFile(app.getRow(t('import.chooseFile')), file);
  await simulator.loadSampleTours();
  await app.startCount({ mode: 'identified' });
  await app.getRow(t('counter.whoIsMissing')).click();
  await captureState('guests-empty');
  await app.pressButton(t('import.title'));
  await captureState('import');
  await chooseFile(createFile('manifest.xlsx', 'PK\x03\x04'));
  await captureState('import-error');
  await app.getRow(t('import.reuseTour')).click();
  await captureState('import-earlier-tour');
  await app.pressButton(t('common.cancel'));
  await chooseFile(
    createGuestList(998, ['Maximiliane Freifrau von Hohenstein-Waldburg,004418,']).file,
  );
  await captureState('import-preview');
  await app.getRow(t('import.key')).click();
  await captureState('import-columns');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('import.add', { count: 999 }));
  await captureState('guests-999');
}
