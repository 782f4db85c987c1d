import { useState } from 'react';
import type { Simulator } from './Simulator';
import { SimulatorPanel } from './SimulatorPanel';

/** For a phone-sized window: the handle sits in the screen's gutter and covers no control. */
export function FoldedSimulator({ simulator }: { simulator: Simulator }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <div className="drawer" hidden={!isOpen}>
        <SimulatorPanel simulator={simulator} />
      </div>
      <button
        className="drawer-handle"
        aria-label="Device simulator"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
    </>
  );
}
