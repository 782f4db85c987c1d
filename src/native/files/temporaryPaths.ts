import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

const CACHE_ENTRY_PATTERNS = [
  // A directory of the document picker, or a file of the resizer.
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.jpe?g)?$/i,
  // The camera on Android.
  /^ckcap.*\.jpg$/,
  // The photo picker on Android.
  /^rn_image_picker_lib_temp_/,
];

/** Lies in the cache subdirectory that is named after the bundle identifier. */
const IOS_CAMERA_DIRECTORY_NAME = 'com.tesla.react-native-camera-kit';

/** Returns the paths at which the libraries leave files. Some of them may not exist. */
export async function listTemporaryPaths(): Promise<string[]> {
  const cacheEntries = await RNFS.readDir(RNFS.CachesDirectoryPath);
  const cachePaths = cacheEntries
    .filter(entry => CACHE_ENTRY_PATTERNS.some(pattern => pattern.test(entry.name)))
    .map(entry => entry.path);
  if (Platform.OS === 'android') {
    return cachePaths;
  }

  const cameraPaths = cacheEntries
    .filter(entry => entry.isDirectory())
    .map(entry => `${entry.path}/${IOS_CAMERA_DIRECTORY_NAME}`);
  // Both pickers copy into this directory, which only on iOS is separate from the cache.
  const pickerEntries = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
  return [...cachePaths, ...cameraPaths, ...pickerEntries.map(entry => entry.path)];
}
