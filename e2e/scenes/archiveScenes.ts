import { createFile } from '../support/files';

export async function visitArchive({ app, simulator, captureState }) {
  const { t } = app;
  await app.skipTutorial();
  await app.openArchive();
  await captureState('archive-empty');
  await simulator.loadSampleTours();
  await app.getRow('Geiranger').waitFor();
  await captureState('start-latest-tours');
  await app.openArchive();
  await captureState('archive');
  await app.swipeAcross(app.getRow('Briksdal'), 0.95, 0.05);
  await app.swipeAcross(app.getRow('Flåm'), 0.8, 0.45);
  await captureState('archive-swipe');
  await app.pressButton(t('archive.shareAll'));
  await captureState('share-choice');
  await simulator.setChecked('Fail reads', true);
  await app.pressButton(t('share.textOnly'));
  await captureState('share-error');
  await app.pressButton(t('common.close'));
  await app.getRow('Geiranger').click();
  await captureState('tour-error');
  await app.page.reload();
  await app.getText(t('errors.databaseTitle')).waitFor();
  await captureState('database-error');
}

export async function visitTourDetail({ app, simulator, captureState }) {
  const { t } = app;
  await simulator.loadSampleTours();
  await app.getRow('Geiranger').click();
  await captureState('tour');
  await app.pressButton(t('detail.edit'));
  await captureState('tour-edit');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('photos.add'));
  await captureState('photo-source');
  await app.chooseFile(
    app.getControl('button', t('photos.choose')),
    createFile('broken.jpg', 'text'),
  );
  await captureState('photo-error');
  await app.pressButton(t('photos.add'));
  await app.pressButton(t('photos.take'));
  await captureState('photo-camera');
  await app.pressButton(t('photos.take'));
  await app.pressButton(t('photos.add'));
  await captureState('photo-limit');
  await app.pressButton(t('photos.photo', { number: 2 }));
  await captureState('photo-viewer');
  await app.pressButton(t('photos.remove'));
  await captureState('photo-removal');
  await app.pressButton(t('photos.confirmRemove'));

  await app.goBack();
  await app.startCount({ title: 'Bryggen walk' });
  await app.goBack();
  await app.openArchive();
  await app.getRow('Flåm').click();
  await app.pressButton(t('detail.resume'));
  await captureState('resume-blocked');
}
