import type { CountNotice } from '../../domain/countOutcome';
import { findGuest } from '../../domain/guests';
import type { OpenCount } from '../../domain/openCount';
import type { CountEvent } from '../../domain/types';
import type { Localization } from '../../i18n/localization';
import { joinDetails } from '../../lib/joinDetails';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../Icon';

export interface NoticeDescription {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
}

export function describeNotice(
  notice: CountNotice,
  count: OpenCount,
  localization: Localization,
): NoticeDescription {
  const { t, formatTime, formatGuestName, formatGuestDetails } = localization;
  const { groupSize, utcOffsetMinutes } = count.stop;
  const guest = 'guestId' in notice ? findGuest(count.guests, notice.guestId) : undefined;
  const name = guest && formatGuestName(guest);

  switch (notice.type) {
    case 'counted':
    case 'assigned':
      return {
        tone: 'success',
        icon: 'CircleCheck',
        title: t(`notice.${notice.type}`),
        detail: joinDetails(name, guest && formatGuestDetails(guest)),
      };
    case 'added':
    case 'rejoined':
      return {
        tone: 'success',
        icon: 'UserRoundPlus',
        title: t(`notice.${notice.type}`),
        detail: joinDetails(groupSize !== null && t('notice.groupSize', { groupSize }), name),
      };
    case 'duplicate': {
      const time = formatTime({ timestamp: notice.countedAt, utcOffsetMinutes });
      return {
        tone: 'warning',
        icon: 'Copy',
        title: t('notice.duplicate'),
        detail: joinDetails(name, t('notice.countedAt', { time })),
      };
    }
    case 'unknown':
      return {
        tone: 'danger',
        icon: 'UserRoundX',
        title: t('notice.unknown'),
        detail: t(`notice.unknownHint.${notice.guestKey.kind}`),
      };
    case 'rejected':
      return {
        tone: 'danger',
        icon: 'CircleAlert',
        title: t('notice.rejected'),
        detail: t(`notice.rejection.${notice.rejection}`),
      };
    case 'lateJoiner':
      return {
        tone: 'surface',
        icon: 'UserRoundPlus',
        title: t('notice.lateJoiner', { groupSize }),
      };
    case 'undone':
      return {
        tone: 'surface',
        icon: 'Undo2',
        title: describeUndo(notice.event, count, localization),
      };
  }
}

function describeUndo(
  event: CountEvent,
  { stop, guests }: OpenCount,
  { t, formatGuestName }: Localization,
): string {
  if (event.source === 'lateJoiner') {
    return t('notice.undone.lateJoiner', { groupSize: stop.groupSize ?? '–' });
  }
  if (event.previousKeys !== null) {
    return t('notice.undone.assignment');
  }
  const guest = findGuest(guests, event.guestId);
  if (event.result === 'new' && guest !== undefined) {
    return t('notice.undone.guest', { name: formatGuestName(guest) });
  }
  return t(`notice.undone.${event.result}`);
}
