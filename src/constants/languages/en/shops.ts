import {formatCount} from './plural';

export const shops = {
  cheapestForYou: 'Cheapest for what you buy',
  leaderSummary: (difference: string, productCount: number) =>
    `${difference} than the typical price, across ${formatCount(productCount, 'product')}`,
  tie: 'Too close to call',
  tieSummary: 'No shop stands out on the products you bought in several.',
  index: 'Price index',
  indexHint:
    '100 is the typical price across your shops in the past year. Lower is cheaper.',
  inCurrency: (title: string, currency: string) => `${title} · ${currency}`,
  itemCounts: (cheaperCount: number, dearerCount: number) =>
    `${cheaperCount}\u00a0cheaper · ${dearerCount}\u00a0dearer`,
  comparing: 'Comparing prices…',
  noSharedProduct: 'Needs a product that you also bought elsewhere',
  mergeHint: 'Spelt differently? Merge in Products',
  basket: 'Your monthly basket',
  basketHint:
    'A usual month at each shop’s latest prices. A shop with fewer of your products only looks cheaper.',
  basketCoverage: (pricedCount: number, productCount: number) =>
    `${pricedCount} of ${formatCount(productCount, 'product')}` +
    (pricedCount < productCount
      ? ` · ${productCount - pricedCount}\u00a0missing`
      : ''),
  detailSubtitle: 'Against your other shops',
  filter: 'Products',
  filters: {cheaper: 'Cheaper', dearer: 'Dearer', same: 'Same'},
  detailHint:
    'This shop’s usual price in the past year, against the typical price across your shops.',
  noItems: {
    cheaper: 'Nothing that you buy is cheaper here.',
    dearer: 'Nothing that you buy is dearer here.',
    same: 'Nothing that you buy has the typical price here.',
  },
};
