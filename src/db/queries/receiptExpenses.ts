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

export const queryReceiptExpense = (
  database: Database,
  receiptId: string,
): Promise<ReceiptExpense | null> =>
  queryFirstRow(
    database,
    `SELECT id AS transactionId, accountId, categoryId, date, amount, currency
    FROM active_transactions WHERE receiptId = ?`,
    [receiptId],
  );

export const queryLastAccountIdAtShop = (
  database: Database,
  shopId: string | null,
): Promise<string | null> =>
  queryValue(
    database,
    `SELECT accountId AS value
    FROM receipts
    CROSS JOIN active_transactions AS expense ON expense.receiptId = receipts.id
    WHERE shopId = ?
    ORDER BY expense.id DESC LIMIT 1`,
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
