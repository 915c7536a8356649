import {z} from 'zod';
import {shallow} from 'zustand/vanilla/shallow';
import {queryUnexpiredWarranties} from '@db/queries/reminders';
import {queryStreak} from '@db/queries/streaks';
import {readStoredJson, writeStoredJson} from '@db/storedJson';
import {toDay} from '@domain/calendar/day';
import {listReminders, type Reminder} from '@domain/habit/reminders';
import type {Unsubscribe} from '@interfaces/events';
import type {Notifier, ScheduledNotification} from '@interfaces/notifier';
import {describeReminder} from '@utils/describeReminder';
import type {Runtime} from './runtime';

/** The reminder state is device-specific, so a backup excludes it. */
export const REMINDER_STATE_KEY = 'reminders';

const reminderStateSchema = z
  .object({
    hasRequestedPermission: z.boolean(),
    dismissedIds: z.array(z.string()),
  })
  .catch({hasRequestedPermission: false, dismissedIds: []});

type ReminderState = z.infer<typeof reminderStateSchema>;

const readReminderState = async ({services}: Runtime) =>
  reminderStateSchema.parse(
    await readStoredJson(services.preferences, REMINDER_STATE_KEY),
  );

const writeReminderState = ({services}: Runtime, state: ReminderState) =>
  writeStoredJson(services.preferences, REMINDER_STATE_KEY, state);

const queryReminders = async ({database, services, store}: Runtime) => {
  const {settings, accounts} = store.getState();
  const now = services.getNow();
  const [streak, warranties] = await Promise.all([
    queryStreak(database, settings.cadence, toDay(now)),
    queryUnexpiredWarranties(database, toDay(now)),
  ]);
  return listReminders({settings, accounts, streak, warranties}, now);
};

const toNotification = (reminder: Reminder): ScheduledNotification => {
  const {id, kind, triggerAt} = reminder;
  return {id, kind, triggerAt, ...describeReminder(reminder)};
};

const updateSchedule = async (
  notifier: Notifier,
  expectedNotifications: ScheduledNotification[],
) => {
  const scheduledNotifications = await notifier.listScheduled();
  const obsoleteNotifications = scheduledNotifications.filter(
    ({id}) =>
      !expectedNotifications.some(notification => notification.id === id),
  );
  const missingNotifications = expectedNotifications.filter(
    notification =>
      !scheduledNotifications.some(other => shallow(other, notification)),
  );
  // Cancelling first keeps the total under the system's limit.
  await Promise.allSettled(
    obsoleteNotifications.map(({id}) => notifier.cancel(id)),
  );
  await Promise.allSettled(
    missingNotifications.map(notification => notifier.schedule(notification)),
  );
};

/**
 * Makes the phone's schedule and `inAppReminders` match the data. It never
 * rejects: the next change or return to the app repeats whatever failed.
 */
export const syncReminders = (runtime: Runtime): Promise<void> =>
  runtime.reminderMutex
    .runExclusive(async () => {
      const {notifier} = runtime.services;
      const [{due, upcoming}, {dismissedIds}, permission] = await Promise.all([
        queryReminders(runtime),
        readReminderState(runtime),
        notifier.getPermission(),
      ]);
      const isGranted = permission === 'granted';
      // Home lists stale accounts whatever the permission.
      const inAppKinds = isGranted ? ['warranty'] : ['warranty', 'streak'];
      runtime.store.setState({
        inAppReminders: [...due, ...upcoming].filter(
          ({id, kind}) =>
            inAppKinds.includes(kind) && !dismissedIds.includes(id),
        ),
      });
      await updateSchedule(
        notifier,
        isGranted ? upcoming.map(toNotification) : [],
      );
    })
    .catch(() => {});

/** Syncs after each write, in a later task so that the write does not wait. */
export const syncRemindersOnChange = (runtime: Runtime): Unsubscribe => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = runtime.store.subscribe((state, previousState) => {
    if (state.revision !== previousState.revision) {
      clearTimeout(timer);
      timer = setTimeout(() => syncReminders(runtime));
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
};

/** Shows the system's prompt at most once, and only with reminders on. Never rejects. */
export const requestReminderPermission = async (
  runtime: Runtime,
): Promise<void> => {
  const {reminderMutex, services, store} = runtime;
  const wasRequested = await reminderMutex
    .runExclusive(async () => {
      const state = await readReminderState(runtime);
      const {areRemindersEnabled} = store.getState().settings;
      if (!areRemindersEnabled || state.hasRequestedPermission) {
        return false;
      }
      await services.notifier.requestPermission();
      await writeReminderState(runtime, {
        ...state,
        hasRequestedPermission: true,
      });
      return true;
    })
    .catch(() => false);
  if (wasRequested) {
    await syncReminders(runtime);
  }
};

export const dismissReminder = async (
  runtime: Runtime,
  reminderId: string,
): Promise<void> => {
  await runtime.reminderMutex.runExclusive(async () => {
    const state = await readReminderState(runtime);
    const {due} = await queryReminders(runtime);
    // Dropping the ids that are no longer due bounds the stored list.
    const dismissedIds = due
      .map(({id}) => id)
      .filter(id => id === reminderId || state.dismissedIds.includes(id));
    await writeReminderState(runtime, {...state, dismissedIds});
  });
  await syncReminders(runtime);
};
