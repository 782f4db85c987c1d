import { addGuestList } from './guestList/mergeGuests';
import type { GuestListEntry } from './guestList/types';
import { getOpenCount } from './openCount';
import { createStop } from './stops';
import { applyTourChange } from './tourRecord';
import { updateTour, type TourSetup } from './tours';
import type { ChangeContext, StopSetup, TourChange, TourRecord } from './types';

export interface CountSetup {
  tour: TourSetup;
  stop: StopSetup;
}

/** Returns everything that Count Setup stores as one change: the tour, the stop and its guests. */
export function buildStartChange(
  record: TourRecord,
  setup: CountSetup,
  guestLists: GuestListEntry[][],
  context: ChangeContext,
): TourChange {
  let nextRecord = applyTourChange(record, createStop(record, setup.stop, context));
  for (const entries of guestLists) {
    const count = getOpenCount(nextRecord);
    if (count !== null) {
      nextRecord = applyTourChange(nextRecord, addGuestList(count, entries, context));
    }
  }
  return {
    ...updateTour(record, { title: setup.tour.title, place: setup.tour.place }, context.now),
    stops: nextRecord.stops.slice(-1),
    guests: guestLists.length > 0 ? nextRecord.guests : [],
  };
}
