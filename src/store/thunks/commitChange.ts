import type { OpenCount } from '../../domain/openCount';
import { applyTourChange } from '../../domain/tourRecord';
import type { ChangeContext, TourChange, TourRecord } from '../../domain/types';
import { createChangeContext } from '../../services/changeContext';
import { selectOpenCount } from '../selectors';
import { noticeChanged } from '../slices/counterSlice';
import { tourChanged } from '../slices/toursSlice';
import type { AppThunk } from '../types';

/** Applies `change` in memory at once and queues it as one transaction. */
export function commitChange(record: TourRecord, change: TourChange): AppThunk {
  return (dispatch, _getState, { writeQueue, repository }) => {
    writeQueue.enqueue(() => repository.applyChange(change));
    dispatch(tourChanged({ record: applyTourChange(record, change), previousTour: record.tour }));
  };
}

/**
 * Commits what `rule` returns for the open stop, if there is one. The result banner is cleared,
 * unless `keepsNotice` says that the change cannot make it untrue.
 */
export function changeOpenStop(
  rule: (count: OpenCount, context: ChangeContext) => TourChange | null,
  { keepsNotice } = { keepsNotice: false },
): AppThunk {
  return (dispatch, getState, services) => {
    const count = selectOpenCount(getState());
    const change = count && rule(count, createChangeContext(services));
    if (count === null || change === null) {
      return;
    }
    dispatch(commitChange(count.record, change));
    if (!keepsNotice) {
      dispatch(noticeChanged(null));
    }
  };
}
