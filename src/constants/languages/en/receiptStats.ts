import {formatCount} from './plural';

export const receiptStats = {
  title: 'Receipt stats',
  subtitle: 'Your scanning habit',
  countCaption: (count: number) =>
    count === 1 ? 'receipt scanned' : 'receipts scanned',
  weeklyStreak: (weekCount: number) =>
    weekCount === 0 ? 'Ready for a new streak' : `${weekCount}-week streak`,
  recentWeeks: (weekCount: number) => `Last ${formatCount(weekCount, 'week')}`,
  thisWeek: 'This week',
  receiptCount: (count: number) => formatCount(count, 'receipt'),
  share: 'Share card',
  shareHint: 'The card shows counts only, never what you spent.',
  shareFailed:
    'The card couldn’t be shared. Check that your phone has free space.',
  scanHint: (weekCount: number) =>
    weekCount === 0
      ? 'One receipt starts a new streak'
      : 'One by Sunday keeps the streak',
  emptyTitle: 'No receipts yet',
  emptyMessage:
    'Scan one a week to build a streak, and get a card that you can share.',
};
