import {formatCount} from './plural';

/** "USD", "USD or BTC", "USD, EUR or BTC". */
const formatAlternatives = (names: string[]) =>
  [...names.slice(0, -2), names.slice(-2).join(' or ')].join(', ');

export const home = {
  title: 'Runway',
  daysCaption: 'Your money lasts',
  moneyCaption: 'Money left',
  provisional: 'Provisional',
  explain: 'How this is worked out',
  lensGroup: 'Lens',
  daysLens: 'Days',
  until: (date: string) => `until ${date}`,
  perDay: (amount: string) => `${amount} a day`,
  noHistory:
    'Your runway appears once there are two balances at least 14 days apart.',
  infinite:
    'Your balances show no spending lately, so nothing is running down.',
  nothingLeft:
    'Nothing is left once debts due and recent spending are counted.',
  ranOut:
    'At your usual pace the money would be gone by now. Update a balance to see where you really are.',
  ratesFrom: (date: string) => `rates from ${date}`,
  lensUnavailable: (codes: string[]) =>
    `No rate for ${formatAlternatives(codes)} yet. Go online to get one.`,
  typeRate: 'Type a rate',
  unratedAccount: (name: string) => `${name} is left out`,
  unratedAccountDetail: (code: string) => `There is no ${code} rate yet`,
  staleAccount: (name: string) => `${name} needs a look`,
  staleAccountDetail: (dayCount: number) =>
    `Last updated ${formatCount(dayCount, 'day')} ago`,
  update: 'Update',
  priceInDaysDetail: 'What would a purchase cost you?',
  outOfDate:
    'These figures couldn’t be refreshed. Everything you saved is safe.',
};
