import { Button } from '../../components/Button';
import { Sheet, SheetConfirmation, SheetContent, type SheetState } from '../../components/Sheet';
import { getOpenCount } from '../../domain/openCount';
import type { TourRecord } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { joinDetails } from '../../lib/joinDetails';
import { useAppDispatch } from '../../store/hooks';
import { discardRunningTour } from '../../store/thunks/deletionThunks';
import { finishRunningTour } from '../../store/thunks/tourThunks';

export type TourMenuStep = 'menu' | 'confirmDiscard';

interface TourMenuSheetProps {
  record: TourRecord;
  elapsedSec: number;
  sheet: SheetState<TourMenuStep>;
}

export function TourMenuSheet({ record, elapsedSec, sheet }: TourMenuSheetProps) {
  const { t, formatTourTitle, formatDuration, formatCount } = useLocalization();
  const dispatch = useAppDispatch();
  const count = getOpenCount(record);
  const hasUnsavedCount = count !== null && count.events.length > 0;
  return (
    <Sheet sheet={sheet} label={t('start.tourMenu')}>
      {sheet.content === 'menu' && (
        <SheetContent
          title={formatTourTitle(record.tour)}
          caption={joinDetails(
            formatDuration(elapsedSec),
            t('tour.stopCount', { count: record.stops.length }),
          )}
          message={
            hasUnsavedCount
              ? t('start.finishOpenStop', { figures: formatCount(count.stop) })
              : undefined
          }
          onCancel={sheet.close}>
          <Button
            icon="Flag"
            label={t('start.finish')}
            onPress={() => sheet.closeThen(() => dispatch(finishRunningTour()))}
          />
          <Button
            icon="Trash"
            tone="dangerTint"
            label={t('common.discard')}
            onPress={() => sheet.open('confirmDiscard')}
          />
        </SheetContent>
      )}
      {sheet.content === 'confirmDiscard' && (
        <SheetConfirmation
          title={t('start.discardTitle')}
          message={t('start.discardMessage')}
          onCancel={sheet.close}
          confirmLabel={t('common.discard')}
          onConfirm={() => sheet.closeThen(() => dispatch(discardRunningTour()))}
        />
      )}
    </Sheet>
  );
}
