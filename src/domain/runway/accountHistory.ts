import type {Day} from '../calendar/day';
import type {Account} from '../ledger/account';
import type {LedgerPlan} from '../ledger/planning/planChanges';
import {
  getAccountLines,
  sumAmounts,
  type Line,
  type Statement,
} from '../ledger/transaction';

/** One account's lines on one date, in the account's currency. */
export interface DailyTotal {
  date: Day;
  netAmount: number;
  /** Expenses and loan payments that are not one-off. */
  expenseAmount: number;
  /** Refunds that are not one-off. */
  refundAmount: number;
  /** The number of active transactions in the two amounts above. */
  spendingCount: number;
}

/** A period of an account's ledger, ascending. `account` has the closing balance. */
export interface AccountHistory {
  account: Account;
  dailyTotals: DailyTotal[];
  statements: Statement[];
}

// The in-memory counterpart of the trigger that maintains `daily_totals`.
const addLineToTotal = (
  {date, amount, spendingSign}: Line,
  total: DailyTotal | undefined,
): DailyTotal => ({
  date,
  netAmount: (total?.netAmount ?? 0) + amount,
  expenseAmount:
    (total?.expenseAmount ?? 0) - (amount * spendingSign < 0 ? amount : 0),
  refundAmount:
    (total?.refundAmount ?? 0) + (amount * spendingSign > 0 ? amount : 0),
  spendingCount: (total?.spendingCount ?? 0) + spendingSign,
});

/** Returns `history` as it would be after `plan` is committed. */
export const applyPlanToHistory = (
  history: AccountHistory,
  plan: LedgerPlan,
): AccountHistory => {
  const {account} = history;
  const result = plan.accountResults.get(account.id);
  if (!result) {
    return history;
  }
  const lines = getAccountLines(plan.transactions, account.id);
  const totalByDay = new Map(
    history.dailyTotals.map(total => [total.date, total]),
  );
  for (const line of lines) {
    totalByDay.set(line.date, addLineToTotal(line, totalByDay.get(line.date)));
  }
  const opening =
    result.fromDay <= account.openingDay ? result.statements[0] : undefined;
  return {
    account: {
      ...account,
      balance: account.balance + sumAmounts(lines),
      openingDay: opening?.date ?? account.openingDay,
    },
    dailyTotals: [...totalByDay.values()].sort((left, right) =>
      left.date < right.date ? -1 : 1,
    ),
    statements: history.statements
      .filter(statement => statement.date < result.fromDay)
      .concat(result.statements),
  };
};
