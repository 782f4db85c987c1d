import type { NfcReader, NfcStatus } from '../../src/services/NfcReader';
import type { DeviceState, SimulatedDevice } from './simulatedDevice';

const STATUSES: Record<DeviceState['nfc'], NfcStatus> = {
  on: 'listening',
  off: 'disabled',
  unavailable: 'unavailable',
  'read error': 'error',
};

/** Behaves as Android's reader does: it listens as soon as a session opens. */
export function createSimulatedNfcReader(device: SimulatedDevice): NfcReader {
  return {
    openSession({ onRead, onStatusChange }) {
      let isPaused = false;
      let status: NfcStatus | undefined;

      function updateStatus() {
        const hardwareStatus = STATUSES[device.getState().nfc];
        const nextStatus = isPaused && hardwareStatus === 'listening' ? 'paused' : hardwareStatus;
        if (nextStatus !== status) {
          status = nextStatus;
          onStatusChange(status);
        }
      }

      function setPaused(nextIsPaused: boolean) {
        isPaused = nextIsPaused;
        updateStatus();
      }

      const unsubscribeState = device.stateChanges.subscribe(updateStatus);
      const unsubscribeReads = device.cardReads.subscribe(uid => {
        if (status === 'listening') {
          onRead(uid);
        }
      });
      updateStatus();

      return {
        resume() {
          device.updateState({ nfc: 'on' });
          setPaused(false);
        },
        pause: () => setPaused(true),
        setSheetMessage: () => undefined,
        close() {
          unsubscribeState();
          unsubscribeReads();
        },
      };
    },
    openSettings: () => device.appendLog('Opened the NFC settings'),
  };
}
