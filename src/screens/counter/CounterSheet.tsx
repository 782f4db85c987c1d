import { useRef } from 'react';
import { Sheet, SheetConfirmation } from '../../components/Sheet';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch } from '../../store/hooks';
import { resetCount } from '../../store/thunks/countThunks';
import { CounterMenu } from './CounterMenu';
import { SaveConfirmation } from './SaveConfirmation';
import { StopEditor, type StopEditorHandle } from './StopEditor';
import type { CounterProps } from './types';

export function CounterSheet(props: CounterProps) {
  const { stop, actions } = props;
  const { sheet } = actions;
  const { t, formatStopName } = useLocalization();
  const dispatch = useAppDispatch();
  const editorRef = useRef<StopEditorHandle>(null);

  function handleRequestClose() {
    if (editorRef.current === null) {
      sheet.close();
    } else {
      editorRef.current.submitForm();
    }
  }

  function handleReset() {
    dispatch(resetCount());
    sheet.close();
  }

  return (
    <Sheet sheet={sheet} label={formatStopName(stop)} onRequestClose={handleRequestClose}>
      {sheet.content === 'menu' && <CounterMenu {...props} />}
      {sheet.content === 'edit' && (
        <StopEditor
          ref={editorRef}
          stop={stop}
          onDone={sheet.close}
          onDiscard={actions.requestDiscard}
        />
      )}
      {sheet.content === 'confirmSave' && (
        <SaveConfirmation onSave={actions.confirmSave} onCancel={sheet.close} />
      )}
      {sheet.content === 'confirmReset' && (
        <SheetConfirmation
          title={t('counter.resetTitle')}
          message={t('counter.resetMessage')}
          onCancel={sheet.close}
          icon="RotateCcw"
          confirmLabel={t('counter.reset')}
          onConfirm={handleReset}
        />
      )}
      {sheet.content === 'confirmDiscard' && (
        <SheetConfirmation
          title={t('counter.discardTitle')}
          message={t('counter.discardMessage')}
          onCancel={sheet.close}
          confirmLabel={t('common.discard')}
          onConfirm={actions.confirmDiscard}
        />
      )}
    </Sheet>
  );
}
