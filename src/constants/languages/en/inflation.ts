import {formatCount} from './plural';

export const inflation = {
  personal: 'Your inflation',
  coverage: (productCount: number, percentage: number) =>
    `From ${formatCount(productCount, 'product')}: ${percentage < 1 ? 'under 1' : Math.round(percentage)}% of what you spent on the past year’s receipts.`,
  earlyReason: 'It settles once your prices span six months.',
  needsRepeatTitle: 'Buy something twice',
  needsRepeat:
    'Your inflation needs one product from the same shop on two different days within a year.',
  noRate: (currency: string) =>
    `Receipts in ${currency} are left out until it has an exchange rate.`,
  addRate: 'Add a rate',
  rising: 'Pushing it up',
  falling: 'Holding it down',
  contribution: (points: string) => `${points} points of the total`,
  tracked: 'Tracked products',
  trackedFigure: 'On what you track',
  trackedCoverage: (trendCount: number, productCount: number) =>
    productCount === 1
      ? 'From the one product that you track.'
      : `From ${trendCount} of ${formatCount(productCount, 'product')}, each counting equally.`,
  noTrackedTitle: 'Watch what matters to you',
  noTracked:
    'Pick a few products for a figure of their own. Scans keep their prices fresh, and you can type in the rest.',
  trackByHand: 'Track prices by hand',
  stopTracking: (name: string) => `Stop tracking ${name}`,
  trackProduct: 'Track a product',
  noPrice: 'No price yet',
  needsPrice: 'Needs a second price from one shop',
  addPriceFor: (name: string) => `Add a price for ${name}`,
  trackTitle: 'Track',
  trackSubtitle: 'Pick a product',
  nowTracking: (name: string) => `Tracking ${name}`,
  stoppedTracking: (name: string) => `Stopped tracking ${name}`,
  trackedChange: (change: string) => `Tracked products: ${change}`,
  createHint: 'Fuel, a haircut, eggs from the market',
  createProduct: 'Something never scanned',
  newProduct: {
    title: 'New product',
    subtitle: 'To track by hand',
    unit: 'It is priced',
    save: 'Track it',
  },
};
