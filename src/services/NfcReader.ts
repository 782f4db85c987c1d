export type NfcStatus =
  /** The device has no NFC hardware. */
  | 'unavailable'
  /** NFC is switched off in the system settings. */
  | 'disabled'
  | 'paused'
  | 'listening'
  | 'error';

export interface NfcListener {
  /** Called once per presentation of a card, with its UID in hex. Empty for a tag with no UID. */
  onRead: (uid: string) => void;
  /** Called with the first status once it is known, and then on each change. */
  onStatusChange: (status: NfcStatus) => void;
}

export interface NfcSession {
  /** Starts listening from the status `paused` or `error`. */
  resume: () => void;
  pause: () => void;
  /** Sets the text of the system sheet that covers the app on iOS. Android ignores it. */
  setSheetMessage: (message: string) => void;
  /** Releases the reader. The listener is not called afterwards. */
  close: () => void;
}

export interface NfcReader {
  /** Listens at once on Android. Starts paused on iOS, where listening covers the app. */
  openSession: (listener: NfcListener) => NfcSession;
  /** Opens the system screen on which NFC is switched on. */
  openSettings: () => void;
}
