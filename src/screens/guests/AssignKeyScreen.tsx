import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Icon } from '../../components/Icon';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet, SheetContent, useSheet } from '../../components/Sheet';
import { filterAttendance } from '../../domain/attendance';
import type { Guest } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { recordCount } from '../../store/thunks/countThunks';
import { GuestRow } from './GuestRow';
import { GuestSearchField } from './GuestSearchField';
import { useGuestSearch } from './useGuestSearch';

const SECTION_STATUSES = ['missing', 'excused', 'present'] as const;

/** Links an unknown card or code to a known guest, and counts that guest. */
export function AssignKeyScreen({ navigation, route }: RootScreenProps<'AssignKey'>) {
  const { t, formatKey, formatGuestName } = useLocalization();
  const dispatch = useAppDispatch();
  const { matches, matchedQuery, query, setQuery } = useGuestSearch();
  const sheet = useSheet<Guest>();
  const chosenGuest = sheet.content;

  function assignKey(guest: Guest, droppedKeys: string[]) {
    if (navigation.isFocused()) {
      const { key, kind } = route.params;
      dispatch(
        recordCount({
          source: kind,
          guestKey: key,
          assignment: { guestId: guest.id, droppedKeys },
        }),
      );
      navigation.goBack();
    }
  }

  function chooseGuest(guest: Guest) {
    if (guest.keys.length === 0) {
      assignKey(guest, []);
    } else {
      sheet.open(guest);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('notice.assign')}
          caption={formatKey(route.params)}
          onBack={() => navigation.goBack()}
        />
      }>
      <GuestSearchField value={query} onChange={setQuery} />
      <RowList
        key={matchedQuery}
        header={
          matches.length === 0 ? (
            <Callout severity="info" message={t('guests.noMatch')} />
          ) : undefined
        }
        sections={SECTION_STATUSES.map(status => ({
          key: status,
          label: t(`guests.status.${status}`),
          data: filterAttendance(matches, status),
        }))}
        getKey={entry => entry.guest.id}
        renderRow={entry => (
          <GuestRow
            entry={entry}
            trailing={<Icon name="Link" color="primary" />}
            onPress={() => chooseGuest(entry.guest)}
          />
        )}
      />
      <Sheet sheet={sheet} label={t('notice.assign')}>
        {chosenGuest && (
          <SheetContent
            title={formatGuestName(chosenGuest)}
            message={t('guests.assignMessage')}
            onCancel={sheet.close}>
            {chosenGuest.keys.map(oldKey => (
              <Button
                key={oldKey.key}
                label={t('guests.replaceKey', { code: formatKey(oldKey) })}
                onPress={() => sheet.closeThen(() => assignKey(chosenGuest, [oldKey.key]))}
              />
            ))}
            <Button
              tone="primaryTint"
              label={t('guests.keepKeys')}
              onPress={() => sheet.closeThen(() => assignKey(chosenGuest, []))}
            />
          </SheetContent>
        )}
      </Sheet>
    </Screen>
  );
}
