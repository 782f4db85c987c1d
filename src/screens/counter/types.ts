import type { Stop, StopSetup } from '../../domain/types';
import type { CounterActions } from './useCounterActions';
import type { NfcControl } from './useNfcSession';

/** The fields of the open stop that an ordinary count does not change. */
export interface CounterStop extends StopSetup, Pick<Stop, 'id' | 'index'> {
  isComplete: boolean;
}

export interface CounterProps {
  stop: CounterStop;
  nfc: NfcControl;
  actions: CounterActions;
}
