import { insertSampleTours } from '../sampleData/insertSampleTours';
import {
  CAMERA_STATES,
  NFC_STATES,
  PHOTO_PERMISSIONS,
  useDeviceState,
  type SimulatedDevice,
} from '../standIns/simulatedDevice';
import { DeviceCheckbox, DeviceSelect } from './controls';
import { ReaderControls } from './ReaderControls';
import type { Simulator } from './Simulator';
import './simulator.css';
import { VolumeControls } from './VolumeControls';

export function SimulatorPanel({ simulator }: { simulator: Simulator }) {
  const { device, services, fileSystem, persistence } = simulator;

  async function loadSampleTours() {
    await insertSampleTours(services, fileSystem);
    await services.repository.saveSettings({
      ...(await services.repository.loadSettings()),
      tutorialDone: true,
    });
    await persistence.saveSnapshot();
  }

  function restartAfter(operation: () => Promise<void>) {
    operation().then(
      () => location.reload(),
      (error: unknown) => services.logger.logError('Could not change the stored data', error),
    );
  }

  return (
    <aside className="simulator" aria-label="Simulator controls">
      <h1>Device simulator</h1>
      <VolumeControls device={device} />
      <ReaderControls device={device} />
      <section>
        <h2>Phone</h2>
        <DeviceSelect
          device={device}
          field="camera"
          label="Camera permission"
          options={CAMERA_STATES}
        />
        <DeviceSelect
          device={device}
          field="photoPermission"
          label="Photo permission"
          options={PHOTO_PERMISSIONS}
        />
        <DeviceSelect device={device} field="nfc" label="NFC" options={NFC_STATES} />
        <div className="buttons">
          <DeviceCheckbox device={device} field="failsWrites" label="Fail writes" />
          <DeviceCheckbox device={device} field="failsReads" label="Fail reads" />
          <DeviceCheckbox device={device} field="isDatabasePaused" label="Pause database" />
        </div>
        <div className="buttons">
          <button onClick={() => restartAfter(loadSampleTours)}>Load sample tours</button>
          <button onClick={() => restartAfter(persistence.eraseData)}>Erase data</button>
          <button onClick={() => device.updateState({ isRotated: !device.getState().isRotated })}>
            Rotate
          </button>
        </div>
      </section>
      <DeviceLog device={device} />
    </aside>
  );
}

function DeviceLog({ device }: { device: SimulatedDevice }) {
  const log = useDeviceState(device, state => state.log);
  return (
    <section className="log-section">
      <h2>Device log</h2>
      <div className="log" role="log" aria-label="Device log" tabIndex={0}>
        {log.join('\n')}
      </div>
    </section>
  );
}
