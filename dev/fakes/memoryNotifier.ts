import type {Notifier, ScheduledNotification} from '@interfaces/notifier';
import type {PermissionStatus} from '@interfaces/permission';

export const createMemoryNotifier = (
  getNow: () => number,
  getPermission: () => PermissionStatus = () => 'granted',
): Notifier => {
  const notifications = new Map<string, ScheduledNotification>();
  return {
    getPermission: async () => getPermission(),
    requestPermission: async () => getPermission(),
    listScheduled: async () =>
      [...notifications.values()].sort(
        (left, right) => left.triggerAt - right.triggerAt,
      ),
    schedule: async notification => {
      if (notification.triggerAt <= getNow()) {
        throw new RangeError(`triggerAt ${notification.triggerAt} has passed`);
      }
      notifications.set(notification.id, notification);
    },
    cancel: async id => {
      notifications.delete(id);
    },
  };
};
