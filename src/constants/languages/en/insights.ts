import {formatCount} from './plural';

interface TrendSummary {
  firstDate: string;
  firstValue: string;
  lastDate: string;
  lastValue: string;
  lowestValue: string;
  highestValue: string;
}

const trend = {
  rangeGroup: 'Range',
  ranges: {halfYear: '6M', year: '1Y', all: 'All'},
  noChange: 'No change',
  since: (date: string) => `since ${date}`,
  between: (firstDate: string, lastDate: string) =>
    `from ${firstDate} to ${lastDate}`,
  singleFigure: (date: string) => `on ${date}`,
  moneyLeft: (period: string) => `Money left, ${period}`,
  summary: (figures: TrendSummary) =>
    `Runway chart, from ${figures.firstValue} on ${figures.firstDate} to ${figures.lastValue} on ${figures.lastDate}. Lowest ${figures.lowestValue}, highest ${figures.highestValue}.`,
  clipped:
    'Your first, provisional figures run off the chart and are left out of the change.',
  historyGap: 'The line starts on the first day you had a runway.',
  infiniteGap: 'A gap is a time with no spending, when your runway was ∞.',
  emptyTitle: 'Nothing to draw yet',
  noHistory:
    'The line starts once an account has a balance at least 14 days after your first one. If you know an earlier balance, add it now.',
  noSpending:
    'Your balances show no spending in this period, so your runway was ∞ throughout.',
  noAccounts:
    'No account counts toward your runway. Switch one on, or give its currency a rate.',
  updateBalance: 'Update a balance',
  openAccounts: 'Open accounts',
  arithmeticTitle: 'How it adds up',
  details: 'Details',
  liquid: 'Money you can use',
  accountCount: (count: number) => formatCount(count, 'account'),
  debtDue: 'Debt due in 30 days',
  debtCount: (count: number) =>
    count === 0 ? 'No debts' : formatCount(count, 'debt'),
  unseen: 'Probably spent',
  unseenDetail: 'Since your last updates',
  burn: 'Spent per day',
  burnDetail: (amount: string, dayCount: number) =>
    `${amount} over ${formatCount(dayCount, 'day')}`,
};

const breakdown = {
  chart: 'Ring chart of the shares listed below',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  share: (percent: number) => (percent < 1 ? 'under 1%' : `${percent}%`),
  unrated: (codes: string[]) =>
    `Amounts in ${codes.join(' and ')} are left out, because there is no rate yet.`,
  datedRates: 'Other currencies count at the rate of their own day.',
  latestRates: 'Other currencies count at the latest rate.',
  netTotal: (grossAmount: string, returnedAmount: string) =>
    `${grossAmount} went out and ${returnedAmount} came back.`,
};

const spending = {
  total: 'Spent',
  uncategorised: 'No category',
  nameHint: 'tap to name a part',
  allExplained: 'Nothing left to name',
  rise: 'Balances rose more than you logged',
  refunded: 'More refunded than spent',
  emptyMonth:
    'No spending in this month. What a balance update finds counts in the month of that update.',
};

const income = {
  total: 'Received',
  noSource: 'No source',
  emptyMonth: 'No income in this month.',
  emptyTitle: 'No income yet',
  emptyMessage:
    'Add what you are paid, and each month shows here by who paid it.',
  add: 'Add income',
};

const priceInDays = {
  subtitle: 'Is it worth it?',
  amount: 'What does it cost?',
  cost: 'That costs you',
  dayCost: 'One day costs you',
  prompt: 'Type a price to see it in days.',
  hours: (countText: string) => `${countText} hours`,
  atBurn: (duration: string, amount: string) =>
    `${duration}, at ${amount} a day`,
  before: 'Without it',
  after: 'If you buy it',
  lastsUntil: (date: string) => `Money lasts until ${date}`,
  overCentury: 'Money lasts over a century',
  nothingLeft: 'No money left',
  noRate: (code: string) =>
    `There is no ${code} rate yet, so this price can’t be turned into days.`,
};

export const insights = {trend, breakdown, spending, income, priceInDays};
