import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import {strings} from '@constants/languages';
import type {Notifier, ScheduledNotification} from '@interfaces/notifier';
import type {PermissionStatus} from '@interfaces/permission';

type NotificationData = Record<'url' | 'triggerAt', string> &
  Pick<ScheduledNotification, 'kind'>;

const toPermissionStatus = ({
  authorizationStatus,
}: NotificationSettings): PermissionStatus =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';

export const notifier: Notifier = {
  getPermission: async () =>
    toPermissionStatus(await notifee.getNotificationSettings()),

  requestPermission: async () =>
    toPermissionStatus(await notifee.requestPermission()),

  listScheduled: async () => {
    const triggerNotifications = await notifee.getTriggerNotifications();
    return triggerNotifications.map(({notification}) => {
      const {id = '', title = '', body = ''} = notification;
      const {kind, url, triggerAt} = notification.data as NotificationData;
      return {id, kind, triggerAt: Number(triggerAt), title, body, url};
    });
  },

  schedule: async ({id, kind, triggerAt, title, body, url}) => {
    // One channel for each kind lets the user mute the kinds separately.
    await notifee.createChannel({
      id: kind,
      name: strings.device.notificationChannels[kind],
    });
    const data: NotificationData = {kind, url, triggerAt: String(triggerAt)};
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        data,
        android: {
          channelId: kind,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
        // Android drops an exact alarm without SCHEDULE_EXACT_ALARM.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },

  cancel: id => notifee.cancelTriggerNotification(id),
};
