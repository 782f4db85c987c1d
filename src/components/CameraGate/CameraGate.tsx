import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/ServicesContext';
import { useSystemBarTheme } from '../../theme/systemBars';
import { ThemeContext, useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Spinner } from '../Spinner';
import { StatePanel } from '../StatePanel';
import { useCameraAccess } from './useCameraAccess';

export interface CameraGateProps {
  title: string;
  caption?: string;
  /** Tells the guide why this screen needs the camera. */
  purpose: string;
  backLabel: string;
  renderCamera: (onError: (error: Error) => void) => ReactNode;
}

/** Renders a camera screen once access is granted, and every other state in its place. */
export function CameraGate({ title, caption, purpose, backLabel, renderCamera }: CameraGateProps) {
  const { t } = useLocalization();
  const { permissions } = useServices();
  const { themeName } = useTheme();
  const navigation = useNavigation();
  const { status, reportError, retryAccess } = useCameraAccess();
  useSystemBarTheme(status === 'granted' || status === 'checking' ? 'black' : themeName);

  const header = (
    <ScreenHeader isCompact title={title} caption={caption} onBack={() => navigation.goBack()} />
  );
  if (status === 'granted') {
    return <ThemeContext value="black">{renderCamera(reportError)}</ThemeContext>;
  }
  if (status === 'checking') {
    return (
      <ThemeContext value="black">
        <Screen header={header}>
          <Spinner />
        </Screen>
      </ThemeContext>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {status === 'denied' && (
            <Button label={t('camera.openSettings')} onPress={permissions.openAppSettings} />
          )}
          {status === 'error' && <Button label={t('common.tryAgain')} onPress={retryAccess} />}
          <Button tone="surface" label={backLabel} onPress={() => navigation.goBack()} />
        </>
      }>
      <StatePanel
        icon={status === 'asking' ? 'Camera' : 'CameraOff'}
        title={t(`camera.${status}Title`)}
        message={
          status === 'asking' || status === 'denied' ? purpose : t(`camera.${status}Message`)
        }
      />
    </Screen>
  );
}
