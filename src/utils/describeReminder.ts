import {strings} from '@constants/languages';
import type {Reminder} from '@domain/habit/reminders';
import type {ScheduledNotification} from '@interfaces/notifier';
import {formatDay} from './formatDate';

const text = strings.reminders;

/** The text holds no amounts, because a lock screen can show it. */
export const describeReminder = (
  reminder: Reminder,
): Pick<ScheduledNotification, 'title' | 'body' | 'url'> => {
  switch (reminder.kind) {
    case 'streak':
      return {
        title: text.streakTitle(reminder.cadence),
        body: text.streakBody,
        url: 'app://streak',
      };
    case 'warranty':
      return {
        title: text.warrantyTitle,
        body: text.warrantyBody(
          reminder.shopName,
          formatDay(reminder.warrantyUntil, reminder.day),
        ),
        url: `app://receipt/${reminder.receiptId}`,
      };
    case 'staleAccount':
      return {
        title: text.staleTitle(reminder.accounts.map(({name}) => name)),
        body: text.staleBody,
        url:
          reminder.accounts.length === 1
            ? `app://account/${reminder.accounts[0]!.id}`
            : 'app://check-in',
      };
  }
};
