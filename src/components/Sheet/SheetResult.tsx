import { useLocalization } from '../../i18n/useLocalization';
import { Callout } from '../Callout';
import { SheetContent } from './SheetContent';

export interface OperationResult {
  isSuccess: boolean;
  title: string;
  message: string;
}

export interface SheetResultProps {
  result: OperationResult;
  onClose: () => void;
}

export function SheetResult({ result: { isSuccess, title, message }, onClose }: SheetResultProps) {
  const { t } = useLocalization();
  return (
    <SheetContent
      title={title}
      cancelLabel={t(isSuccess ? 'common.done' : 'common.close')}
      onCancel={onClose}>
      {isSuccess ? (
        <Callout severity="info" icon="CircleCheck" message={message} />
      ) : (
        <Callout severity="error" message={message} />
      )}
    </SheetContent>
  );
}
