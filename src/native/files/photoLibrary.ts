import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { PhotoLibrary } from '../../services/PhotoLibrary';
import { toFilePath } from './fileUri';

function getAssetPath({ uri, fileName }: Asset): string {
  if (uri === undefined) {
    throw new Error(`The picked photo has no uri: fileName=${fileName}`);
  }
  return toFilePath(uri);
}

/** A path can name a missing file, as for an iCloud photo while offline. The resizer rejects it. */
export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    if (maxCount < 1) {
      // The library treats a selectionLimit of 0 as unlimited.
      throw new RangeError(`maxCount must be at least 1: maxCount=${maxCount}`);
    }
    const {
      didCancel,
      errorCode,
      errorMessage,
      assets = [],
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (errorCode !== undefined || assets.length === 0) {
      throw new Error(
        `Picking photos failed: errorCode=${errorCode}, errorMessage=${errorMessage}`,
      );
    }
    // Without the system photo picker, Android opens a file dialog that ignores the limit.
    return { status: 'selected', paths: assets.slice(0, maxCount).map(getAssetPath) };
  },
};
