import {formatCount} from './plural';

export const products = {
  period: 'Period',
  periods: {month: 'Month', quarter: 'Quarter', year: 'Year', all: 'All'},
  inPeriod: {
    month: 'in the past month',
    quarter: 'in the past quarter',
    year: 'in the past year',
    all: 'in all',
  },
  spentOn: (productCount: number, inPeriod: string) =>
    `${formatCount(productCount, 'product')} ${inPeriod}`,
  search: 'Search products',
  sortTitle: 'Sort by',
  sortButton: (sortName: string) => `Sort by: ${sortName}`,
  sorts: {
    spent: 'Most spent',
    frequent: 'Most often',
    recent: 'Last bought',
    name: 'Name',
  },
  listTitle: 'What you buy',
  noMatchTitle: 'No product matches',
  noMatch: 'Tills shorten names, so try the first few letters of one word.',
  emptyPeriodTitle: 'Nothing in this period',
  emptyPeriod: 'Your scanned receipts are older than that.',
  searchForMore: 'Search to find the others.',
  showAllTime: 'Look at all time',
  due: {
    title: 'Due soon',
    overdue: 'Due now',
    tomorrow: 'Due tomorrow',
    showFewer: 'Show fewer',
    inDays: (dayCount: number) => `Due in ${formatCount(dayCount, 'day')}`,
    cheapestAt: (shop: string) => `Cheapest at ${shop}`,
  },
  match: {
    title: 'Same product?',
    remaining: (count: number) => `${count} to check`,
    reason: 'Merge them, and their prices are compared.',
    merge: 'Merge',
    dismiss: 'Not the same',
    dismissed: 'Kept apart',
    dismissedDetail: 'This pair won’t be suggested again.',
  },
  merge: {
    title: 'Same product as…',
    explanation: (perUnit: string, currency: string) =>
      `Tap the product to merge it into; later scans will follow. Only products priced ${perUnit} in ${currency} fit. If one is missing, check both pack sizes.`,
    merged: (name: string) => `Merged into ${name}`,
    mergedDetail: (purchaseCount: number, shopCount: number) =>
      `Now ${formatCount(purchaseCount, 'purchase')} in ${formatCount(shopCount, 'shop')}`,
  },
  errors: {
    missing: 'This product is gone, as its last receipt was deleted.',
    alreadyMerged: 'These two are one product already.',
    notComparable:
      'Only products with the same unit and currency can be merged.',
    mergedUnit:
      'Separate the names merged with this product before changing its unit.',
    packSize: 'Enter a size above zero, such as 400.',
    packTooLarge: 'That is over 1,000 kilos or litres. Check the unit.',
  },
};
