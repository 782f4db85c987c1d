import { useNavigation } from '@react-navigation/native';
import { MAX_STOP_NAME_LENGTH } from '../../domain/limits';
import type { TourRecord } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { useAppDispatch } from '../../store/hooks';
import { reopenCurrentStop } from '../../store/thunks/stopThunks';
import { updateStopName } from '../../store/thunks/tourThunks';
import { Button } from '../Button';
import { Sheet, SheetContent, type SheetState } from '../Sheet';
import { StopAbsences } from '../StopAbsences';
import { TextField } from '../TextField';

export interface StopSheetProps {
  record: TourRecord;
  /** Its content is the stop's id. */
  sheet: SheetState<string>;
}

/** Renames a stop, and leads back into the running tour's newest one. */
export function StopSheet({ record, sheet }: StopSheetProps) {
  const { t, formatStopTime, formatCount } = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const stop = record.stops.find(({ id }) => id === sheet.content);
  const isCurrentStop = record.tour.status === 'running' && stop === record.stops.at(-1);

  function openCounter() {
    dispatch(reopenCurrentStop());
    navigation.navigate('Counter');
  }

  return (
    <Sheet sheet={sheet} label={t('counter.edit')}>
      {stop && (
        <SheetContent
          title={t('counter.edit')}
          caption={joinDetails(formatStopTime(stop, record), formatCount(stop))}>
          <StopAbsences stop={stop} guests={record.guests} />
          <TextField
            label={t('stop.name')}
            placeholder={t('stop.defaultName', { number: stop.index + 1 })}
            maxLength={MAX_STOP_NAME_LENGTH}
            value={stop.name}
            onChangeText={name => dispatch(updateStopName(stop.tourId, stop.id, name))}
          />
          {isCurrentStop && (
            <Button
              tone="primaryTint"
              icon="Play"
              label={t(stop.savedAt === null ? 'start.continueCount' : 'stop.reopen')}
              onPress={() => sheet.closeThen(openCounter)}
            />
          )}
          <Button label={t('common.done')} onPress={sheet.close} />
        </SheetContent>
      )}
    </Sheet>
  );
}
