import {useEffect} from 'react';
import {runForegroundWork, runNetworkWork} from '@actions/foregroundWork';
import {
  requestReminderPermission,
  syncRemindersOnChange,
} from '@actions/reminders';
import {getEndOfDay, toDay} from '@domain/calendar/day';
import {useAppStore} from './useAppStore';
import {useRuntime} from './useRuntime';

// Timers can fire slightly early, which would miss the change of day.
const MIDNIGHT_MARGIN_MS = 1000;

/** Runs the recurring work at start-up, on return, on reconnect and at midnight. */
export const useForegroundWork = (): void => {
  const runtime = useRuntime();
  const hasReminders = useAppStore(
    ({accounts, settings}) =>
      accounts.length > 0 && settings.areRemindersEnabled,
  );
  const dataGeneration = useAppStore(state => state.dataGeneration);

  useEffect(() => {
    const {events, getNow} = runtime.services;
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;
    // Each run restarts the timer, because the clock or time zone may have changed.
    const runWork = () => {
      const now = getNow();
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        runWork,
        getEndOfDay(toDay(now)) - now + MIDNIGHT_MARGIN_MS,
      );
      runForegroundWork(runtime);
    };
    runWork();
    const subscriptions = [
      events.onForeground(runWork),
      events.onReconnect(() => runNetworkWork(runtime)),
      syncRemindersOnChange(runtime),
    ];
    return () => {
      clearTimeout(midnightTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [runtime]);

  // An erase deletes the rates, and a restore replaces them with older ones.
  useEffect(() => {
    if (dataGeneration > 0) {
      runNetworkWork(runtime);
    }
  }, [runtime, dataGeneration]);

  // The first reminder exists once onboarding has set a cadence and an account.
  useEffect(() => {
    if (hasReminders) {
      requestReminderPermission(runtime);
    }
  }, [runtime, hasReminders]);
};
