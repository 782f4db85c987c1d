import { useEffect, useState } from 'react';
import type { Simulator } from './Simulator';
import { SimulatorPanel } from './SimulatorPanel';

/** The app in a phone frame beside the simulator. The iframe keeps its window phone-sized. */
export function FramedPreview() {
  const [simulator, setSimulator] = useState<Simulator | null>(null);
  const [isLandscape, setIsLandscape] = useState(false);

  useEffect(() => {
    const handleReady = (event: CustomEvent<Simulator>) => setSimulator(event.detail);
    window.addEventListener('simulatorready', handleReady);
    return () => window.removeEventListener('simulatorready', handleReady);
  }, []);

  useEffect(
    () =>
      simulator?.device.stateChanges.subscribe(() => {
        const { isRotated, isPortraitLocked } = simulator.device.getState();
        setIsLandscape(isRotated && !isPortraitLocked);
      }),
    [simulator],
  );

  return (
    <main className="framed-preview">
      <iframe
        title="Tutti"
        src="?framed"
        allow="camera"
        className={isLandscape ? 'phone landscape' : 'phone'}
      />
      {simulator && <SimulatorPanel simulator={simulator} />}
    </main>
  );
}
