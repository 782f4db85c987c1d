import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadNextArchivePage } from '../../store/thunks/archiveThunks';
import { Callout } from '../Callout';
import { InlineAction } from '../InlineAction';
import { Spinner } from '../Spinner';

/** The end of a list of archived tours while its next page loads or has failed. */
export function ArchiveLoadState() {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.archive.status);
  if (status !== 'failed') {
    return status === 'loaded' ? null : <Spinner />;
  }
  return (
    <Callout
      severity="error"
      message={t('archive.errorTitle')}
      action={
        <InlineAction
          label={t('common.retry')}
          color="onDangerContainer"
          onPress={() => void dispatch(loadNextArchivePage())}
        />
      }
    />
  );
}
