import { useImperativeHandle, type Ref } from 'react';
import { Button } from '../../components/Button';
import { SheetContent } from '../../components/Sheet';
import { StopFields, useStopForm } from '../../components/StopFields';
import { isModeLocked } from '../../domain/stops';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOpenCount } from '../../store/selectors';
import { editOpenStop } from '../../store/thunks/stopThunks';
import type { CounterStop } from './types';

export interface StopEditorHandle {
  /** Applies a valid form and calls `onDone`, or shows the form's error. */
  submitForm: () => void;
}

interface StopEditorProps {
  ref: Ref<StopEditorHandle>;
  stop: CounterStop;
  onDone: () => void;
  onDiscard: () => void;
}

/** Saves the name as it is typed. The size waits, so the "4" of "48" never completes a group. */
export function StopEditor({ ref, stop, onDone, onDiscard }: StopEditorProps) {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectOpenCount);
  const {
    control,
    formState: { dirtyFields },
    handleSubmit,
  } = useStopForm(stop);

  function applyForm(onApplied: () => void) {
    void handleSubmit(({ groupSize, ...setup }) => {
      // An NFC read can raise the size while the form is open, and an untouched field keeps that.
      dispatch(editOpenStop(dirtyFields.groupSize ? { ...setup, groupSize } : setup));
      onApplied();
    })();
  }
  useImperativeHandle(ref, () => ({ submitForm: () => applyForm(onDone) }));

  return (
    <SheetContent title={t('counter.edit')}>
      <StopFields
        control={control}
        stopIndex={stop.index}
        isModeLocked={count !== null && isModeLocked(count)}
        onNameChange={name => dispatch(editOpenStop({ name }))}
      />
      <Button
        tone="dangerTint"
        icon="Trash"
        label={t('counter.discard')}
        onPress={() => applyForm(onDiscard)}
      />
      <Button label={t('common.done')} onPress={() => applyForm(onDone)} />
    </SheetContent>
  );
}
