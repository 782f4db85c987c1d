import type { CameraPermission } from '../../src/services/Permissions';
import type { Services } from '../../src/services/Services';
import { getFileName } from './memoryFileSystem';
import type { DeviceState, SimulatedDevice } from './simulatedDevice';
import { createSimulatedNfcReader } from './simulatedNfcReader';

const CAMERA_PERMISSIONS: Record<DeviceState['camera'], CameraPermission> = {
  granted: 'granted',
  'not asked': 'denied',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'unavailable',
  error: 'granted',
};
/** The time that the simulated guide takes to allow the camera. */
const PERMISSION_DIALOG_MS = 1500;

/** The services whose whole effect is an entry in the device log or a simulator control. */
export function createSimulatedHardware(device: SimulatedDevice) {
  const checkCamera = () => Promise.resolve(CAMERA_PERMISSIONS[device.getState().camera]);
  return {
    volumeButtons: { subscribe: device.volumePresses.subscribe },
    nfcReader: createSimulatedNfcReader(device),
    haptics: { playPattern: pattern => device.appendLog(`Vibration: ${pattern}`) },
    display: {
      setKeepAwake: isEnabled => device.appendLog(`Keep-awake: ${isEnabled ? 'on' : 'off'}`),
      setPortraitLock(isPortraitLocked) {
        device.updateState({ isPortraitLocked });
        device.appendLog(`Orientation: ${isPortraitLocked ? 'locked to portrait' : 'unlocked'}`);
      },
      setNativeTheme: () => undefined,
      setSystemBarStyle: () => undefined,
    },
    permissions: {
      checkCamera,
      async requestCamera() {
        if (device.getState().camera === 'not asked') {
          device.appendLog('Asked for camera access');
          await new Promise(resolve => setTimeout(resolve, PERMISSION_DIALOG_MS));
          device.updateState({ camera: 'granted' });
        }
        return checkCamera();
      },
      openAppSettings: () => device.appendLog('Opened the app settings'),
    },
    shareSheet: {
      shareContent({ text, filePaths }) {
        const fileLines = filePaths.map(path => `File: ${getFileName(path)}`);
        device.appendLog(['Shared:', text, ...fileLines].filter(Boolean).join('\n'));
        return Promise.resolve();
      },
    },
    logger: { logError: (message, cause) => device.appendLog(`${message} (${String(cause)})`) },
  } satisfies Partial<Services>;
}
