import type { SqlDriver } from '../../src/database/SqlDriver';
import { waitForDelay } from '../../src/lib/timing';
import type { SimulatedDevice } from './simulatedDevice';

const PAUSE_POLL_INTERVAL_MS = 50;

/** Makes `driver` pause and fail as the simulator's checkboxes say. */
export function addSimulatedFaults(
  driver: SqlDriver,
  device: SimulatedDevice,
  onCommit: () => void,
): SqlDriver {
  async function simulateFault(fault: 'failsReads' | 'failsWrites'): Promise<void> {
    while (device.getState().isDatabasePaused) {
      await waitForDelay(PAUSE_POLL_INTERVAL_MS);
    }
    if (device.getState()[fault]) {
      throw new Error(`Simulated fault: ${fault}=true`);
    }
  }

  return {
    open: driver.open,
    async queryRows(sql, parameters) {
      await simulateFault('failsReads');
      return driver.queryRows(sql, parameters);
    },
    async executeBatch(statements) {
      await simulateFault('failsWrites');
      await driver.executeBatch(statements);
      onCommit();
    },
  };
}
