import {emitNativeEvent, nativeModules} from './nativeModules';
import {EventType} from '@notifee/react-native';
import {DeviceEventEmitter, Linking, Settings} from 'react-native';
import QuickActions from 'react-native-quick-actions';

const QUICK_ACTION = {type: 'scan', userInfo: {url: 'app://scan'}};

/** Each function sets what the native side reports after a cold start. */
export const coldStart = {
  openLink: url => Linking.getInitialURL.mockResolvedValueOnce(url),
  pressQuickAction: () =>
    jest
      .spyOn(QuickActions, 'popInitialAction')
      .mockResolvedValueOnce(QUICK_ACTION),
  runScanIntent: (requestedAt = Date.now()) =>
    Settings.set({scanRequestedAt: requestedAt}),
  tapNotification: notification =>
    nativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValueOnce(
      {notification},
    ),
};

/** Each function emits what the native side sends to a running app. */
export const warmStart = {
  openLink: url => emitNativeEvent('url', {url}),
  pressQuickAction: () => emitNativeEvent('quickActionShortcut', QUICK_ACTION),
  runScanIntent: () => {
    emitNativeEvent('settingsUpdated', {scanRequestedAt: Date.now()});
    emitNativeEvent('url', {url: 'app://scan'});
  },
  tapNotification: notification =>
    emitNativeEvent('app.notifee.notification-event', {
      type: EventType.PRESS,
      detail: {notification},
    }),
};

const watchKeys = jest.spyOn(Settings, 'watchKeys');

/** Entry sources never unsubscribe, and would consume the next test's events. */
export const removeEntrySources = () => {
  DeviceEventEmitter.removeAllListeners('url');
  watchKeys.mock.results.forEach(({value}) => Settings.clearWatch(value));
};
