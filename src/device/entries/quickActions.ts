import {DeviceEventEmitter, Platform} from 'react-native';
import QuickActions, {type ShortcutItem} from 'react-native-quick-actions';
import {strings} from '@constants/languages';
import type {EntrySource} from './entrySource';
import {SCAN_LINK} from './scanLink';

const SCAN_ACTION_TYPE = 'scan';

/** On Android this has no effect until an activity exists. */
export const registerQuickActions = (): void =>
  QuickActions.setShortcutItems([
    {
      type: SCAN_ACTION_TYPE,
      title: strings.device.scanQuickAction,
      icon: Platform.OS === 'ios' ? 'CapturePhoto' : 'ic_shortcut_scan',
      userInfo: {url: SCAN_LINK},
    },
  ]);

export const watchQuickActions: EntrySource = emitUrl => {
  // Any Android app can send this intent, so its `userInfo.url` is ignored.
  const handleAction = (action: ShortcutItem | null) => {
    if (action?.type === SCAN_ACTION_TYPE) {
      emitUrl(SCAN_LINK);
    }
  };

  DeviceEventEmitter.addListener('quickActionShortcut', handleAction);
  return {
    readLaunch: async () => handleAction(await QuickActions.popInitialAction()),
  };
};
