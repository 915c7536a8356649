import {format} from 'date-fns/format';
import type {Runtime} from '@actions/runtime';
import {queryStreak} from '@db/queries/streaks';
import type {ScheduledNotification} from '@interfaces/notifier';

export const reportHabit = async ({database, services, store}: Runtime) => {
  const {settings, today} = store.getState();
  const {current, best, freezeCount} = await queryStreak(
    database,
    settings.cadence,
    today,
  );
  const notifications = await services.notifier.listScheduled();
  const listTimes = (kind: ScheduledNotification['kind']) =>
    notifications
      .filter(notification => notification.kind === kind)
      .map(({triggerAt}) => format(triggerAt, "yyyy-MM-dd'T'HH:mm"))
      .sort();
  return {
    streak: {current, best, freezes: freezeCount},
    reminders: {
      streak: listTimes('streak')[0] ?? null,
      warranty: listTimes('warranty'),
    },
  };
};
