import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {EntrySource} from './entrySource';

export const watchNotificationTaps: EntrySource = emitUrl => {
  // A tap arrives as an event and again as the initial notification, on
  // Android as late as the next activity launch.
  const handledKeys = new Set<string>();

  const handleTap = ({id, data}: Notification = {}) => {
    const key = `${id}@${data?.triggerAt}`;
    if (typeof data?.url === 'string' && !handledKeys.has(key)) {
      handledKeys.add(key);
      emitUrl(data.url);
    }
  };
  const handleEvent = async ({type, detail}: Event) => {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  return {
    readLaunch: async () => {
      const initialNotification = await notifee.getInitialNotification();
      handleTap(initialNotification?.notification);
    },
  };
};
