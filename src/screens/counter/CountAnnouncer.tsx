import { useDeferredValue, useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useNoticeDescription } from '../../components/ResultBanner';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { useDeferredStop } from './useDeferredStop';

interface CountAnnouncerProps {
  onNfcMessage: (message: string) => void;
}

/** Reports each count and read result to the screen reader and to the iOS NFC sheet. */
export function CountAnnouncer({ onNfcMessage }: CountAnnouncerProps) {
  const { t, formatSpokenCount } = useLocalization();
  const stop = useDeferredStop();
  const description = useDeferredValue(useNoticeDescription());
  const spokenCount = useMemo(
    () => (stop === null ? '' : formatSpokenCount(stop)),
    [stop, formatSpokenCount],
  );

  // A repeated result has the same text but a new description, so it is announced again.
  useEffect(() => {
    const result = description && joinDetails(description.title, description.detail);
    AccessibilityInfo.announceForAccessibility(joinDetails(result, spokenCount));
    onNfcMessage(`${result ?? t('nfc.sheetPrompt')}\n${spokenCount}`);
  }, [description, spokenCount, onNfcMessage, t]);

  return null;
}
