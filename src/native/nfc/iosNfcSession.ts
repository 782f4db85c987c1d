import { AppState } from 'react-native';
import NfcManager, { NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import type { NfcSession } from '../../services/NfcReader';
import { getMonotonicTime, waitForDelay } from '../../lib/timing';
import type { NfcSessionContext } from './NfcSessionContext';

const TECHNOLOGIES = [NfcTech.MifareIOS, NfcTech.IsoDep, NfcTech.Iso15693IOS];
/** iOS refuses a new sheet while the previous one is closing. */
const RESTART_DELAYS_MS = [500, 1000, 2000, 4000];
/** A sheet that stayed open this long was working, so its end resets the backoff. */
const STABLE_SHEET_MS = 5000;

/** Listens through the system sheet, and reopens it when iOS ends it after at most 60 seconds. */
export function openIosSession({
  filter,
  logger,
  reportDetection,
  reportStatus,
  enqueueTask,
}: NfcSessionContext): NfcSession {
  let isSupported = false;
  let isSheetOpen = false;
  let wasSheetCancelled = false;
  let sheetMessage = '';
  let abortController: AbortController | null = null;

  async function startManager() {
    isSupported = await NfcManager.isSupported();
    if (isSupported) {
      await NfcManager.start();
    }
  }

  /** Rejects when the sheet closes. */
  async function readTags(signal: AbortSignal) {
    isSheetOpen = true;
    filter.resume();
    try {
      await NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage: sheetMessage });
      while (!signal.aborted) {
        const tag = await NfcManager.getTag({ readNdef: false });
        reportDetection(tag?.id ?? '');
        await NfcManager.restartTechnologyRequestIOS();
      }
    } finally {
      isSheetOpen = false;
      filter.suspend();
    }
  }

  /** Resolves when the user cancels or `signal` aborts. Rejects when no restart succeeds. */
  async function readTagsWithRestarts(signal: AbortSignal) {
    let restartCount = 0;
    wasSheetCancelled = false;
    while (!signal.aborted && !wasSheetCancelled) {
      const openedAt = getMonotonicTime();
      try {
        await readTags(signal);
      } catch (error) {
        if (signal.aborted || error instanceof NfcError.UserCancel) {
          return;
        }
        if (getMonotonicTime() - openedAt >= STABLE_SHEET_MS) {
          restartCount = 0;
        }
        const delayMs = RESTART_DELAYS_MS[restartCount];
        if (delayMs === undefined) {
          throw error;
        }
        if (!(error instanceof NfcError.Timeout)) {
          logger.logError(`The NFC sheet closed: restartCount=${restartCount}`, error);
        }
        restartCount += 1;
        await NfcManager.cancelTechnologyRequest();
        await waitForDelay(delayMs);
      }
    }
  }

  function resume() {
    if (abortController !== null) {
      return;
    }
    abortController = new AbortController();
    const { signal } = abortController;
    enqueueTask(async () => {
      try {
        await startManager();
        if (isSupported && !signal.aborted) {
          reportStatus('listening');
          await readTagsWithRestarts(signal);
          reportStatus('paused');
        }
      } finally {
        if (!signal.aborted) {
          abortController = null;
        }
      }
    });
  }

  function pause() {
    abortController?.abort();
    abortController = null;
    if (isSheetOpen) {
      isSheetOpen = false;
      // Cancelling ends the running task, so it starts outside the queue. Later tasks wait for it.
      const cancellation = NfcManager.cancelTechnologyRequest();
      enqueueTask(() => cancellation);
    }
  }

  // A cancel between two requests has no request to reject. Only this event reports it.
  NfcManager.setEventListener(NfcEvents.SessionClosed, (error?: Error | null) => {
    wasSheetCancelled = !error;
  });
  // The sheet itself makes the app inactive, so only the background state pauses.
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      pause();
    }
  });
  enqueueTask(async () => {
    await startManager();
    reportStatus(isSupported ? 'paused' : 'unavailable');
  });

  return {
    resume,
    pause,
    setSheetMessage(message) {
      sheetMessage = message;
      if (isSheetOpen) {
        NfcManager.setAlertMessageIOS(message).catch(error =>
          logger.logError('Setting the NFC sheet message failed', error),
        );
      }
    },
    close() {
      appStateSubscription.remove();
      NfcManager.setEventListener(NfcEvents.SessionClosed, null);
      pause();
    },
  };
}
