import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useLocalization } from '../../i18n/useLocalization';
import { Sheet, SheetConfirmation, useSheet } from '../Sheet';

export interface LeaveConfirmationProps {
  hasInput: boolean;
  /** A ref, because the screen submits and leaves before it renders again. */
  isSubmittedRef: RefObject<boolean>;
  /** Set while going back only returns to an earlier step of the screen. */
  onStepBack?: () => void;
}

/** Asks before any way of going back drops what the guide typed. */
export function LeaveConfirmation({
  hasInput,
  isSubmittedRef,
  onStepBack,
}: LeaveConfirmationProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const sheet = useSheet<NavigationAction>();
  const leaveAction = sheet.content;

  usePreventRemove(hasInput, ({ data: { action } }) => {
    if (isSubmittedRef.current) {
      navigation.dispatch(action);
    } else if (onStepBack !== undefined) {
      onStepBack();
    } else {
      sheet.open(action);
    }
  });

  return (
    <Sheet sheet={sheet} label={t('common.discardInputTitle')}>
      {leaveAction && (
        <SheetConfirmation
          title={t('common.discardInputTitle')}
          message={t('common.discardInputMessage')}
          cancelLabel={t('common.keepEditing')}
          onCancel={sheet.close}
          confirmLabel={t('common.discard')}
          onConfirm={() => sheet.closeThen(() => navigation.dispatch(leaveAction))}
        />
      )}
    </Sheet>
  );
}
