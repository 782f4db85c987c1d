import { memo, useCallback, useEffect, useState } from 'react';
import { Callout } from '../../components/Callout';
import { RowList } from '../../components/RowList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { filterAttendance, type GuestAttendance } from '../../domain/attendance';
import { getMissingCount } from '../../domain/stopFigures';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCurrentStop } from '../../store/selectors';
import { recordCount } from '../../store/thunks/countThunks';
import { AttendanceRow } from './AttendanceRow';
import type { GuestSheetContent } from './GuestSheet';

/** A marked row stays this long, so that a double tap cannot mark the guest who moves up. */
const MARKED_ROW_DELAY_MS = 700;

interface AttendanceListProps {
  attendance: GuestAttendance[];
  matches: GuestAttendance[];
  matchedQuery: string;
  onOpenGuest: (content: GuestSheetContent) => void;
}

export const AttendanceList = memo(function AttendanceList({
  attendance,
  matches,
  matchedQuery,
  onOpenGuest,
}: AttendanceListProps) {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const stop = useAppSelector(selectCurrentStop);
  const [tab, setTab] = useState<'missing' | 'present'>('missing');
  const [markedGuestIds, setMarkedGuestIds] = useState<string[]>([]);

  useEffect(() => {
    if (markedGuestIds.length > 0) {
      const timeout = setTimeout(() => setMarkedGuestIds([]), MARKED_ROW_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [markedGuestIds]);

  const markPresent = useCallback(
    (guestId: string) => {
      dispatch(recordCount({ source: 'manual', guestId }));
      setMarkedGuestIds(guestIds => [...guestIds, guestId]);
    },
    [dispatch],
  );

  const isInTab = ({ status, guest }: GuestAttendance) =>
    status === tab || markedGuestIds.includes(guest.id);
  const tabEntries = matches.filter(isInTab);
  const unlistedCount =
    ((stop && getMissingCount(stop)) ?? 0) - filterAttendance(attendance, 'missing').length;
  const hasUnlistedWarning = tab === 'missing' && unlistedCount > 0;
  const emptyMessage = matchedQuery === '' ? t(`guests.emptyTab.${tab}`) : t('guests.noMatch');

  return (
    <RowList
      // Each result starts at the top, and with one screen of rows whatever its length.
      key={matchedQuery}
      header={
        <>
          <SegmentedControl
            role="tab"
            options={(['missing', 'present'] as const).map(value => ({
              value,
              label: `${t(`guests.status.${value}`)} ${filterAttendance(matches, value).length}`,
            }))}
            value={tab}
            onChange={setTab}
          />
          {hasUnlistedWarning && (
            <Callout
              severity="warning"
              message={t('guests.unlistedMissing', { count: unlistedCount })}
            />
          )}
          {tabEntries.length === 0 && !hasUnlistedWarning && (
            <Callout severity="info" message={emptyMessage} />
          )}
        </>
      }
      sections={[
        { key: tab, data: tabEntries },
        {
          key: 'excused',
          label: t('guests.status.excused'),
          data: filterAttendance(matches, 'excused'),
        },
      ]}
      getKey={entry => entry.guest.id}
      renderRow={entry => (
        <AttendanceRow entry={entry} onOpen={onOpenGuest} onMarkPresent={markPresent} />
      )}
    />
  );
});
