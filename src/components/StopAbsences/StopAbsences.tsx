import type { Guest, Stop } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { AppText } from '../AppText';

export interface StopAbsencesProps {
  stop: Stop;
  guests: Guest[];
  maxLineCount?: number;
}

/** Names who was missing and who sat out when a stop was saved. */
export function StopAbsences({ stop, guests, maxLineCount }: StopAbsencesProps) {
  const { t, formatGuestName } = useLocalization();

  function formatNames(guestIds: string[]): string {
    const guestIdSet = new Set(guestIds);
    return guests
      .filter(guest => guestIdSet.has(guest.id))
      .map(formatGuestName)
      .join(', ');
  }

  const missingNames = formatNames(stop.missingGuestIds);
  const excusedNames = formatNames(stop.excusedGuestIds);
  return (
    <>
      {missingNames !== '' && (
        <AppText variant="detail" color="onWarningContainer" numberOfLines={maxLineCount}>
          {t('stop.missingGuests', { names: missingNames })}
        </AppText>
      )}
      {excusedNames !== '' && (
        <AppText variant="detail" color="textSecondary" numberOfLines={maxLineCount}>
          {t('stop.excusedGuests', { names: excusedNames })}
        </AppText>
      )}
    </>
  );
}
