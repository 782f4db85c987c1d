import { setUpDevice } from '../../../test/device';
import RNFS, {
  createAppDirectories,
  createFile,
  deleteAppDirectories,
} from '../../../test/native/fsMock';
import { fileSystem } from './fileSystem';

jest.mock('react-native-fs', () => jest.requireActual('../../../test/native/fsMock'));

const UUID = '3f2b8c1e-7a4d-4e69-9c05-b1d2e3f4a5b6';
const TEXT_PATH = `${RNFS.CachesDirectoryPath}/tours.txt`;

beforeEach(createAppDirectories);
afterEach(deleteAppDirectories);

it('reads back the text that it wrote', async () => {
  await fileSystem.writeText(TEXT_PATH, 'Bjørn Ødegård 🚌');

  await expect(fileSystem.readText(TEXT_PATH)).resolves.toBe('Bjørn Ødegård 🚌');
});

it('writes a lone surrogate as the replacement character', async () => {
  await fileSystem.writeText(TEXT_PATH, 'Bus \ud83d');

  await expect(fileSystem.readText(TEXT_PATH)).resolves.toBe('Bus \ufffd');
});

it('reads bytes that are not UTF-8', async () => {
  const path = await createFile('Caches/list.csv', Uint8Array.of(0xff, 0xfe, 0x00, 0xe4));

  const bytes = await fileSystem.readBytes(path);

  expect([...bytes]).toEqual([0xff, 0xfe, 0x00, 0xe4]);
});

it('reports the size of a file in bytes', async () => {
  const path = await createFile('Caches/list.csv', 'Bjørn');

  await expect(fileSystem.getFileSize(path)).resolves.toBe(6);
});

it('reports the free space', async () => {
  await expect(fileSystem.getFreeBytes()).resolves.toBe(5e9);
});

it('lists a copied file by name', async () => {
  const sourcePath = await createFile('Caches/resized.jpg');

  await fileSystem.copyFile(sourcePath, `${fileSystem.documentDirectory}/1.jpg`);

  await expect(fileSystem.listDirectory(fileSystem.documentDirectory)).resolves.toEqual(['1.jpg']);
});

it('excludes a new directory from the system backup', async () => {
  const path = `${fileSystem.documentDirectory}/photos`;

  await fileSystem.createDirectory(path);

  expect(RNFS.mkdir).toHaveBeenCalledWith(path, { NSURLIsExcludedFromBackupKey: true });
});

it('resolves when it deletes a missing path', async () => {
  await expect(fileSystem.deletePath(TEXT_PATH)).resolves.toBeUndefined();
});

describe('deleteTemporaryFiles', () => {
  it.each([
    ['android', 'Caches/ckcap8127.jpg'],
    ['android', `Caches/rn_image_picker_lib_temp_${UUID}.png`],
    ['android', `Caches/${UUID}.JPEG`],
    ['android', `Caches/${UUID}/document`],
    ['ios', 'Caches/app.tutti.headcount/com.tesla.react-native-camera-kit/1.jpg'],
    ['ios', `Caches/${UUID.toUpperCase()}.jpg`],
    ['ios', `tmp/${UUID}.jpg`],
    ['ios', 'tmp/app.tutti.headcount-Inbox/guests.csv'],
  ])('on %s, deletes %s', async (platform, relativePath) => {
    setUpDevice(platform);
    const path = await createFile(relativePath);

    await fileSystem.deleteTemporaryFiles();

    await expect(fileSystem.pathExists(path)).resolves.toBe(false);
  });

  it.each([
    ['android', 'Caches/image_cache/1.cnt'],
    ['android', `Documents/${UUID}.jpg`],
    ['ios', 'Caches/app.tutti.headcount/Cache.db'],
    ['ios', `Documents/${UUID}.jpg`],
  ])('on %s, keeps %s', async (platform, relativePath) => {
    setUpDevice(platform);
    const path = await createFile(relativePath);

    await fileSystem.deleteTemporaryFiles();

    await expect(fileSystem.pathExists(path)).resolves.toBe(true);
  });
});
