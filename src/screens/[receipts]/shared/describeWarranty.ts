import {strings} from '@constants/languages';
import {countDaysBetween, type Day} from '@domain/calendar/day';
import {getWarrantyReminderDay} from '@domain/habit/reminders';
import {formatDay} from '@utils/formatDate';

const text = strings.receipts.warranty;

/** `outlook` is the reminder's day or, once that has passed, the days left. */
export const describeWarranty = (warrantyUntil: Day, today: Day) => {
  const endText = formatDay(warrantyUntil, today);
  if (warrantyUntil < today) {
    return {end: text.ended(endText), outlook: text.noReminder};
  }
  const reminderDay = getWarrantyReminderDay(warrantyUntil);
  return {
    end: text.until(endText),
    outlook:
      reminderDay > today
        ? text.reminderOn(formatDay(reminderDay, today))
        : text.daysLeft(countDaysBetween(today, warrantyUntil)),
  };
};
