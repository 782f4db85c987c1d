import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { StatePanel } from '../../components/StatePanel';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { launchApp } from '../../store/thunks/storageThunks';

/** Shown while the database opens, and instead of an empty archive when it cannot be opened. */
export function StorageScreen() {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => state.storage.status === 'failed');
  if (!hasFailed) {
    return (
      <Screen>
        <Spinner />
      </Screen>
    );
  }
  return (
    <Screen
      footer={<Button label={t('common.tryAgain')} onPress={() => void dispatch(launchApp())} />}>
      <StatePanel
        icon="DatabaseZap"
        title={t('errors.databaseTitle')}
        message={t('errors.databaseMessage')}
      />
    </Screen>
  );
}
