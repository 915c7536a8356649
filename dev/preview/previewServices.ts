import html2canvas from 'html2canvas-pro';
import type {Services} from '@interfaces/services';
import {getPreviewNow, usePreviewState} from './previewState';
import {browserBackend} from './standIns/browserBackend';
import {BrowserCamera} from './standIns/BrowserCamera';
import {openBrowserDatabase} from './standIns/browserDatabase';
import {BrowserDatePicker} from './standIns/BrowserDatePicker';
import {browserEvents} from './standIns/browserEvents';
import {
  browserFilePicker,
  browserFiles,
  browserSharing,
} from './standIns/browserFiles';
import {browserNotifier} from './standIns/browserNotifier';
import {browserPreferences} from './standIns/browserPreferences';
import {BrowserWebPage} from './standIns/BrowserWebPage';

const {getState, setState} = usePreviewState;

const getCameraPermission = () =>
  getState().isCameraDenied ? 'denied' : 'granted';

export const previewServices: Services = {
  ...browserBackend,
  openDatabase: openBrowserDatabase,
  getNow: getPreviewNow,
  createId: () => crypto.randomUUID(),
  decimalMark: (1.5).toLocaleString().includes(',') ? ',' : '.',
  preferences: browserPreferences,
  notifier: browserNotifier,
  files: browserFiles,
  filePicker: browserFilePicker,
  sharing: browserSharing,
  events: browserEvents,
  clipboard: {
    readRequiresPrompt: false,
    mayContainLink: async () => getState().clipboardText !== '',
    readText: async () => getState().clipboardText,
  },
  views: {
    CameraView: BrowserCamera,
    DatePicker: BrowserDatePicker,
    WebPage: BrowserWebPage,
  },
  getCameraPermission,
  requestCameraPermission: async () => getCameraPermission(),
  // Simulates granting the camera and notification permissions in the system settings.
  openSystemSettings: async () => {
    setState({isCameraDenied: false, areNotificationsDenied: false});
  },
  // Under react-native-web, a view's ref is its DOM element.
  captureView: async view =>
    (
      await html2canvas(view as unknown as HTMLElement, {
        scale: 3,
        logging: false,
      })
    ).toDataURL(),
};
