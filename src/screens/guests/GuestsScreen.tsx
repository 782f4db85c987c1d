import { Button } from '../../components/Button';
import { CountSummary } from '../../components/CountSummary';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSheet } from '../../components/Sheet';
import { StatePanel } from '../../components/StatePanel';
import { filterAttendance } from '../../domain/attendance';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import type { RootScreenProps } from '../../navigation/types';
import { AttendanceList } from './AttendanceList';
import { GuestSearchField } from './GuestSearchField';
import { GuestSheet, type GuestSheetContent } from './GuestSheet';
import { useGuestSearch } from './useGuestSearch';

export function GuestsScreen({ navigation }: RootScreenProps<'Guests'>) {
  const { t } = useLocalization();
  const { attendance, matches, matchedQuery, query, setQuery } = useGuestSearch();
  const sheet = useSheet<GuestSheetContent>();
  const hasGuests = attendance.length > 0;
  const presentCount = filterAttendance(attendance, 'present').length;
  const excusedCount = filterAttendance(attendance, 'excused').length;
  const caption = joinDetails(
    hasGuests &&
      t('guests.presentCount', {
        presentCount,
        participantCount: attendance.length - excusedCount,
      }),
    excusedCount > 0 && t('guests.excusedCount', { excusedCount }),
  );
  const addGuestsButton = {
    icon: 'FileUp',
    label: t('import.title'),
    onPress: () => navigation.navigate('AddGuests'),
  } as const;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('guests.title')}
          caption={caption}
          onBack={() => navigation.goBack()}>
          {hasGuests && <IconButton {...addGuestsButton} />}
        </ScreenHeader>
      }
      footer={hasGuests ? <CountSummary /> : <Button {...addGuestsButton} />}>
      {hasGuests ? (
        <>
          <GuestSearchField value={query} onChange={setQuery} />
          <AttendanceList
            attendance={attendance}
            matches={matches}
            matchedQuery={matchedQuery}
            onOpenGuest={sheet.open}
          />
        </>
      ) : (
        <StatePanel
          icon="UsersRound"
          title={t('guests.emptyTitle')}
          message={t('guests.emptyMessage')}
        />
      )}
      <GuestSheet attendance={attendance} sheet={sheet} />
    </Screen>
  );
}
