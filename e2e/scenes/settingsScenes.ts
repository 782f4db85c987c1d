import { createFile } from '../support/files';

export async function visitSettings({ app, simulator, captureState }) {
  const { t, page } = app;
  const chooseBackup = async file => {
    await app.getRow(t('backup.restore')).click();
    await app.chooseFile(app.getControl('button', t('import.chooseFile')), file);
  };
  await simulator.loadSampleTours();
  await app.pressButton(t('settings.title'));
  await captureState('settings');
  await app.getRow(t('settings.language')).click();
  await captureState('language');
  await app.pressButton(t('common.cancel'));

  await app.getRow(t('backup.save')).click();
  await captureState('backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton(t('backup.chooseLocation')),
  ]);
  await captureState('backup-saved');
  await app.pressButton(t('common.done'));
  await chooseBackup(createFile('notes.txt', 'text'));
  await captureState('restore-error');

  await simulator.eraseData();
  await app.skipTutorial();
  await app.pressButton(t('settings.title'));
  await chooseBackup(await download.path());
  await app.getControl('button', t('backup.confirmRestore')).waitFor();
  await captureState('restore-plan');
  await simulator.setChecked('Pause database', true);
  await app.pressButton(t('backup.confirmRestore'));
  await captureState('restore-progress');
  await simulator.setChecked('Pause database', false);
  await app.getText(t('backup.restoredMessage')).waitFor();
  await captureState('restore-done');
  await app.pressButton(t('common.done'));
  await app.goBack();
  await app.getRow('Geiranger').waitFor();
  await simulator.setChecked('Pause database', true);
  await app.getRow('Geiranger').click();
  await captureState('tour-loading');
}
