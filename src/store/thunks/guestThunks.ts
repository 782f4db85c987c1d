import { markGuestMissing } from '../../domain/corrections';
import {
  editGuest,
  excuseGuest,
  rejoinGuest,
  removeGuest,
  type GuestDetails,
  type GuestRemoval,
} from '../../domain/guestChanges';
import { decodeGuestListFile } from '../../domain/guestList/decodeText';
import { GuestListError } from '../../domain/guestList/GuestListError';
import { addGuestList } from '../../domain/guestList/mergeGuests';
import type { GuestListEntry } from '../../domain/guestList/types';
import { hasKey } from '../../domain/guests';
import { MAX_GUEST_LIST_BYTES } from '../../domain/limits';
import type { PickedFile } from '../../services/FilePicker';
import { discardPaths } from '../../services/temporaryFiles';
import { selectOpenCount, selectUnknownKey } from '../selectors';
import { pendingGuestListAdded } from '../slices/counterSlice';
import type { AppThunk } from '../types';
import { changeOpenStop } from './commitChange';

export function updateGuestDetails(guestId: string, details: GuestDetails): AppThunk {
  return changeOpenStop(count => editGuest(count, guestId, details), { keepsNotice: true });
}

export function setGuestExcused(guestId: string, isExcused: boolean): AppThunk {
  return changeOpenStop(count => (isExcused ? excuseGuest : rejoinGuest)(count, guestId));
}

export function unmarkGuest(guestId: string): AppThunk {
  return changeOpenStop(count => markGuestMissing(count, guestId));
}

export function deleteGuest(removal: GuestRemoval): AppThunk {
  return changeOpenStop(count => removeGuest(count, removal));
}

/** Adds the guests to the open stop or, from Count Setup, to the stop that is about to start. */
export function addGuests(entries: GuestListEntry[]): AppThunk {
  return (dispatch, getState) => {
    if (selectOpenCount(getState()) === null) {
      dispatch(pendingGuestListAdded(entries));
    } else {
      // The guide may add a guest by name in order to assign the unknown key to them.
      const unknownKey = selectUnknownKey(getState());
      const keepsNotice =
        unknownKey !== null && !entries.some(entry => hasKey(entry, unknownKey.key));
      dispatch(
        changeOpenStop((count, context) => addGuestList(count, entries, context), { keepsNotice }),
      );
    }
  };
}

/** Resolves with the file's text. An oversized file is refused before it is read. */
export function readGuestListFile(file: PickedFile): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, services) => {
    assertFileSize(file.sizeBytes ?? 0);
    const path = await file.copyToCache();
    try {
      assertFileSize(await services.fileSystem.getFileSize(path));
      return decodeGuestListFile(await services.fileSystem.readBytes(path));
    } finally {
      await discardPaths(services, [path]);
    }
  };
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_GUEST_LIST_BYTES) {
    throw new GuestListError('tooLarge');
  }
}
