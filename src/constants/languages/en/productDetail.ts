import {formatCount} from './plural';

export const productDetail = {
  title: 'Product',
  missingTitle: 'Nothing here any more',
  inPeriod: {
    month: 'in a month',
    quarter: 'in a quarter',
    year: 'in a year',
    all: 'in all',
  },
  notBought: (inPeriod: string) => `Not bought ${inPeriod}`,
  neverBought: 'Not scanned yet',
  needsFirstPrice:
    'No price in this period. Scan a receipt, or add one yourself.',
  needsSecondPrice:
    'A trend needs prices from the same shop on two different days.',
  chartSummary: (
    title: string,
    count: number,
    lowest: string,
    highest: string,
  ) =>
    `${title}: ${formatCount(count, 'price')}, from ${lowest} to ${highest}.`,
  byShop: 'By shop',
  cheapest: 'Cheapest',
  shopHistory: (purchaseCount: number, day: string) =>
    purchaseCount === 0
      ? `Your price from ${day}`
      : `${formatCount(purchaseCount, 'purchase')} · last on ${day}`,
  needsSecondShop: 'Scan it in another shop to see where it is cheapest.',
  habit: 'Your habit',
  interval: 'You buy it every',
  dayCount: (dayCount: number) => formatCount(dayCount, 'day'),
  nextExpected: 'Next expected',
  wasExpected: 'Was expected',
  needsPurchases: (count: number) =>
    count === 1
      ? 'Buy this once more to see your rhythm.'
      : `Buy this on ${count} more days to see your rhythm.`,
  track: 'Track for my inflation',
  untrack: 'Stop tracking',
  about: 'About this product',
  edit: 'Name, size and category',
  pack: (size: string) => `${size} pack`,
  soldLoose: 'Sold loose',
  noPackSize: 'No pack size',
  noCategory: 'No category',
  mergeHint: 'Join it with another shop’s spelling',
  mergedName: 'Counted as this product',
  separate: 'Separate',
  separated: (name: string) => `${name} is its own product again`,
  history: 'Receipts and prices',
  addPrice: 'Add a price',
  noShop: 'No shop',
  manualPrice: 'entered by you',
  deletePrice: (day: string) => `Delete the price from ${day}`,
  priceDeleted: 'Price deleted',
  editor: {
    title: 'Edit',
    measure: 'One pack is measured in',
    sizeUnits: {pcs: 'Pieces', g: 'g', kg: 'kg', ml: 'ml', l: 'L'},
    packSize: (unit: string) => `Pack size in ${unit}`,
    packSizeHint:
      'For a multipack, the whole pack. Past prices are worked out again.',
    save: 'Save product',
    saved: 'Product saved',
    latestPrice: (price: string) => `Latest price ${price}`,
  },
  price: {
    title: 'Add a price',
    basis: 'The price is',
    perPack: (size: string) => `per ${size} pack`,
    packPrice: 'Price of one pack',
    shop: 'Shop (optional)',
    knownShops: 'Shops with a price already',
    shopHint: 'A trend compares prices from the same shop, or those with none.',
    save: 'Save price',
    saved: 'Price saved',
  },
};
