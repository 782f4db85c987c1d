import { Linking, Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';
import type { Logger } from '../../services/Logger';
import type { NfcListener, NfcReader, NfcSession, NfcStatus } from '../../services/NfcReader';
import { createPresentationFilter } from '../../services/presentationFilter';
import { openAndroidSession } from './androidNfcSession';
import { openIosSession } from './iosNfcSession';

const READER_STARTUP_MS = 1000;

async function openNfcSettings(): Promise<void> {
  // iOS has no NFC switch, and some Android devices have no separate screen for it.
  const isOpened = Platform.OS === 'android' && (await NfcManager.goToNfcSetting());
  if (!isOpened) {
    await Linking.openSettings();
  }
}

/** The device has one reader, so opening a session closes the previous one. */
export function createNfcReader(logger: Logger): NfcReader {
  const isIos = Platform.OS === 'ios';
  const openPlatformSession = isIos ? openIosSession : openAndroidSession;
  // Shared by all sessions, so that a card which is held across two of them is read once.
  const filter = createPresentationFilter({
    kind: 'nfc',
    isContinuous: isIos,
    startupMs: READER_STARTUP_MS,
  });
  let lastTask = Promise.resolve();
  let currentSession: NfcSession | null = null;

  function createSession(listener: NfcListener): NfcSession {
    let isClosed = false;
    let currentStatus: NfcStatus | null = null;

    function reportStatus(status: NfcStatus) {
      if (!isClosed && status !== currentStatus) {
        currentStatus = status;
        listener.onStatusChange(status);
      }
    }

    const session = openPlatformSession({
      filter,
      logger,
      reportStatus,
      reportDetection(uid) {
        if (!isClosed && filter.acceptDetection(uid)) {
          listener.onRead(uid);
        }
      },
      enqueueTask(task) {
        lastTask = lastTask.then(task).catch(error => {
          logger.logError(`The NFC reader failed: status=${currentStatus}`, error);
          reportStatus('error');
        });
      },
    });

    function runUnlessClosed(action: () => void) {
      if (!isClosed) {
        action();
      }
    }

    return {
      resume: () => runUnlessClosed(session.resume),
      pause: () => runUnlessClosed(session.pause),
      setSheetMessage: session.setSheetMessage,
      close() {
        runUnlessClosed(session.close);
        isClosed = true;
      },
    };
  }

  return {
    openSession(listener) {
      currentSession?.close();
      currentSession = createSession(listener);
      return currentSession;
    },
    openSettings() {
      openNfcSettings().catch(error => logger.logError('Opening the NFC settings failed', error));
    },
  };
}
