import {
  addDays,
  countDaysBetween,
  findEarliestDay,
  toDay,
  toLocalDate,
  type Day,
} from '../calendar/day';
import {getStaleDay, isActive, type Account} from '../ledger/account';
import type {Cadence, Settings} from '../settings/settings';
import {getPeriodLastDay} from './period';
import type {Streak} from './streak';

/** Android holds 50 pending notifications, and iOS 64. */
const MAX_UPCOMING_COUNT = 40;
const WARRANTY_NOTICE_DAYS = 30;
const MIN_STALE_INTERVAL_DAYS = 7;

export interface Warranty {
  receiptId: string;
  shopName: string | null;
  warrantyUntil: Day;
}

type ReminderSubject =
  | {kind: 'streak'; cadence: Cadence}
  | ({kind: 'warranty'} & Warranty)
  | {kind: 'staleAccount'; accounts: Pick<Account, 'id' | 'name'>[]};

type DatedReminder = ReminderSubject & {id: string; day: Day};
export type Reminder = DatedReminder & {triggerAt: number};

export interface ReminderSources {
  settings: Pick<
    Settings,
    'areRemindersEnabled' | 'reminderHour' | 'staleDays'
  >;
  accounts: readonly Account[];
  streak: Streak;
  warranties: readonly Warranty[];
}

export const getWarrantyReminderDay = (warrantyUntil: Day): Day =>
  addDays(warrantyUntil, -WARRANTY_NOTICE_DAYS);

// The app may stay closed, so every period up to the one that would break the
// streak gets its reminder in advance.
const listStreakReminders = (
  {cadence, runningIndex, isRunningPeriodKept, freezeCount}: Streak,
  firstUpcomingDay: Day,
): DatedReminder[] => {
  const firstIndex = isRunningPeriodKept ? runningIndex + 1 : runningIndex;
  const isFirstDue = getPeriodLastDay(firstIndex, cadence) < firstUpcomingDay;
  const laterCount = Math.max(freezeCount, isFirstDue ? 1 : 0);
  return Array.from({length: 1 + laterCount}, (_, offset) => {
    const day = getPeriodLastDay(firstIndex + offset, cadence);
    return {id: `streak:${day}`, day, kind: 'streak', cadence};
  });
};

const createWarrantyReminder = (warranty: Warranty): DatedReminder => ({
  ...warranty,
  id: `warranty:${warranty.receiptId}:${warranty.warrantyUntil}`,
  day: getWarrantyReminderDay(warranty.warrantyUntil),
  kind: 'warranty',
});

// One reminder covers all accounts, and only the stalest one sets its day.
const createStaleReminder = (
  {accounts, settings: {staleDays}}: ReminderSources,
  firstUpcomingDay: Day,
): DatedReminder | null => {
  const activeAccounts = accounts.filter(isActive);
  const firstStaleDay = findEarliestDay(
    activeAccounts.map(account => getStaleDay(account, staleDays)),
  );
  if (firstStaleDay === null) {
    return null;
  }
  const intervalDays = Math.max(staleDays, MIN_STALE_INTERVAL_DAYS);
  const overdueDays = countDaysBetween(firstStaleDay, firstUpcomingDay);
  const repeatCount = Math.max(0, Math.ceil(overdueDays / intervalDays));
  const day = addDays(firstStaleDay, repeatCount * intervalDays);
  return {
    id: 'staleAccount',
    day,
    kind: 'staleAccount',
    accounts: activeAccounts.filter(
      account => getStaleDay(account, staleDays) <= day,
    ),
  };
};

/**
 * Lists the reminders that should exist at `now`, soonest first. A `due` one
 * has reached its time and still applies.
 */
export const listReminders = (
  sources: ReminderSources,
  now: number,
): {due: Reminder[]; upcoming: Reminder[]} => {
  const {settings, accounts, streak, warranties} = sources;
  if (!settings.areRemindersEnabled || accounts.length === 0) {
    return {due: [], upcoming: []};
  }
  const today = toDay(now);
  const getTriggerTime = (day: Day) =>
    toLocalDate(day, settings.reminderHour).getTime();
  const firstUpcomingDay =
    getTriggerTime(today) > now ? today : addDays(today, 1);

  const habitReminders = listStreakReminders(streak, firstUpcomingDay);
  const staleReminder = createStaleReminder(sources, firstUpcomingDay);
  // A streak reminder on the same day already asks for a balance.
  if (
    staleReminder &&
    !habitReminders.some(({day}) => day === staleReminder.day)
  ) {
    habitReminders.push(staleReminder);
  }
  const warrantyReminders = warranties
    .filter(({warrantyUntil}) => warrantyUntil >= today)
    .map(createWarrantyReminder);

  const reminders = [...habitReminders, ...warrantyReminders]
    .map(reminder => ({...reminder, triggerAt: getTriggerTime(reminder.day)}))
    .sort((left, right) => left.triggerAt - right.triggerAt);
  return {
    due: reminders.filter(({triggerAt}) => triggerAt <= now),
    upcoming: reminders
      .filter(({triggerAt}) => triggerAt > now)
      .slice(0, MAX_UPCOMING_COUNT),
  };
};
