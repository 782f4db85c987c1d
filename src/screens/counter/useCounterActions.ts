import { useNavigation } from '@react-navigation/native';
import { useSheet } from '../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOpenCount } from '../../store/selectors';
import { discardOpenStop, saveOpenStop } from '../../store/thunks/stopThunks';
import type { AppThunk, RootState } from '../../store/types';

type CounterSheetContent = 'menu' | 'edit' | 'confirmSave' | 'confirmReset' | 'confirmDiscard';

export type CounterActions = ReturnType<typeof useCounterActions>;

function selectHasEvents(state: RootState): boolean {
  const count = selectOpenCount(state);
  return count !== null && count.events.length > 0;
}

function selectIsShortOrOver(state: RootState): boolean {
  const stop = selectOpenCount(state)?.stop;
  return stop !== undefined && stop.groupSize !== null && stop.counted !== stop.groupSize;
}

/** The actions that end a count, and the sheet that confirms them. */
export function useCounterActions() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sheet = useSheet<CounterSheetContent>();
  const hasEvents = useAppSelector(selectHasEvents);
  const isShortOrOver = useAppSelector(selectIsShortOrOver);

  function leaveCounter(thunk: AppThunk) {
    if (navigation.isFocused()) {
      dispatch(thunk);
      navigation.goBack();
    }
  }
  const saveStop = () => leaveCounter(saveOpenStop());
  const confirmSave = () => sheet.closeThen(saveStop);
  const confirmDiscard = () => sheet.closeThen(() => leaveCounter(discardOpenStop()));

  return {
    sheet,
    hasEvents,
    requestSave: () => (hasEvents && isShortOrOver ? sheet.open('confirmSave') : saveStop()),
    confirmSave,
    requestDiscard: () => (hasEvents ? sheet.open('confirmDiscard') : confirmDiscard()),
    confirmDiscard,
  };
}
