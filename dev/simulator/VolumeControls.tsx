import { useDeviceState, type SimulatedDevice } from '../standIns/simulatedDevice';

const VOLUME_STEP_PERCENT = 10;

export function VolumeControls({ device }: { device: SimulatedDevice }) {
  const volumePercent = useDeviceState(device, state => state.volumePercent);

  /** The volume changes only when the app does not take the press. */
  function pressButton(direction: 1 | -1) {
    if (!device.volumePresses.emit()) {
      const nextPercent = volumePercent + direction * VOLUME_STEP_PERCENT;
      device.updateState({ volumePercent: Math.min(Math.max(nextPercent, 0), 100) });
    }
  }

  return (
    <section>
      <h2>System volume {volumePercent}%</h2>
      <div className="buttons">
        <button onClick={() => pressButton(1)}>Volume up</button>
        <button onClick={() => pressButton(-1)}>Volume down</button>
      </div>
    </section>
  );
}
