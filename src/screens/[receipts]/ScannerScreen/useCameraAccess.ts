import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useRuntime} from '@hooks/useRuntime';
import type {PermissionStatus} from '@interfaces/permission';

export type CameraStatus = PermissionStatus | 'requesting' | 'failed';

const subscribeToAppState = (listener: () => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};
const isAppVisible = () => AppState.currentState !== 'background';

/** Asks for the camera once, and checks again on each return to the app. */
export const useCameraAccess = () => {
  const {services} = useRuntime();
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);
  const requestCamera = useCallback(() => {
    services
      .requestCameraPermission()
      .then(setStatus, () => setStatus('failed'));
  }, [services]);

  useEffect(() => {
    requestCamera();
    // Android's prompt pauses the app, so requesting on each return would loop.
    return services.events.onForeground(() =>
      setStatus(services.getCameraPermission()),
    );
  }, [requestCamera, services]);

  return {
    status,
    isActive: isFocused && isVisible,
    requestCamera,
    reportFailure: () => setStatus('failed'),
  };
};
