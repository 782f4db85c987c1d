import type { ComponentType, Ref } from 'react';

export interface CodeScannerViewProps {
  isTorchOn: boolean;
  /** Zooms in, so that a small code is read from a distance at which the lens can focus. */
  isCloseUp: boolean;
  /** Called once per presentation of a code, with its raw payload. */
  onRead: (payload: string) => void;
  onError: (error: Error) => void;
}

export interface PhotoCameraHandle {
  /** Resolves with the path of a temporary image file, which the caller deletes. */
  capturePhoto: () => Promise<string>;
}

export interface PhotoCameraViewProps {
  ref: Ref<PhotoCameraHandle>;
  onError: (error: Error) => void;
}

/** Both views fill their parent. Mount them only while the camera permission is granted. */
export interface Camera {
  CodeScannerView: ComponentType<CodeScannerViewProps>;
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
}
