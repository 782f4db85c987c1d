import { v4 as generateUuid } from 'uuid';
import { createSqliteRepository } from '../database/sqliteRepository';
import { systemClock } from '../services/Clock';
import type { Services } from '../services/Services';
import { createCamera } from './camera/camera';
import { deviceLocale } from './deviceLocale';
import { createDisplay } from './display';
import { filePicker } from './files/filePicker';
import { fileSystem } from './files/fileSystem';
import { imageResizer } from './files/imageResizer';
import { photoLibrary } from './files/photoLibrary';
import { shareSheet } from './files/shareSheet';
import { zipArchiver } from './files/zipArchiver';
import { createHaptics } from './haptics/haptics';
import { logger } from './logger';
import { createNfcReader } from './nfc/nfcReader';
import { createPermissions } from './permissions';
import { createSettingsCache } from './settingsCache';
import { createSqlDriver } from './sqlite/sqlDriver';
import { createVolumeButtons } from './volume/volumeButtons';

export function createNativeServices(): Services {
  return {
    repository: createSqliteRepository(createSqlDriver()),
    settingsCache: createSettingsCache(logger),
    volumeButtons: createVolumeButtons(logger),
    nfcReader: createNfcReader(logger),
    camera: createCamera(fileSystem, logger),
    haptics: createHaptics(),
    display: createDisplay(),
    permissions: createPermissions(logger),
    fileSystem,
    filePicker,
    photoLibrary,
    imageResizer,
    zipArchiver,
    shareSheet,
    locale: deviceLocale,
    clock: systemClock,
    logger,
    generateId: () => generateUuid(),
  };
}
