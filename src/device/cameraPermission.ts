import {Camera} from 'react-native-vision-camera';
import type {PermissionStatus} from '@interfaces/permission';

// On Android even a granted request pauses the activity, so it is skipped.
export const requestCameraPermission = async (): Promise<PermissionStatus> =>
  Camera.getCameraPermissionStatus() === 'granted'
    ? 'granted'
    : Camera.requestCameraPermission();
