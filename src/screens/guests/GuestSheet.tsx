import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet, SheetContent, type SheetState } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { GuestAttendance } from '../../domain/attendance';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { useAppDispatch } from '../../store/hooks';
import {
  deleteGuest,
  setGuestExcused,
  unmarkGuest,
  updateGuestDetails,
} from '../../store/thunks/guestThunks';
import type { AppThunk } from '../../store/types';
import { GuestRemovalChoice } from './GuestRemovalChoice';

export interface GuestSheetContent {
  guestId: string;
  step: 'details' | 'confirmRemoval';
}

interface GuestSheetProps {
  attendance: GuestAttendance[];
  sheet: SheetState<GuestSheetContent>;
}

export function GuestSheet({ attendance, sheet }: GuestSheetProps) {
  const { t, formatGuestName, formatKey } = useLocalization();
  const dispatch = useAppDispatch();
  const entry = attendance.find(({ guest }) => guest.id === sheet.content?.guestId);
  if (entry === undefined) {
    return null;
  }
  const { guest, status, isMarkedManually } = entry;
  const guestId = guest.id;
  const closeAndDispatch = (thunk: AppThunk) => sheet.closeThen(() => dispatch(thunk));

  return (
    <Sheet sheet={sheet} label={formatGuestName(guest)}>
      {sheet.content?.step === 'details' ? (
        <SheetContent
          title={formatGuestName(guest)}
          caption={joinDetails(...guest.keys.map(formatKey))}>
          <TextField
            label={t('guests.name')}
            placeholder={t('guests.defaultName', { number: guest.number })}
            autoCapitalize="words"
            autoCorrect={false}
            value={guest.name}
            onChangeText={name => dispatch(updateGuestDetails(guestId, { name }))}
          />
          <TextField
            label={t('guests.note')}
            placeholder={t('guests.notePlaceholder')}
            value={guest.note}
            onChangeText={note => dispatch(updateGuestDetails(guestId, { note }))}
          />
          <ButtonRow>
            {status === 'missing' && (
              <Button
                tone="muted"
                icon="Armchair"
                label={t('guests.sittingOut')}
                onPress={() => closeAndDispatch(setGuestExcused(guestId, true))}
              />
            )}
            {isMarkedManually && (
              <Button
                tone="muted"
                icon="Undo2"
                label={t('guests.notHere')}
                onPress={() => closeAndDispatch(unmarkGuest(guestId))}
              />
            )}
            <Button
              tone="dangerTint"
              icon="Trash"
              label={t('guests.remove')}
              onPress={() => sheet.open({ guestId, step: 'confirmRemoval' })}
            />
          </ButtonRow>
          <Button label={t('common.done')} onPress={sheet.close} />
        </SheetContent>
      ) : (
        <GuestRemovalChoice
          guest={guest}
          onRemove={lowersGroupSize => closeAndDispatch(deleteGuest({ guestId, lowersGroupSize }))}
          onCancel={sheet.close}
        />
      )}
    </Sheet>
  );
}
