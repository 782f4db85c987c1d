import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Logger } from '../services/Logger';
import type { CameraPermission, Permissions } from '../services/Permissions';

function toCameraPermission(status: PermissionStatus): CameraPermission {
  return status === 'limited' ? 'granted' : status;
}

export function createPermissions(logger: Logger): Permissions {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

  return {
    checkCamera: async () => toCameraPermission(await check(permission)),
    requestCamera: async () => toCameraPermission(await request(permission)),
    openAppSettings() {
      openSettings('application').catch(error =>
        logger.logError('Opening the app settings failed', error),
      );
    },
  };
}
