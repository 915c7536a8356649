import type {UsageEventName} from '../usage/usageEvents';

/** For each kind of missing data, the step whose screen supplies it. */
export const UNLOCKING_STEPS = {
  naming: 'balance',
  spending: 'balance',
  priceInDays: 'balance',
  trend: 'balance',
  warranty: 'receipt',
  products: 'receipt',
  shops: 'receipt',
  inflation: 'receipt',
} as const;

export type LockKey = keyof typeof UNLOCKING_STEPS;

/** The locks of steps. The others belong only to screens. */
export type StepLock = Exclude<LockKey, 'products' | 'inflation'>;

const defineStep = <Key extends string, Screen extends string>(
  key: Key,
  activity: UsageEventName,
  screen: Screen,
  lock: StepLock | null = null,
) => ({key, activity, screen, lock});

/** In teaching order. `activity` completes a step, and `screen` is where it starts. */
export const PATH_STEPS = [
  defineStep('balance', 'balanceUpdated', 'UpdateBalance'),
  defineStep('income', 'incomeAdded', 'IncomeEditor'),
  defineStep('lens', 'lensChanged', 'Accounts'),
  defineStep('naming', 'partNamed', 'UnexplainedSpending', 'naming'),
  defineStep('spending', 'spendingViewed', 'Spending', 'spending'),
  defineStep('priceInDays', 'priceChecked', 'PriceInDays', 'priceInDays'),
  defineStep('trend', 'trendViewed', 'Trend', 'trend'),
  defineStep('correction', 'entryCorrected', 'History'),
  defineStep('debt', 'debtAdded', 'Debts'),
  defineStep('receipt', 'receiptSaved', 'Scanner'),
  defineStep('warranty', 'warrantySet', 'Receipts', 'warranty'),
  defineStep('shops', 'shopsCompared', 'Shops', 'shops'),
  defineStep('inflation', 'productTracked', 'Inflation'),
] as const;

export type PathStep = (typeof PATH_STEPS)[number];
export type StepKey = PathStep['key'];

export const STEP_LOCKS = PATH_STEPS.flatMap(({lock}) => lock ?? []);

export const getPathStep = (key: StepKey): PathStep =>
  PATH_STEPS.find(step => step.key === key)!;
