import type { Camera } from '../../services/Camera';
import type { FileSystem } from '../../services/FileSystem';
import type { Logger } from '../../services/Logger';
import { createCodeScannerView } from './CodeScannerView';
import { createPhotoCameraView } from './PhotoCameraView';

export function createCamera(fileSystem: FileSystem, logger: Logger): Camera {
  return {
    CodeScannerView: createCodeScannerView(),
    PhotoCameraView: createPhotoCameraView(fileSystem, logger),
  };
}
