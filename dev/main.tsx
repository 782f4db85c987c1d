import { createRoot } from 'react-dom/client';
import { App } from '../App';
import './app.css';
import { FoldedSimulator } from './simulator/FoldedSimulator';
import { FramedPreview } from './simulator/FramedPreview';
import { publishSimulator } from './simulator/Simulator';
import { createBrowserServices } from './standIns/createBrowserServices';
import { createSimulatedDevice } from './standIns/simulatedDevice';

function createRootAt(elementId: string) {
  const element = document.getElementById(elementId);
  if (element === null) {
    throw new Error(`Element not found: elementId=${elementId}`);
  }
  return createRoot(element);
}

const isInPhoneFrame = new URLSearchParams(location.search).has('framed');
const isWideWindow = matchMedia('(min-width: 900px) and (min-height: 560px)').matches;

if (isWideWindow && !isInPhoneFrame) {
  createRootAt('simulator').render(<FramedPreview />);
} else {
  const device = createSimulatedDevice();
  const simulator = { device, ...(await createBrowserServices(device)) };
  createRootAt('app').render(<App services={simulator.services} />);
  if (isInPhoneFrame) {
    publishSimulator(simulator);
  } else {
    createRootAt('simulator').render(<FoldedSimulator simulator={simulator} />);
  }
}
