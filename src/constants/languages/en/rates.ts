import {validation} from './validation';

const errors: typeof validation.amount = {
  empty: () => 'Enter a rate.',
  malformed: ({decimalMark}) =>
    `That doesn’t read as a rate. Try something like 98${decimalMark}5.`,
  ambiguous: validation.amount.ambiguous,
  tooManyDecimals: ({decimals}) => `A rate has at most ${decimals} decimals.`,
  tooLarge: () => 'That rate has too many digits.',
};

export const rates = {
  title: 'Rates',
  subtitle: (homeCode: string) => `Against ${homeCode}`,
  noRate: (code: string) => `No ${code} rate yet`,
  typeRate: (code: string) => `Type the ${code} rate`,
  typeIt: 'Type it',
  origins: {
    fetched: (age: string) => `updated ${age}`,
    typed: (age: string) => `typed by you ${age}`,
    derived: (age: string) => `updated ${age}, through a rate you typed`,
  },
  explanation:
    'Rates update by themselves while you are online. Tap one to type your own.',
  otherCurrency: 'Type another currency’s rate',
  isHomeCurrency: (code: string) =>
    `${code} is your home currency. Choose a different one.`,
  refresh: 'Update rates now',
  refreshed: 'Rates are up to date',
  refreshFailed:
    'Rates couldn’t be updated. Check your connection, or type a rate.',
  editorTitle: (code: string) => `${code} rate`,
  direction: 'Direction',
  directionOption: (base: string, code: string) => `1 ${base} = … ${code}`,
  rateLabel: (base: string, code: string) => `How many ${code} is 1 ${base}?`,
  currentRate: (quote: string) => `Now ${quote}`,
  farFromCurrent:
    'That is far from the last rate. Check the number and its direction.',
  lifetime:
    'Your rate counts from today, until the app gets a newer one on a later day.',
  save: 'Save rate',
  saved: 'Rate saved',
  notPositive: 'Enter a rate above zero.',
  errors,
};
