import {Camera} from 'react-native-vision-camera';
import type {PermissionStatus} from '@interfaces/permission';

export const getCameraPermission = (): PermissionStatus =>
  Camera.getCameraPermissionStatus() === 'granted' ? 'granted' : 'denied';

// On Android even a granted request pauses the activity, so it is skipped.
export const requestCameraPermission = async (): Promise<PermissionStatus> =>
  getCameraPermission() === 'granted'
    ? 'granted'
    : Camera.requestCameraPermission();
