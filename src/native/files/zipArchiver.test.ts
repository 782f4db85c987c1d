import { appendFile } from 'node:fs/promises';
import { getUncompressedSize, unzip, zip } from 'react-native-zip-archive';
import {
  createAppDirectories,
  createFile,
  deleteAppDirectories,
} from '../../../test/native/fsMock';
import { fileSystem } from './fileSystem';
import { zipArchiver } from './zipArchiver';

jest.mock('react-native-fs', () => jest.requireActual('../../../test/native/fsMock'));
jest.mock('react-native-zip-archive', () => ({
  zip: jest.fn(),
  unzip: jest.fn(),
  getUncompressedSize: jest.fn(),
}));

beforeEach(createAppDirectories);
afterEach(deleteAppDirectories);

it('replaces an archive to which the library would append', async () => {
  zip.mockImplementationOnce((_sourceDirectory, path) => appendFile(path, 'new entries'));
  const zipPath = await createFile('Caches/backup.zip', 'old entries');

  await zipArchiver.createZip(fileSystem.documentDirectory, zipPath);

  await expect(fileSystem.readText(zipPath)).resolves.toBe('new entries');
});

it('rejects when the library refuses an entry outside the target directory', async () => {
  const error = Object.assign(new Error('Zip Path Traversal'), { code: 'ERR_UNSAFE_PATH' });
  unzip.mockRejectedValueOnce(error);

  await expect(zipArchiver.extractZip('/cache/document', '/cache/restore')).rejects.toBe(error);
});

it('reports the uncompressed size', async () => {
  getUncompressedSize.mockResolvedValueOnce(4096);

  await expect(zipArchiver.getUncompressedBytes('/cache/document')).resolves.toBe(4096);
});
