import {z} from 'zod';

export const USAGE_EVENT_NAMES = [
  'accountAdded',
  'balanceUpdated',
  'incomeAdded',
  'expenseAdded',
  'transferAdded',
  'debtAdded',
  'paymentRecorded',
  'entryCorrected',
  'partNamed',
  'lensChanged',
  'priceChecked',
  'trendViewed',
  'spendingViewed',
  'receiptSaved',
  'receiptLogged',
  'warrantySet',
  'shopsCompared',
  'productTracked',
  'backupCreated',
] as const;

export type UsageEventName = (typeof USAGE_EVENT_NAMES)[number];

export const usageCountsSchema = z.partialRecord(
  z.enum(USAGE_EVENT_NAMES),
  z.int().nonnegative(),
);

export type UsageCounts = z.infer<typeof usageCountsSchema>;

/** The body of `POST /usage`. Strict, so that it cannot carry an id or text. */
export const usageReportSchema = z.strictObject({counts: usageCountsSchema});
