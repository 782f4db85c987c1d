import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { NfcSession, NfcStatus } from '../../services/NfcReader';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { recordCount } from '../../store/thunks/countThunks';

export interface NfcControl {
  status: NfcStatus;
  /** Pauses, resumes or opens the system's NFC setting, whichever `status` calls for. */
  toggleListening: () => void;
  setSheetMessage: (message: string) => void;
}

/** Counts NFC reads while the Counter is focused, so NFC and the camera never run together. */
export function useNfcSession(isEnabled: boolean): NfcControl {
  const { nfcReader } = useServices();
  const dispatch = useAppDispatch();
  const isOpen = useIsFocused() && isEnabled;
  const [status, setStatus] = useState<NfcStatus>('paused');
  const sessionRef = useRef<NfcSession | null>(null);
  const sheetMessageRef = useRef('');

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const session = nfcReader.openSession({
      onRead: guestKey => dispatch(recordCount({ source: 'nfc', guestKey })),
      onStatusChange: setStatus,
    });
    session.setSheetMessage(sheetMessageRef.current);
    sessionRef.current = session;
    return () => {
      sessionRef.current = null;
      session.close();
    };
  }, [nfcReader, dispatch, isOpen]);

  const setSheetMessage = useCallback((message: string) => {
    sheetMessageRef.current = message;
    sessionRef.current?.setSheetMessage(message);
  }, []);

  function toggleListening() {
    if (status === 'disabled') {
      nfcReader.openSettings();
    } else if (status === 'listening') {
      sessionRef.current?.pause();
    } else {
      sessionRef.current?.resume();
    }
  }

  return { status, toggleListening, setSheetMessage };
}
