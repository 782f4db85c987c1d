import { Button } from '../../components/Button';
import { SheetContent } from '../../components/Sheet';
import { isExcused } from '../../domain/guests';
import type { Guest } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentStop } from '../../store/selectors';

interface GuestRemovalChoiceProps {
  guest: Guest;
  onRemove: (lowersGroupSize: boolean) => void;
  onCancel: () => void;
}

/** Asks what happens to the size, because lowering it unasked could complete the group falsely. */
export function GuestRemovalChoice({ guest, onRemove, onCancel }: GuestRemovalChoiceProps) {
  const { t, formatGuestName } = useLocalization();
  const groupSize = useAppSelector(state => selectCurrentStop(state)?.groupSize ?? 0);
  return (
    <SheetContent
      title={formatGuestName(guest)}
      message={t('guests.removeMessage')}
      onCancel={onCancel}>
      {groupSize === 0 || isExcused(guest) ? (
        <Button tone="danger" label={t('guests.remove')} onPress={() => onRemove(false)} />
      ) : (
        <>
          <Button
            tone="dangerTint"
            label={t('guests.removeAndLower', { groupSize: groupSize - 1 })}
            onPress={() => onRemove(true)}
          />
          <Button
            tone="dangerTint"
            label={t('guests.removeAndKeep', { groupSize })}
            onPress={() => onRemove(false)}
          />
        </>
      )}
    </SheetContent>
  );
}
