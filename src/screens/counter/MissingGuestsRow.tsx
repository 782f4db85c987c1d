import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { listUnseenGuests } from '../../domain/guests';
import type { OpenCount } from '../../domain/openCount';
import { getMissingCount } from '../../domain/stopFigures';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import type { Localization } from '../../i18n/localization';
import { useLocalization } from '../../i18n/useLocalization';
import { selectOpenCount } from '../../store/selectors';

const MAX_NAME_COUNT = 2;

interface MissingGuestsRowProps {
  onPress: () => void;
}

export function MissingGuestsRow({ onPress }: MissingGuestsRowProps) {
  const localization = useLocalization();
  const count = useFocusedSelector(selectOpenCount);
  return (
    <RowGroup>
      <LinkRow
        icon="UserRoundSearch"
        title={localization.t('counter.whoIsMissing')}
        caption={count === null ? '' : describeMissingGuests(count, localization)}
        maxCaptionLines={1}
        onPress={onPress}
      />
    </RowGroup>
  );
}

function describeMissingGuests(
  { stop, guests, events }: OpenCount,
  { t, formatGuestName }: Localization,
): string {
  if (guests.length === 0) {
    return t('counter.noGuestsYet');
  }
  const unseenGuests = listUnseenGuests(guests, events);
  if (unseenGuests.length === 0) {
    const missingCount = getMissingCount(stop) ?? 0;
    return missingCount > 0
      ? t('counter.notReadYet', { missingCount })
      : t('counter.allKnownCounted');
  }
  const names = unseenGuests.slice(0, MAX_NAME_COUNT).map(formatGuestName).join(', ');
  const otherCount = unseenGuests.length - MAX_NAME_COUNT;
  return otherCount > 0 ? `${names} +${otherCount}` : names;
}
