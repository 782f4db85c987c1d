import { Button } from '../../components/Button';
import { SheetContent } from '../../components/Sheet';
import { getMissingCount, getOverCount, getStopStatus } from '../../domain/stopFigures';
import type { Stop } from '../../domain/types';
import type { Localization } from '../../i18n/localization';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCurrentStop } from '../../store/selectors';
import { editOpenStop } from '../../store/thunks/stopThunks';

interface SaveConfirmationProps {
  onSave: () => void;
  onCancel: () => void;
}

/** Names the difference before a stop is saved short or over. */
export function SaveConfirmation({ onSave, onCancel }: SaveConfirmationProps) {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const stop = useAppSelector(selectCurrentStop);
  if (stop === null) {
    return null;
  }
  const { counted, groupSize } = stop;

  function saveWithCountedSize() {
    dispatch(editOpenStop({ groupSize: counted }));
    onSave();
  }

  return (
    <SheetContent
      title={describeDifference(stop, localization)}
      message={t('counter.saveMessage', { counted, groupSize })}>
      {getStopStatus(stop) === 'over' && (
        <Button
          tone="primaryTint"
          icon="UsersRound"
          label={t('counter.saveWithSize', { counted })}
          onPress={saveWithCountedSize}
        />
      )}
      <Button
        tone="warningTint"
        icon="TriangleAlert"
        label={t('counter.saveAnyway')}
        onPress={onSave}
      />
      <Button label={t('counter.keepCounting')} onPress={onCancel} />
    </SheetContent>
  );
}

/** An NFC read can close the difference while the sheet is open. */
function describeDifference(stop: Stop, { t }: Localization): string {
  switch (getStopStatus(stop)) {
    case 'short':
      return t('counter.shortTitle', { count: getMissingCount(stop) ?? 0 });
    case 'over':
      return t('counter.overTitle', { count: getOverCount(stop) });
    default:
      return t('counter.save');
  }
}
