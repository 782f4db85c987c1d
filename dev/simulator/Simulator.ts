import type { createBrowserServices } from '../standIns/createBrowserServices';
import type { SimulatedDevice } from '../standIns/simulatedDevice';

/** What the simulator's controls act on. */
export interface Simulator extends Awaited<ReturnType<typeof createBrowserServices>> {
  device: SimulatedDevice;
}

declare global {
  interface WindowEventMap {
    simulatorready: CustomEvent<Simulator>;
  }
}

/** Hands the simulator from the phone frame to the page around it. */
export function publishSimulator(simulator: Simulator): void {
  window.parent.dispatchEvent(new CustomEvent('simulatorready', { detail: simulator }));
}
