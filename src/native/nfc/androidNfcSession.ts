import { AppState } from 'react-native';
import NfcManager, { NfcAdapter, NfcEvents, type TagEvent } from 'react-native-nfc-manager';
import type { NfcSession, NfcStatus } from '../../services/NfcReader';
import type { NfcSessionContext } from './NfcSessionContext';

const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_NFC_F |
  NfcAdapter.FLAG_READER_NFC_V |
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
  NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS;

const ISO_15693_TECH_TYPE = 'android.nfc.tech.NfcV';

/** Android reports an ISO 15693 UID with its least significant byte first, unlike iOS. */
function getUid({ id = '', techTypes = [] }: TagEvent): string {
  if (!techTypes.includes(ISO_15693_TECH_TYPE)) {
    return id;
  }
  const hexBytes = id.match(/../g) ?? [];
  return hexBytes.reverse().join('');
}

/** Listens in reader mode, which the library itself turns off while the activity is paused. */
export function openAndroidSession({
  filter,
  reportDetection,
  reportStatus,
  enqueueTask,
}: NfcSessionContext): NfcSession {
  let isListeningRequested = true;

  async function stopReaderMode() {
    filter.suspend();
    await NfcManager.unregisterTagEvent();
  }

  async function configureReader(): Promise<NfcStatus> {
    if (!(await NfcManager.isSupported())) {
      return 'unavailable';
    }
    await NfcManager.start();
    const isEnabled = await NfcManager.isEnabled();
    if (!isEnabled || !isListeningRequested) {
      await stopReaderMode();
      return isEnabled ? 'paused' : 'disabled';
    }
    if (AppState.currentState === 'active') {
      filter.resume();
    }
    await NfcManager.registerTagEvent({
      isReaderModeEnabled: true,
      readerModeFlags: READER_MODE_FLAGS,
    });
    return 'listening';
  }

  function updateReader() {
    // Suspends at once: a restarted reader can report a held card before the task runs.
    filter.suspend();
    enqueueTask(async () => reportStatus(await configureReader()));
  }

  NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag: TagEvent) => {
    if (isListeningRequested) {
      reportDetection(getUid(tag));
    }
  });
  NfcManager.setEventListener(NfcEvents.StateChanged, updateReader);
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      updateReader();
    } else {
      filter.suspend();
    }
  });
  updateReader();

  return {
    resume() {
      isListeningRequested = true;
      updateReader();
    },
    pause() {
      isListeningRequested = false;
      updateReader();
    },
    setSheetMessage() {
      // Reader mode shows no system sheet.
    },
    close() {
      isListeningRequested = false;
      appStateSubscription.remove();
      NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
      NfcManager.setEventListener(NfcEvents.StateChanged, null);
      enqueueTask(stopReaderMode);
    },
  };
}
