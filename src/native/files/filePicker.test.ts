import { keepLocalCopy, pick, saveDocuments } from '../../../test/native/documentPickerMock';
import { filePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('../../../test/native/documentPickerMock'),
);

describe('pickFile', () => {
  it('describes the picked file', async () => {
    await expect(filePicker.pickFile()).resolves.toMatchObject({
      name: 'Gäste 12/06.csv',
      sizeBytes: 812,
    });
  });

  it('resolves with null when the user cancels', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    await expect(filePicker.pickFile()).resolves.toBeNull();
  });

  it('rejects for another failure', async () => {
    pick.mockRejectedValueOnce(Object.assign(new Error('Busy'), { code: 'ASYNC_OP_IN_PROGRESS' }));

    await expect(filePicker.pickFile()).rejects.toThrow('Busy');
  });

  it('copies the file to the cache under a fixed name', async () => {
    const file = await filePicker.pickFile();

    await expect(file.copyToCache()).resolves.toBe('/cachesDirectory/copy 1/document');
  });

  it('rejects a copy that resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'ENOSPC' }]);
    const file = await filePicker.pickFile();

    await expect(file.copyToCache()).rejects.toThrow('copyError=ENOSPC');
  });
});

describe('exportFile', () => {
  const exportBackup = () => filePicker.exportFile('/cache/Tutti backup.zip', 'application/zip');

  it('offers a copy under the name of the file', async () => {
    await exportBackup();

    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/Tutti%20backup.zip'],
      fileName: 'Tutti backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('resolves with true when the file is saved', async () => {
    await expect(exportBackup()).resolves.toBe(true);
  });

  it('resolves with false when the user cancels', async () => {
    saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    await expect(exportBackup()).resolves.toBe(false);
  });

  it('rejects a save that resolves with an error', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: 'ENOSPC' }]);

    await expect(exportBackup()).rejects.toThrow('error=ENOSPC');
  });
});
