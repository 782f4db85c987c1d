import { resetStop, undoLastEvent } from '../../domain/corrections';
import { classifyInput, type CountInput } from '../../domain/counting';
import { IGNORED_OUTCOME, type CountOutcome } from '../../domain/countOutcome';
import type { OpenCount } from '../../domain/openCount';
import { createChangeContext } from '../../services/changeContext';
import { playOutcomeFeedback } from '../../services/outcomeFeedback';
import { selectOpenCount } from '../selectors';
import { noticeChanged } from '../slices/counterSlice';
import type { AppThunk } from '../types';
import { changeOpenStop, commitChange } from './commitChange';

/** The one entry point of every input source. */
export function recordCount(input: CountInput): AppThunk<CountOutcome> {
  return (dispatch, getState, services) => {
    const count = selectOpenCount(getState());
    if (count === null) {
      return IGNORED_OUTCOME;
    }
    const outcome = classifyInput(count, input, createChangeContext(services));
    dispatch(commitOutcome(count, outcome));
    playOutcomeFeedback(services.haptics, outcome);
    return outcome;
  };
}

export function undoCount(): AppThunk {
  return (dispatch, getState) => {
    const count = selectOpenCount(getState());
    if (count !== null) {
      dispatch(commitOutcome(count, undoLastEvent(count)));
    }
  };
}

export function resetCount(): AppThunk {
  return changeOpenStop(resetStop);
}

function commitOutcome(count: OpenCount, { change, notice }: CountOutcome): AppThunk {
  return (dispatch, getState) => {
    if (change !== null) {
      dispatch(commitChange(count.record, change));
    }
    if (notice !== getState().counter.notice) {
      dispatch(noticeChanged(notice));
    }
  };
}
