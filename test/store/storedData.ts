import { inspectBackup, restoreBackup, saveBackup } from '../../src/store/thunks/backupThunks';

/** Resolves with every tour that has a row, also a deleted one, oldest first. */
export async function loadStoredRecords({ sqlDriver, repository }) {
  const rows = await sqlDriver.queryRows('SELECT id FROM tours ORDER BY startedAt, title, id');
  return Promise.all(rows.map(({ id }) => repository.loadTourRecord(id)));
}

/** Resolves with the stored tours, each photo with its file's content instead of its path. */
export async function loadRecordsWithPhotoContent(services) {
  const { files, documentDirectory } = services.fileSystem;
  const records = await loadStoredRecords(services);
  return records.map(record => ({
    ...record,
    photos: record.photos.map(({ filePath, ...photo }) => ({
      ...photo,
      content: [...files.get(`${documentDirectory}/${filePath}`)],
    })),
  }));
}

export function listFilePaths({ fileSystem }) {
  return [...fileSystem.files.keys()];
}

/** Returns the function that lets writes succeed again. */
export function failWrites({ sqlDriver }) {
  const spy = jest.spyOn(sqlDriver, 'executeBatch').mockRejectedValue(new Error('SQLITE_FULL'));
  return () => spy.mockRestore();
}

/** Resolves with the name and bytes of the exported file. */
export async function exportBackup({ dispatch, services }) {
  await dispatch(saveBackup(jest.fn()));
  return services.filePicker.exportedFiles.at(-1);
}

export function inspectFile({ dispatch, services }, file) {
  return dispatch(inspectBackup(services.filePicker.setPickedFile(file), jest.fn()));
}

export async function restoreFile(app, file) {
  await app.dispatch(restoreBackup(await inspectFile(app, file), jest.fn()));
}
