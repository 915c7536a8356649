import {formatCount} from './plural';

export const monthEntries = {
  spent: 'Spent',
  received: 'Received',
  count: (entryCount: number) => formatCount(entryCount, 'entry', 'entries'),
  noRate: 'No rate, so not in the total',
  emptyTitle: 'Nothing here any more',
  empty: 'These entries were reversed, or moved by a correction.',
  goBack: 'Back to the month',
};
