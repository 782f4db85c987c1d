import { buildStartChange, type CountSetup } from '../../domain/startCount';
import {
  discardStop,
  editStop,
  getNextStopSetup,
  reopenLastStop,
  saveStop,
} from '../../domain/stops';
import { createEmptyRecord } from '../../domain/tourRecord';
import { createTour } from '../../domain/tours';
import type { StopSetup } from '../../domain/types';
import { createChangeContext } from '../../services/changeContext';
import { selectOpenCount, selectRunningRecord } from '../selectors';
import { pendingGuestListsCleared } from '../slices/counterSlice';
import type { AppThunk } from '../types';
import { changeOpenStop, commitChange } from './commitChange';

/** Opens a stop in the running tour, or in a new one. Does nothing while a stop is open. */
export function startCount(setup: CountSetup): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    if (selectOpenCount(state) !== null) {
      return;
    }
    const context = createChangeContext(services);
    const record = selectRunningRecord(state) ?? createEmptyRecord(createTour(setup.tour, context));
    const change = buildStartChange(record, setup, state.counter.pendingGuestLists, context);
    dispatch(commitChange(record, change));
    dispatch(pendingGuestListsCleared());
  };
}

/** Opens a stop with the previous stop's setup. */
export function countAgain(): AppThunk {
  return (dispatch, getState) => {
    const record = selectRunningRecord(getState());
    if (record !== null) {
      dispatch(startCount({ tour: record.tour, stop: getNextStopSetup(record) }));
    }
  };
}

export function editOpenStop(setup: Partial<StopSetup>): AppThunk {
  return changeOpenStop(count => editStop(count, setup), {
    keepsNotice: setup.groupSize === undefined,
  });
}

export function saveOpenStop(): AppThunk {
  return changeOpenStop((count, { now }) => saveStop(count, now));
}

export function discardOpenStop(): AppThunk {
  return changeOpenStop(discardStop);
}

export function reopenCurrentStop(): AppThunk {
  return (dispatch, getState) => {
    const record = selectRunningRecord(getState());
    const change = record && reopenLastStop(record);
    if (record !== null && change !== null) {
      dispatch(commitChange(record, change));
    }
  };
}
