import { useDeferredValue, useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useNoticeDescription } from '../../components/ResultBanner';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { useAppSelector } from '../../store/hooks';
import { useDeferredStop } from './useDeferredStop';

interface CountAnnouncerProps {
  onNfcMessage: (message: string) => void;
}

/** Reports each count and read result to the screen reader and to the iOS NFC sheet. */
export function CountAnnouncer({ onNfcMessage }: CountAnnouncerProps) {
  const { t, formatSpokenCount } = useLocalization();
  const stop = useDeferredStop();
  const notice = useDeferredValue(useAppSelector(state => state.counter.notice));
  const description = useNoticeDescription();
  const result = useDeferredValue(
    description && joinDetails(description.title, description.detail),
  );
  const spokenCount = useMemo(
    () => (stop === null ? '' : formatSpokenCount(stop)),
    [stop, formatSpokenCount],
  );

  // A repeated result has the same text but a new `notice`, so it is announced again.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinDetails(result, spokenCount));
    onNfcMessage(`${result ?? t('nfc.sheetPrompt')}\n${spokenCount}`);
  }, [notice, result, spokenCount, onNfcMessage, t]);

  return null;
}
