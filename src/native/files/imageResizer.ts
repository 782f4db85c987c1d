import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../../services/ImageResizer';
import { toFileUri } from './fileUri';

const ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
/** Metadata can hold the GPS position. */
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(sourcePath, { maxSidePixels, jpegQuality }) {
    const { path, width, height, size } = await NativeImageResizer.createResizedImage(
      toFileUri(sourcePath),
      maxSidePixels,
      maxSidePixels,
      'JPEG',
      jpegQuality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { path, width, height, bytes: size };
  },
};
