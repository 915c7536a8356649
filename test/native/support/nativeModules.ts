// Installs fakes at the native boundary, so that each library's own JavaScript
// runs. Import this file before any module in src/device.
import {randomBytes} from 'node:crypto';
import {
  AppState,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import {fileSystemModule} from './fileSystemModule';

const storedItems = new Map();

const createModule = (methods = {}) => ({
  addListener: () => {},
  removeListeners: () => {},
  getConstants: () => ({}),
  ...methods,
});

export const nativeModules = Object.assign(NativeModules, {
  CameraDevices: createModule({
    getConstants: () => ({availableCameraDevices: []}),
  }),
  CameraView: createModule({
    getCameraPermissionStatus: jest.fn(() => 'granted'),
    requestCameraPermission: jest.fn(),
  }),
  ImagePicker: createModule({launchImageLibrary: jest.fn()}),
  NotifeeApiModule: createModule({
    cancelTriggerNotification: jest.fn(),
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({authorizationStatus: 1})),
    getTriggerNotifications: jest.fn(async () => []),
    requestPermission: jest.fn(async () => ({authorizationStatus: 1})),
  }),
  ReactNativeFs: createModule(fileSystemModule),
  RNAsyncStorage: createModule({
    legacy_multiGet: async keys =>
      keys.map(key => [key, storedItems.get(key) ?? null]),
    legacy_multiSet: async entries =>
      entries.forEach(([key, value]) => storedItems.set(key, value)),
    legacy_multiRemove: async keys =>
      keys.forEach(key => storedItems.delete(key)),
  }),
  RNCClipboard: createModule({
    getString: jest.fn(async () => ''),
    hasString: jest.fn(async () => false),
    hasWebURL: jest.fn(async () => false),
  }),
  RNCNetInfo: createModule({
    configure: () => {},
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  }),
  RNCSafeAreaContext: createModule({
    getConstants: () => ({
      initialWindowMetrics: {
        frame: {x: 0, y: 0, width: 390, height: 844},
        insets: {top: 47, right: 0, bottom: 34, left: 0},
      },
    }),
  }),
  RNCWebViewModule: createModule({
    shouldStartLoadWithLockIdentifier: jest.fn(),
  }),
  RNDocumentPicker: createModule({pick: jest.fn()}),
  RNGetRandomValues: createModule({
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  }),
  RNQuickActionManager: createModule({setShortcutItems: jest.fn()}),
  RNShare: createModule({open: jest.fn()}),
  RNViewShot: createModule({captureRef: jest.fn()}),
  SettingsManager: createModule({
    getConstants: () => ({settings: {}}),
    setValues: jest.fn(),
  }),
});

// React Native's Jest preset replaces these two modules with inert mocks.
Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener),
);
AppState.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(`appState:${type}`, listener),
);

export const emitNativeEvent = (name, payload) =>
  DeviceEventEmitter.emit(name, payload);

/** Affects checks made at call time, until the end of the test. */
export const setPlatform = name => {
  Platform.OS = name;
};

export const flushPromises = () => new Promise(setImmediate);

beforeEach(() => {
  setPlatform('ios');
  storedItems.clear();
  jest.clearAllMocks();
});
