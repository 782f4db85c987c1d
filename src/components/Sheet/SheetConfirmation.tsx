import { Button } from '../Button';
import type { IconName } from '../Icon';
import { SheetContent, type SheetContentProps } from './SheetContent';

export interface SheetConfirmationProps extends Pick<
  SheetContentProps,
  'title' | 'message' | 'cancelLabel'
> {
  confirmLabel: string;
  icon?: IconName;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that destroys something. */
export function SheetConfirmation({
  confirmLabel,
  icon = 'Trash',
  onConfirm,
  ...contentProps
}: SheetConfirmationProps) {
  return (
    <SheetContent {...contentProps}>
      <Button tone="danger" icon={icon} label={confirmLabel} onPress={onConfirm} />
    </SheetContent>
  );
}
