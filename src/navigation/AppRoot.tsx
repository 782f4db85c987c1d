import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { LocalizationProvider } from '../i18n/LocalizationProvider';
import { RecoveryScreen } from '../screens/startup/RecoveryScreen';
import { StorageScreen } from '../screens/startup/StorageScreen';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { launchApp, retryWrites } from '../store/thunks/storageThunks';
import { ThemeProvider } from '../theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';

/** Opens the storage, applies the settings, and shows the navigator once both are loaded. */
export function AppRoot() {
  const dispatch = useAppDispatch();
  const { display, logger } = useServices();
  const storageStatus = useAppSelector(state => state.storage.status);
  const { isLoaded, values: settings } = useAppSelector(state => state.settings);

  useEffect(() => {
    void dispatch(launchApp());
  }, [dispatch]);

  useAppStateListener(() => void dispatch(retryWrites()));

  useEffect(() => {
    if (settings.portraitLock) {
      display.setPortraitLock(true);
      return () => display.setPortraitLock(false);
    }
  }, [display, settings.portraitLock]);

  if (!isLoaded && storageStatus === 'opening') {
    return null;
  }
  return (
    <ThemeProvider setting={settings.theme}>
      <LocalizationProvider setting={settings.language}>
        <ErrorBoundary
          FallbackComponent={RecoveryScreen}
          onError={error => logger.logError('A screen failed to render', error)}>
          {storageStatus === 'ready' ? <RootNavigator /> : <StorageScreen />}
        </ErrorBoundary>
      </LocalizationProvider>
    </ThemeProvider>
  );
}
