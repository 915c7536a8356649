import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import {createBackendClient} from '@api/createBackendClient';
import type {SystemEvents} from '@interfaces/events';
import type {Services} from '@interfaces/services';
import {onForeground} from './appState';
import {getCameraPermission, requestCameraPermission} from './cameraPermission';
import {clipboard} from './clipboard';
import {onReconnect} from './connectivity';
import {openDeviceDatabase} from './database';
import {getDecimalMark} from './decimalMark';
import {pickDocument} from './documentPicker';
import {files} from './files';
import {createId} from './ids';
import {pickImage} from './imagePicker';
import {notifier} from './notifier';
import {sharing} from './sharing';
import {AndroidDatePicker} from './views/AndroidDatePicker';
import {CameraView} from './views/CameraView';
import {IosDatePicker} from './views/IosDatePicker';
import {WebPage} from './views/WebPage';
import {captureView} from './viewShot';

interface DeviceOptions {
  backendUrl: string;
  onEntry: SystemEvents['onEntry'];
}

export const createDeviceServices = ({
  backendUrl,
  onEntry,
}: DeviceOptions): Services => ({
  ...createBackendClient({baseUrl: backendUrl, files}),
  openDatabase: openDeviceDatabase,
  getNow: () => Date.now(),
  createId,
  decimalMark: getDecimalMark(),
  preferences: AsyncStorage,
  notifier,
  files,
  clipboard,
  events: {onEntry, onForeground, onReconnect},
  filePicker: {pickImage, pickDocument},
  sharing,
  views: {
    CameraView,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    WebPage,
  },
  getCameraPermission,
  requestCameraPermission,
  openSystemSettings: () => Linking.openSettings(),
  captureView,
});
