import {useEffect} from 'react';
import {runForegroundWork, runNetworkWork} from '@actions/foregroundWork';
import {
  requestReminderPermission,
  syncRemindersOnChange,
} from '@actions/reminders';
import {getEndOfDay} from '@domain/calendar/day';
import {useAppStore} from './useAppStore';
import {useRuntime} from './useRuntime';

// Timers can fire slightly early, which would miss the change of day.
const MIDNIGHT_MARGIN_MS = 1000;

/** Runs the recurring work at start-up, on return, on reconnect and at midnight. */
export const useForegroundWork = (): void => {
  const runtime = useRuntime();
  const today = useAppStore(state => state.today);
  const hasReminders = useAppStore(
    ({accounts, settings}) =>
      accounts.length > 0 && settings.areRemindersEnabled,
  );

  useEffect(() => {
    const {events} = runtime.services;
    runForegroundWork(runtime);
    const subscriptions = [
      events.onForeground(() => runForegroundWork(runtime)),
      events.onReconnect(() => runNetworkWork(runtime)),
      syncRemindersOnChange(runtime),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [runtime]);

  useEffect(() => {
    const delayMs =
      getEndOfDay(today) - runtime.services.getNow() + MIDNIGHT_MARGIN_MS;
    const timer = setTimeout(() => runForegroundWork(runtime), delayMs);
    return () => clearTimeout(timer);
  }, [runtime, today]);

  // The first reminder exists once onboarding has set a cadence and an account.
  useEffect(() => {
    if (hasReminders) {
      requestReminderPermission(runtime);
    }
  }, [runtime, hasReminders]);
};
