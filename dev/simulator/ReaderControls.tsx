import { useState } from 'react';
import { getTicketCode } from '../sampleData/guestNames';
import type { SimulatedDevice } from '../standIns/simulatedDevice';
import { DeviceCheckbox } from './controls';

const SAMPLE_CARDS = {
  A: '04A1B2C3D49F2C',
  B: '04B7E1905A6D80',
  C: '04C35F12E87B41',
  X: '04FF0E6A219C77',
};
const SAMPLE_TICKET_INDEXES = [0, 1, 2, 3];

export function ReaderControls({ device }: { device: SimulatedDevice }) {
  const [payload, setPayload] = useState('');

  function readCard(uid: string) {
    if (!device.cardReads.emit(uid)) {
      device.appendLog('Card ignored: no Identified count is open');
    }
  }

  function showCode(code: string) {
    if (!device.codeReads.emit(code)) {
      device.appendLog('Code ignored: the Scanner is closed');
    }
  }

  return (
    <section>
      <h2>Cards and tickets</h2>
      <input
        aria-label="Card or code"
        placeholder="Card or code"
        value={payload}
        onChange={event => setPayload(event.target.value)}
      />
      <div className="buttons">
        <button onClick={() => readCard(payload)}>Read NFC card</button>
        <button onClick={() => showCode(payload)}>Show code</button>
      </div>
      <div className="buttons samples">
        {Object.entries(SAMPLE_CARDS).map(([name, uid]) => (
          <button key={name} onClick={() => readCard(uid)}>
            Card {name}
          </button>
        ))}
        {SAMPLE_TICKET_INDEXES.map(index => (
          <button key={index} onClick={() => showCode(getTicketCode(index))}>
            Ticket {index + 1}
          </button>
        ))}
      </div>
      <DeviceCheckbox device={device} field="usesWebcam" label="Use webcam" />
    </section>
  );
}
