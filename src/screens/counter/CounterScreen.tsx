import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Screen } from '../../components/Screen';
import { getStopStatus } from '../../domain/stopFigures';
import { useVolumeButtons } from '../../hooks/useVolumeButtons';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCurrentStop } from '../../store/selectors';
import { recordCount } from '../../store/thunks/countThunks';
import type { RootState } from '../../store/types';
import { useSystemBarTheme } from '../../theme/systemBars';
import { useTheme } from '../../theme/useTheme';
import { CountAnnouncer } from './CountAnnouncer';
import { CounterBody } from './CounterBody';
import { CounterSheet } from './CounterSheet';
import { TouchLock } from './TouchLock';
import type { CounterStop } from './types';
import { useCounterActions } from './useCounterActions';
import { useNfcSession } from './useNfcSession';

/** Leaves out the figures, so that a count renders only the components that show them. */
function selectCounterStop(state: RootState): CounterStop | null {
  const stop = selectCurrentStop(state);
  if (stop === null) {
    return null;
  }
  const { id, index, name, direction, mode, groupSize } = stop;
  return {
    id,
    index,
    name,
    direction,
    mode,
    groupSize,
    isComplete: getStopStatus(stop) === 'complete',
  };
}

export function CounterScreen() {
  const { display } = useServices();
  const stop = useAppSelector(selectCounterStop, shallowEqual);
  const [stopId] = useState(stop?.id);

  // The Counter stays mounted under the Scanner and the Guests screen, so this covers them too.
  useEffect(() => {
    display.setKeepAwake(true);
    return () => display.setKeepAwake(false);
  }, [display]);

  // After a discard, the previous stop must not show while the screen slides away.
  return stop !== null && stop.id === stopId ? <Counter stop={stop} /> : <Screen />;
}

function Counter({ stop }: { stop: CounterStop }) {
  const dispatch = useAppDispatch();
  const { themeName } = useTheme();
  const [isLocked, setIsLocked] = useState(false);
  const nfc = useNfcSession(stop.mode === 'identified');
  const actions = useCounterActions();

  // On Android, a sheet's window takes the volume keys.
  useVolumeButtons(!actions.sheet.isOpen, () => dispatch(recordCount({ source: 'volume' })));
  useSystemBarTheme(isLocked || stop.isComplete ? 'black' : themeName);

  return (
    <>
      {isLocked ? (
        <TouchLock onUnlock={() => setIsLocked(false)} />
      ) : (
        <CounterBody stop={stop} nfc={nfc} actions={actions} onLock={() => setIsLocked(true)} />
      )}
      <CounterSheet stop={stop} nfc={nfc} actions={actions} />
      <CountAnnouncer onNfcMessage={nfc.setSheetMessage} />
    </>
  );
}
