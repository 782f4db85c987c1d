export type CameraPermission =
  | 'granted'
  /** Not granted, and a request may still show the system's dialog. */
  | 'denied'
  /** Only the system settings can grant it. */
  | 'blocked'
  /** The device has no camera. */
  | 'unavailable';

export interface Permissions {
  /** Shows no dialog. Android reports a blocked permission as `denied` here. */
  checkCamera: () => Promise<CameraPermission>;
  requestCamera: () => Promise<CameraPermission>;
  openAppSettings: () => void;
}
