import type { TourRepository } from '../database/TourRepository';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { Display } from './Display';
import type { FilePicker } from './FilePicker';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { ImageResizer } from './ImageResizer';
import type { Logger } from './Logger';
import type { NfcReader } from './NfcReader';
import type { Permissions } from './Permissions';
import type { PhotoLibrary } from './PhotoLibrary';
import type { SettingsCache } from './SettingsCache';
import type { ShareSheet } from './ShareSheet';
import type { VolumeButtons } from './VolumeButtons';
import type { ZipArchiver } from './ZipArchiver';

/** Everything that the app needs from the device. The entry point creates it. */
export interface Services {
  repository: TourRepository;
  settingsCache: SettingsCache;
  volumeButtons: VolumeButtons;
  nfcReader: NfcReader;
  camera: Camera;
  haptics: Haptics;
  display: Display;
  permissions: Permissions;
  fileSystem: FileSystem;
  filePicker: FilePicker;
  photoLibrary: PhotoLibrary;
  imageResizer: ImageResizer;
  zipArchiver: ZipArchiver;
  shareSheet: ShareSheet;
  locale: DeviceLocale;
  clock: Clock;
  logger: Logger;
  /** Returns a new UUID. */
  generateId: () => string;
}
