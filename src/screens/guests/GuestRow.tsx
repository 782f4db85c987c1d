import { GuestAvatar } from '../../components/GuestAvatar';
import { Row, type RowProps } from '../../components/Row';
import type { GuestAttendance } from '../../domain/attendance';
import { isSameDay } from '../../domain/zonedTime';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectRunningRecord } from '../../store/selectors';
import { LateJoinerTag } from './LateJoinerTag';

const AVATAR_TONES = { missing: 'warningTint', present: 'primaryTint', excused: 'muted' } as const;

interface GuestRowProps extends Pick<RowProps, 'action' | 'trailing' | 'onPress'> {
  entry: GuestAttendance;
}

export function GuestRow({ entry: { guest, status, lastSeen }, ...rowProps }: GuestRowProps) {
  const { t, formatGuestName, formatGuestDetails, formatStopName, formatTime, formatDateTime } =
    useLocalization();
  const { clock } = useServices();
  const excusedStop = useAppSelector(state =>
    guest.excusedStopIndex === null
      ? undefined
      : selectRunningRecord(state)?.stops[guest.excusedStopIndex],
  );

  function describeStatus(): string {
    if (excusedStop !== undefined) {
      return t('guests.since', { stopName: formatStopName(excusedStop) });
    }
    if (lastSeen === null) {
      return t('guests.notSeen');
    }
    const isToday = isSameDay(lastSeen, clock.getTime());
    return t('guests.seen', { time: isToday ? formatTime(lastSeen) : formatDateTime(lastSeen) });
  }

  return (
    <Row
      {...rowProps}
      title={formatGuestName(guest)}
      caption={joinDetails(formatGuestDetails(guest), describeStatus())}
      leading={<GuestAvatar guest={guest} tone={AVATAR_TONES[status]} />}>
      {guest.joinedLate && <LateJoinerTag />}
    </Row>
  );
}
