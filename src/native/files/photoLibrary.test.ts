import { launchImageLibrary } from 'react-native-image-picker';
import { photoLibrary } from './photoLibrary';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const ASSETS = [{ uri: 'file:///cache/a%201.jpg' }, { uri: 'file:///cache/b.jpg' }];

it.each([
  [{ assets: ASSETS }, { status: 'selected', paths: ['/cache/a 1.jpg', '/cache/b.jpg'] }],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
])('maps the response %j', async (response, expected) => {
  launchImageLibrary.mockResolvedValueOnce(response);

  await expect(photoLibrary.pickPhotos(4)).resolves.toEqual(expected);
});

it.each([
  [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'Unsupported file type'],
  [{ assets: [] }, 'Picking photos failed'],
  [{ assets: [{ fileName: 'a.jpg' }] }, 'has no uri'],
])('rejects the response %j', async (response, expectedMessage) => {
  launchImageLibrary.mockResolvedValueOnce(response);

  await expect(photoLibrary.pickPhotos(4)).rejects.toThrow(expectedMessage);
});

it('returns at most maxCount photos', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: ASSETS });

  await expect(photoLibrary.pickPhotos(1)).resolves.toMatchObject({ paths: ['/cache/a 1.jpg'] });
});

it('rejects a maxCount of 0, which the library treats as unlimited', async () => {
  await expect(photoLibrary.pickPhotos(0)).rejects.toThrow('maxCount=0');
});
