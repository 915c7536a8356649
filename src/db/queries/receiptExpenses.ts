import type {Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
import type {Money} from '@domain/money/money';
import type {Receipt} from '@domain/receipts/receipt';
import type {Database} from '@interfaces/database';
import {queryFirstRow, queryValue} from '../sql';

/** `amount` has the ledger's sign: positive for a refund. */
export interface ReceiptExpense extends Money {
  transactionId: number;
  accountId: string;
  categoryId: string | null;
  date: Day;
}

export const IS_NOT_REVERSED = `NOT EXISTS (SELECT 1 FROM transactions AS reversal
  WHERE reversal.reversesId = transactions.id)`;

export const queryReceiptExpense = (
  database: Database,
  receiptId: string,
): Promise<ReceiptExpense | null> =>
  queryFirstRow(
    database,
    `SELECT id AS transactionId, accountId, categoryId, date, amount, currency
    FROM transactions WHERE receiptId = ? AND ${IS_NOT_REVERSED}`,
    [receiptId],
  );

export const queryLastAccountIdAtShop = (
  database: Database,
  shopId: string | null,
): Promise<string | null> =>
  queryValue(
    database,
    `SELECT accountId AS value
    FROM receipts CROSS JOIN transactions ON transactions.receiptId = receipts.id
    WHERE shopId = ? AND ${IS_NOT_REVERSED}
    ORDER BY transactions.id DESC LIMIT 1`,
    [shopId],
  );

/**
 * Returns the date of the first balance update after the purchase. Without a
 * time of purchase, any update on the same day may be after it.
 */
export const queryNextUpdateDay = (
  database: Database,
  {id, openingId}: Pick<Account, 'id' | 'openingId'>,
  {date, issuedAt}: Pick<Receipt, 'date' | 'issuedAt'>,
): Promise<Day | null> =>
  queryValue(
    database,
    `SELECT date AS value FROM statements
    WHERE accountId = ? AND transactionId <> ? AND date >= ?
      AND (date > ? OR effectiveAt > CAST(? AS INTEGER))
    ORDER BY date, position LIMIT 1`,
    [id, openingId, date, date, issuedAt ?? 0],
  );
