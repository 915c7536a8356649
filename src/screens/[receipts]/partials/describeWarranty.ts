import {strings} from '@constants/languages';
import {countDaysBetween, type Day} from '@domain/calendar/day';
import {getWarrantyReminderDay} from '@domain/habit/reminders';
import type {AppState} from '@store/appStore';
import {formatDay} from '@utils/formatDate';

const text = strings.receipts.warranty;

/** `statusText` is the reminder's day or, with no reminder ahead, the days left. */
export const describeWarranty = (
  warrantyUntil: Day,
  {today, settings}: AppState,
) => {
  const endText = formatDay(warrantyUntil, today);
  if (warrantyUntil < today) {
    return {end: text.ended(endText), statusText: text.noReminder};
  }
  const reminderDay = getWarrantyReminderDay(warrantyUntil);
  return {
    end: text.until(endText),
    statusText:
      settings.areRemindersEnabled && reminderDay > today
        ? text.reminderOn(formatDay(reminderDay, today))
        : text.daysLeft(countDaysBetween(today, warrantyUntil)),
  };
};
