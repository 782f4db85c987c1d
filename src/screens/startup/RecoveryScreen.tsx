import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatePanel } from '../../components/StatePanel';
import { useLocalization } from '../../i18n/useLocalization';

/** Replaces the navigator after a render error. The store is above it, so the count is kept. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useLocalization();
  return (
    <Screen footer={<Button label={t('errors.backToStart')} onPress={resetErrorBoundary} />}>
      <StatePanel
        icon="CircleAlert"
        title={t('errors.renderTitle')}
        message={t('errors.renderMessage')}
      />
    </Screen>
  );
}
