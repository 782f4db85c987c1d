import { useSyncExternalStore } from 'react';

export const CAMERA_STATES = [
  'granted',
  'not asked',
  'denied',
  'blocked',
  'unavailable',
  'error',
] as const;
export const PHOTO_PERMISSIONS = ['granted', 'denied'] as const;
export const NFC_STATES = ['on', 'off', 'unavailable', 'read error'] as const;

const MAX_LOG_LENGTH = 2000;
/** Kept across a reload, because the database opens at launch. */
const FAIL_READS_KEY = 'failsReads';

export interface DeviceState {
  volumePercent: number;
  camera: (typeof CAMERA_STATES)[number];
  photoPermission: (typeof PHOTO_PERMISSIONS)[number];
  nfc: (typeof NFC_STATES)[number];
  usesWebcam: boolean;
  failsWrites: boolean;
  failsReads: boolean;
  /** Holds every query and write, which shows the loading states. */
  isDatabasePaused: boolean;
  isRotated: boolean;
  isPortraitLocked: boolean;
  log: string[];
}

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

/** The hardware that the simulator's controls change and the stand-ins observe. */
export function createSimulatedDevice() {
  let state: DeviceState = {
    volumePercent: 40,
    camera: 'granted',
    photoPermission: 'granted',
    nfc: 'on',
    usesWebcam: false,
    failsWrites: false,
    failsReads: sessionStorage.getItem(FAIL_READS_KEY) === 'true',
    isDatabasePaused: false,
    isRotated: false,
    isPortraitLocked: false,
    log: [],
  };
  const stateChanges = createChannel<void>();

  function updateState(changes: Partial<DeviceState>): void {
    state = { ...state, ...changes };
    if (changes.failsReads !== undefined) {
      sessionStorage.setItem(FAIL_READS_KEY, String(changes.failsReads));
    }
    stateChanges.emit();
  }

  return {
    getState: () => state,
    updateState,
    appendLog: (message: string) =>
      updateState({ log: [...state.log, message].slice(-MAX_LOG_LENGTH) }),
    stateChanges,
    volumePresses: createChannel<void>(),
    cardReads: createChannel<string>(),
    codeReads: createChannel<string>(),
  };
}

export function useDeviceState<Selected>(
  device: SimulatedDevice,
  select: (state: DeviceState) => Selected,
): Selected {
  return useSyncExternalStore(device.stateChanges.subscribe, () => select(device.getState()));
}

function createChannel<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe: (listener: (payload: Payload) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Returns whether anything listened. */
    emit: (payload: Payload) => {
      listeners.forEach(listener => listener(payload));
      return listeners.size > 0;
    },
  };
}
