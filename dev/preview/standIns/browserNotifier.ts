import {createMemoryNotifier} from '../../fakes/memoryNotifier';
import {getPreviewNow, usePreviewState} from '../previewState';
import type {Notifier} from '@interfaces/notifier';

/** The local storage key under which the panel and tests read the schedule. */
export const SCHEDULE_KEY = 'scheduledNotifications';

const notifier = createMemoryNotifier(getPreviewNow, () =>
  usePreviewState.getState().areNotificationsDenied ? 'denied' : 'granted',
);

const publishSchedule = async () => {
  const notifications = await notifier.listScheduled();
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications));
  return notifications;
};

export const browserNotifier: Notifier = {
  ...notifier,
  listScheduled: publishSchedule,
  schedule: async notification => {
    await notifier.schedule(notification);
    await publishSchedule();
  },
  cancel: async id => {
    await notifier.cancel(id);
    await publishSchedule();
  },
};
