import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { StopFields, useStopForm } from '../../components/StopFields';
import { countParticipants } from '../../domain/guests';
import { getNextStopSetup } from '../../domain/stops';
import type { TourSetup } from '../../domain/tours';
import type { StopSetup } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectExpectedGuests, selectRunningRecord } from '../../store/selectors';
import { pendingGuestListsCleared } from '../../store/slices/counterSlice';
import { startCount } from '../../store/thunks/stopThunks';
import { GuestListRow } from './GuestListRow';
import { TourFields } from './TourFields';

const EMPTY_TOUR_SETUP: TourSetup = { title: '', place: null };

export function CountSetupScreen({ navigation }: RootScreenProps<'CountSetup'>) {
  const { t, formatTourTitle } = useLocalization();
  const dispatch = useAppDispatch();
  // The form describes the tour as it was on opening, also while the screen slides away.
  const [record] = useState(useAppSelector(selectRunningRecord));
  const initialTourSetup = record?.tour ?? EMPTY_TOUR_SETUP;
  const stopIndex = record?.stops.length ?? 0;

  const [tourSetup, setTourSetup] = useState<TourSetup>(initialTourSetup);
  const { control, formState, getValues, setValue, handleSubmit } = useStopForm(
    getNextStopSetup(record),
  );
  const mode = useWatch({ control, name: 'mode' });
  const hasTypedStop = Boolean(formState.dirtyFields.name ?? formState.dirtyFields.groupSize);
  const isSubmittedRef = useRef(false);

  const guests = useAppSelector(selectExpectedGuests);
  const hasPendingGuests = useAppSelector(state => state.counter.pendingGuestLists.length > 0);
  const listedCount = hasPendingGuests ? countParticipants(guests) : 0;
  useEffect(() => {
    if (listedCount > (Number(getValues('groupSize')) || 0)) {
      setValue('groupSize', String(listedCount), { shouldValidate: true });
    }
  }, [listedCount, getValues, setValue]);
  useEffect(() => () => void dispatch(pendingGuestListsCleared()), [dispatch]);

  function startCounting(stop: StopSetup) {
    if (!isSubmittedRef.current) {
      isSubmittedRef.current = true;
      dispatch(startCount({ tour: tourSetup, stop }));
      navigation.replace('Counter');
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('start.newCount')}
          caption={joinDetails(
            record === null ? t('setup.newTour') : formatTourTitle(record.tour),
            t('stop.number', { number: stopIndex + 1 }),
          )}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <DoubleTapGuard>
          <Button label={t('setup.start')} onPress={() => void handleSubmit(startCounting)()} />
        </DoubleTapGuard>
      }>
      <ScrollContent>
        <StopFields control={control} stopIndex={stopIndex}>
          {(mode === 'identified' || hasPendingGuests) && (
            <GuestListRow guestCount={guests.length} />
          )}
        </StopFields>
        <TourFields value={tourSetup} onChange={setTourSetup} hasTitleField={stopIndex === 0} />
      </ScrollContent>
      <LeaveConfirmation
        hasInput={hasPendingGuests || tourSetup !== initialTourSetup || hasTypedStop}
        isSubmittedRef={isSubmittedRef}
      />
    </Screen>
  );
}
