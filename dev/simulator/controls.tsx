import { useId } from 'react';
import {
  useDeviceState,
  type DeviceState,
  type SimulatedDevice,
} from '../standIns/simulatedDevice';

interface ControlProps<Field> {
  device: SimulatedDevice;
  field: Field;
  label: string;
}

export function DeviceCheckbox({
  device,
  field,
  label,
}: ControlProps<'usesWebcam' | 'failsWrites' | 'failsReads' | 'isDatabasePaused'>) {
  const isChecked = useDeviceState(device, state => state[field]);
  return (
    <label className="checkbox">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => device.updateState({ [field]: event.target.checked })}
      />
      {label}
    </label>
  );
}

export function DeviceSelect<Field extends 'camera' | 'photoPermission' | 'nfc'>({
  device,
  field,
  label,
  options,
}: ControlProps<Field> & { options: readonly DeviceState[Field][] }) {
  const id = useId();
  const value = useDeviceState(device, state => state[field]);
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={event => device.updateState({ [field]: event.target.value })}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </div>
  );
}
