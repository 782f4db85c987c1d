import { useCallback, useEffect, useState } from 'react';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import type { CameraPermission } from '../../services/Permissions';
import { useServices } from '../../services/ServicesContext';

type CameraStatus = 'checking' | 'asking' | 'granted' | 'denied' | 'unavailable' | 'error';

/** Asks for the camera once, and checks again when the guide returns from the system settings. */
export function useCameraAccess() {
  const { permissions, logger } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');

  const reportError = useCallback(
    (error: unknown) => {
      logger.logError('The camera failed', error);
      setStatus('error');
    },
    [logger],
  );

  const requestAccess = useCallback(() => {
    permissions
      .checkCamera()
      .then(permission => {
        if (permission !== 'denied') {
          return permission;
        }
        setStatus('asking');
        return permissions.requestCamera();
      })
      .then(permission => setStatus(toCameraStatus(permission)), reportError);
  }, [permissions, reportError]);

  useEffect(requestAccess, [requestAccess]);

  // Requesting here would loop, because the system's dialog itself changes the app state.
  useAppStateListener(appState => {
    if (appState === 'active' && status === 'denied') {
      permissions
        .checkCamera()
        .then(permission => setStatus(toCameraStatus(permission)), reportError);
    }
  });

  return { status, reportError, retryAccess: requestAccess };
}

function toCameraStatus(permission: CameraPermission): CameraStatus {
  return permission === 'blocked' ? 'denied' : permission;
}
