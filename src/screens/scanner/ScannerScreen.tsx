import { CameraGate } from '../../components/CameraGate';
import { useLocalization } from '../../i18n/useLocalization';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentStop } from '../../store/selectors';
import { LiveScanner } from './LiveScanner';

export function ScannerScreen() {
  const { t, formatStopName } = useLocalization();
  const stopName = useAppSelector(state => {
    const stop = selectCurrentStop(state);
    return stop === null ? '' : formatStopName(stop);
  });
  return (
    <CameraGate
      title={t('scanner.title')}
      caption={stopName}
      purpose={t('scanner.purpose')}
      backLabel={t('scanner.back')}
      renderCamera={onError => <LiveScanner stopName={stopName} onError={onError} />}
    />
  );
}
