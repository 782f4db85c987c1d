import { imageResizerModule } from '../../../test/native/imageResizerMock';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => {
  const { NativeModules } = jest.requireActual('react-native');
  const mock = jest.requireActual('../../../test/native/imageResizerMock');
  NativeModules.ImageResizer = mock.imageResizerModule;
  return jest.requireActual('@bam.tech/react-native-image-resizer');
});

function resizeImage(fileName) {
  return imageResizer.resizeImage(`/cache/${fileName}`, { maxSidePixels: 1600, jpegQuality: 70 });
}

it.each([
  ['landscape.jpg', 1600, 1200],
  ['portrait 1.jpg', 1200, 1600],
])('scales %s to %d x %d', async (fileName, width, height) => {
  await expect(resizeImage(fileName)).resolves.toEqual({
    path: '/cache/resized.jpg',
    width,
    height,
    bytes: 250_000,
  });
});

it('does not scale a small image up', async () => {
  await expect(resizeImage('small.png')).resolves.toMatchObject({ width: 640, height: 480 });
});

it('writes a JPEG of the given quality without metadata', async () => {
  await resizeImage('small.png');

  expect(imageResizerModule.lastOutput).toEqual({
    format: 'JPEG',
    quality: 70,
    rotation: 0,
    keepMeta: false,
  });
});

it('rejects for a missing file', async () => {
  await expect(resizeImage('missing.jpg')).rejects.toThrow('Unable to load source image');
});
