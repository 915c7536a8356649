import type {Database} from '@interfaces/database';
import {queryCategorySuggestion} from './categorySuggestion';
import {queryLastAccountIdAtShop, queryReceiptExpense} from './receiptExpenses';
import {queryReceiptItems} from './receiptItems';
import {queryReceipt} from './receipts';

/** Returns everything that a receipt's screen shows, or null if it was deleted. */
export const queryReceiptDetail = async (
  database: Database,
  receiptId: string,
) => {
  const receipt = await queryReceipt(database, receiptId);
  if (!receipt) {
    return null;
  }
  const [items, expense, lastAccountId, suggestion] = await Promise.all([
    queryReceiptItems(database, receiptId),
    queryReceiptExpense(database, receiptId),
    queryLastAccountIdAtShop(database, receipt.shopId),
    queryCategorySuggestion(database, {
      type: 'expense',
      source: receipt.shopName ?? '',
      receiptId,
    }),
  ]);
  const suggestedCategoryId = suggestion?.categoryId ?? null;
  return {receipt, items, expense, lastAccountId, suggestedCategoryId};
};

export type ReceiptDetail = NonNullable<
  Awaited<ReturnType<typeof queryReceiptDetail>>
>;
