// Mocks react-native-nfc-manager (NfcManager.java and RNNfcManager.swift).
import { setAppState } from '../device';

export const NfcError = jest.requireActual('react-native-nfc-manager/dist/src/NfcError');
export const NfcTech = { MifareIOS: 'mifare', IsoDep: 'IsoDep', Iso15693IOS: 'iso15693' };
export const NfcEvents = {
  DiscoverTag: 'NfcManagerDiscoverTag',
  SessionClosed: 'NfcManagerSessionClosed',
  StateChanged: 'NfcManagerStateChanged',
};
export const NfcAdapter = {
  FLAG_READER_NFC_A: 0x1,
  FLAG_READER_NFC_B: 0x2,
  FLAG_READER_NFC_F: 0x4,
  FLAG_READER_NFC_V: 0x8,
  FLAG_READER_SKIP_NDEF_CHECK: 0x80,
  FLAG_READER_NO_PLATFORM_SOUNDS: 0x100,
};

const POLLING_INTERVAL_MS = 100;
const SHEET_OPENING_MS = 1200;
const SHEET_CLOSING_MS = 200;
const SHEET_TIMEOUT_MS = 60_000;

let listeners = {};

function closeSheet(error) {
  const { sheet } = nfcDevice;
  nfcDevice.sheet = null;
  sheet.request?.reject(error);
  listeners[NfcEvents.SessionClosed]?.(error instanceof NfcError.UserCancel ? null : error);
}

/** iOS detects a held tag again after each restart of polling. */
function pollSheet() {
  const { sheet, heldTag } = nfcDevice;
  const openDurationMs = Date.now() - sheet.openedAt;
  if (openDurationMs >= SHEET_TIMEOUT_MS) {
    closeSheet(new NfcError.Timeout());
  } else if (openDurationMs >= SHEET_OPENING_MS && heldTag && sheet.request) {
    sheet.request.resolve();
    sheet.request = null;
  }
}

/** Android detects a held tag once, and once more whenever reader mode is enabled again. */
function pollReaderMode() {
  const { isEnabled, readerOptions, heldTag, isTagDiscovered } = nfcDevice;
  if (isEnabled && readerOptions && heldTag && !isTagDiscovered) {
    nfcDevice.isTagDiscovered = true;
    listeners[NfcEvents.DiscoverTag]?.(heldTag);
  }
}

function getOpenSheet() {
  if (!nfcDevice.sheet) {
    throw new NfcError.NfcErrorBase('No active registration');
  }
  return nfcDevice.sheet;
}

function waitForTag() {
  return new Promise((resolve, reject) => {
    getOpenSheet().request = { resolve, reject };
  });
}

export const nfcDevice = {
  reset(overrides) {
    listeners = {};
    Object.assign(nfcDevice, {
      isSupported: true,
      isEnabled: true,
      isBusy: false,
      heldTag: null,
      readerOptions: null,
      sheet: null,
      sheetRequestCount: 0,
      ...overrides,
    });
    setInterval(() => (nfcDevice.sheet ? pollSheet() : pollReaderMode()), POLLING_INTERVAL_MS);
  },
  holdTag: tag => Object.assign(nfcDevice, { heldTag: tag, isTagDiscovered: false }),
  removeTag: () => nfcDevice.holdTag(null),
  cancelSheet: () => closeSheet(new NfcError.UserCancel()),
  setEnabled(isEnabled) {
    Object.assign(nfcDevice, { isEnabled, readerOptions: null });
    listeners[NfcEvents.StateChanged]?.({ state: isEnabled ? 'on' : 'off' });
  },
};

export default {
  isSupported: async () => nfcDevice.isSupported,
  isEnabled: async () => nfcDevice.isEnabled,
  goToNfcSetting: jest.fn(async () => true),
  start: jest.fn(async () => {
    if (!nfcDevice.isSupported) {
      throw new NfcError.NfcErrorBase('no nfc support');
    }
  }),
  setEventListener(eventName, listener) {
    listeners[eventName] = listener;
  },
  async registerTagEvent(readerOptions) {
    Object.assign(nfcDevice, { readerOptions, isTagDiscovered: false });
  },
  async unregisterTagEvent() {
    nfcDevice.readerOptions = null;
  },
  async requestTechnology(_technologies, { alertMessage }) {
    nfcDevice.sheetRequestCount += 1;
    if (nfcDevice.sheet) {
      throw new NfcError.NfcErrorBase('Duplicated registration');
    }
    nfcDevice.sheet = { message: alertMessage, openedAt: Date.now() };
    const request = waitForTag();
    if (nfcDevice.isBusy) {
      closeSheet(new NfcError.SystemBusy());
    } else {
      setAppState('inactive');
    }
    return request;
  },
  restartTechnologyRequestIOS: waitForTag,
  async getTag() {
    getOpenSheet();
    return nfcDevice.heldTag ?? {};
  },
  async setAlertMessageIOS(message) {
    getOpenSheet().message = message;
  },
  async cancelTechnologyRequest() {
    if (nfcDevice.sheet) {
      await new Promise(resolve => setTimeout(resolve, SHEET_CLOSING_MS));
      nfcDevice.cancelSheet();
    }
  },
};
