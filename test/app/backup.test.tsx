import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import { pressAndroidBack, pressButton } from '../renderApp';
import { chooseFile, openArchive, renderSettings } from './helpers/flows';
import { getButton, queryRunningTourCard } from './helpers/queries';
import { failMethod } from './helpers/tours';

async function saveBackup() {
  await pressButton('Save a backup');
  await pressButton('Choose where to save');
}

/** Backs up a phone that has one tour with two photos, and returns the file's bytes. */
async function createBackup(tour) {
  const { filePicker } = await renderSettings([{ ...tour, photoCount: 2 }]);
  await saveBackup();
  await pressButton('Done');
  return filePicker.exportedFiles[0].bytes;
}

async function openBackupOnNewPhone(bytes, fileName = 'backup.zip') {
  const services = await renderSettings();
  await pressButton('Restore a backup');
  await chooseFile(services, fileName, bytes);
  return services;
}

async function restoreToStart() {
  await pressButton('Restore');
  await pressButton('Done');
  await pressButton('Back');
}

describe('saving', () => {
  it('says first that the file holds guest names', async () => {
    await renderSettings();

    await pressButton('Save a backup');

    expect(screen.getByText(/including guest names/)).toBeVisible();
  });

  it('exports one zip file', async () => {
    const { filePicker } = await renderSettings([{}]);

    await saveBackup();

    expect(filePicker.exportedFiles).toMatchObject([{ name: expect.stringMatching(/\.zip$/) }]);
  });

  it('shows the date of the last backup', async () => {
    await createBackup();

    expect(screen.getByText('Last saved 12 June 2027')).toBeVisible();
  });

  it('claims no backup when the picker is cancelled', async () => {
    const { filePicker } = await renderSettings([{}]);
    filePicker.exportFile.mockResolvedValue(false);

    await saveBackup();
    await pressButton('Cancel');

    expect(screen.getByText('Not saved yet')).toBeVisible();
  });

  it('reports a failure', async () => {
    const { filePicker } = await renderSettings([{}]);
    failMethod(filePicker, 'exportFile');

    await saveBackup();

    expect(screen.getByText('Could not save the backup')).toBeVisible();
  });

  it('keeps its progress in view on Android back', async () => {
    const { zipArchiver } = await renderSettings([{}]);
    jest.spyOn(zipArchiver, 'createZip').mockReturnValue(new Promise(() => {}));
    await saveBackup();

    await pressAndroidBack();

    expect(screen.getByRole('progressbar', { name: 'Packing your tours' })).toBeVisible();
  });
});

describe('restoring', () => {
  it('says what it will add', async () => {
    await openBackupOnNewPhone(await createBackup());

    expect(screen.getByText('This adds 1 tour and 2 photos.')).toBeVisible();
  });

  it('leaves nothing behind when it is cancelled', async () => {
    const { repository, fileSystem } = await openBackupOnNewPhone(await createBackup());

    await pressButton('Cancel');

    expect(await repository.countArchivedTours()).toBe(0);
    expect(fileSystem.files.size).toBe(0);
  });

  it('lists an archived tour without a restart', async () => {
    await openBackupOnNewPhone(await createBackup());

    await restoreToStart();
    await openArchive();

    expect(getButton('Fjord walk')).toBeVisible();
  });

  it('shows a running tour on Start', async () => {
    await openBackupOnNewPhone(await createBackup({ isRunning: true }));

    await restoreToStart();

    expect(queryRunningTourCard()).toHaveTextContent(/Fjord walk/);
  });

  it('has nothing to add the second time', async () => {
    const bytes = await createBackup();
    const services = await openBackupOnNewPhone(bytes);
    await pressButton('Restore');
    await pressButton('Done');

    await pressButton('Restore a backup');
    await chooseFile(services, 'backup.zip', bytes);

    expect(screen.getByText('There is nothing to add.')).toBeVisible();
  });

  it.each([
    ['a foreign file', 'notes.txt', strToU8('Light rain'), /not a Tutti backup/],
    ['a truncated zip', 'backup.zip', strToU8('PK'), /damaged or incomplete/],
    [
      'a newer format',
      'backup.zip',
      zipSync({ 'manifest.json': strToU8('{"format":"tutti-backup","version":2}') }),
      /newer version of Tutti/,
    ],
  ])('names the cause when it refuses %s', async (_cause, fileName, bytes, expectedMessage) => {
    await openBackupOnNewPhone(bytes, fileName);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});
