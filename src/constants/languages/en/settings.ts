import type {UsageEventName} from '@domain/usage/usageEvents';
import {formatCount} from './plural';

const USAGE_EVENTS: Record<UsageEventName, string> = {
  accountAdded: 'Accounts added',
  balanceUpdated: 'Balances updated',
  incomeAdded: 'Incomes added',
  expenseAdded: 'Expenses added',
  transferAdded: 'Transfers added',
  debtAdded: 'Debts added',
  paymentRecorded: 'Loan payments recorded',
  entryCorrected: 'Entries corrected',
  partNamed: 'Parts of spending named',
  lensChanged: 'Lens switches',
  priceChecked: 'Prices checked in days',
  trendViewed: 'Visits to Trend',
  spendingViewed: 'Visits to Spending',
  receiptSaved: 'Receipts saved',
  receiptLogged: 'Receipts logged as expenses',
  warrantySet: 'Warranties set',
  shopsCompared: 'Shop comparisons',
  productTracked: 'Products tracked',
  backupCreated: 'Backups made',
};

export const settings = {
  title: 'Settings',
  subtitle: 'Make it yours',
  sections: {money: 'Money', habit: 'Habit', data: 'Your data', app: 'App'},
  on: 'On',
  off: 'Off',
  homeCurrency: 'Home currency',
  homeCurrencyChanged: (code: string) => `Totals are now in ${code}`,
  rates: 'Exchange rates',
  ratesHint: 'See them or type one',
  cadence: 'Check-in rhythm',
  cadenceHint:
    'Your streak is recounted from your history, so you can always switch back.',
  reminders: 'Reminders',
  remindersHint: 'Streak, warranty, balances',
  notificationsDenied:
    'Notifications are off for Daysworth, so reminders appear only inside the app.',
  openSystemSettings: 'Open phone settings',
  reminderHour: 'Reminder time',
  hour: (hour: number) => `${String(hour).padStart(2, '0')}:00`,
  staleDays: 'Ask for a fresh balance',
  staleAfter: (dayCount: number) => `After ${formatCount(dayCount, 'day')}`,
  backup: 'Backup and restore',
  noBackup: 'No backup yet',
  lastBackup: (day: string) => `Last backup: ${day}`,
  exportHint: 'Spreadsheets and an hledger journal',
  autoDelete: 'Auto-delete receipts',
  autoDeleteAfter: (monthCount: number) =>
    `After ${formatCount(monthCount, 'month')}`,
  theme: 'Theme',
  themes: {system: 'Same as phone', light: 'Light', dark: 'Dark'},
  erase: {
    label: 'Erase everything',
    title: 'Erase everything?',
    message:
      'Your accounts, history, receipts, photos and settings will be deleted from this phone. Only a backup can bring them back.',
    confirm: 'Yes, erase everything',
    cancel: 'Keep my data',
    done: 'Everything was erased',
    doneDetail: 'Daysworth is as good as new.',
  },
  usage: {
    title: 'Usage data',
    subtitle: 'Only if you choose',
    label: 'Anonymous usage data',
    share: 'Share anonymous counts',
    shareHint: 'Shows us what gets used',
    explanation:
      'At most once a day, Daysworth sends the counts below to its own server. Never an amount, a name, a note, a receipt or anything that identifies you or this phone. Switching off deletes them.',
    enabledTitle: 'Waiting to be sent',
    disabledTitle: 'What would be counted',
    messageTitle: 'The exact message',
    nothingToSend: 'Nothing is waiting, so nothing will be sent.',
    events: USAGE_EVENTS,
  },
  about: {
    title: 'About',
    label: 'About Daysworth',
    version: (version: string) => `Version ${version}`,
    tagline: 'How many days your money lasts, from a few minutes a month.',
    privacyTitle: 'Privacy',
    privacy: {
      stored: {
        title: 'Your books stay on this phone',
        subtitle: 'There is no sign-up and no advertising.',
      },
      sent: {
        title: 'What goes to our server',
        subtitle:
          'Requests for rates, and a receipt’s code or PDF to read its items; a photo only if you ask. None is kept.',
      },
      scanner: {
        title: 'The QR reader is Google’s ML Kit',
        subtitle:
          'It reads codes on this phone. It sends Google device and usage statistics, never a picture.',
      },
    },
    creditsTitle: 'With thanks to',
    credits: {
      font: {
        title: 'Inter',
        subtitle:
          'Typeface © The Inter Project Authors, under the SIL Open Font License 1.1',
      },
      icons: {
        title: 'Font Awesome Free',
        subtitle:
          'Icons © Fonticons, Inc., under CC BY 4.0 (fontawesome.com/license/free)',
      },
    },
  },
};
