import {findCategoryIdByKeyword} from '@domain/categories/findCategoryIdByKeyword';
import type {CategoryType} from '@domain/ledger/category';
import {normalizeText} from '@domain/text/normalizeText';
import type {Database} from '@interfaces/database';
import {queryValue} from '../sql';
import {queryCategories} from './categories';
import {queryReceiptCategoryId} from './receiptItems';

export interface CategorySuggestionInput {
  type: CategoryType;
  note?: string;
  /** The payer of an income, or the shop of an expense. */
  source?: string;
  receiptId?: string | null;
}

const ORIGINS = ['note', 'receipt', 'previousEntry', 'source'] as const;

export interface CategorySuggestion {
  categoryId: string;
  origin: (typeof ORIGINS)[number];
}

const queryPreviousCategoryId = (
  database: Database,
  type: CategoryType,
  normalizedSource: string,
) =>
  // The unary plus keeps the planner on the source index, which is in id order.
  queryValue<string>(
    database,
    `SELECT categoryId AS value FROM active_transactions
    WHERE normalizedSource = ? AND +kind = ? AND categoryId IS NOT NULL
    ORDER BY id DESC LIMIT 1`,
    [normalizedSource, type],
  );

/** Returns the category from the first of `ORIGINS` that gives one, or null. */
export const queryCategorySuggestion = async (
  database: Database,
  {type, note = '', source = '', receiptId}: CategorySuggestionInput,
): Promise<CategorySuggestion | null> => {
  const categories = await queryCategories(database);
  const normalizedSource = normalizeText(source);
  const finders = {
    note: () => findCategoryIdByKeyword(note, type, categories),
    receipt: () => receiptId && queryReceiptCategoryId(database, receiptId),
    previousEntry: () =>
      normalizedSource &&
      queryPreviousCategoryId(database, type, normalizedSource),
    source: () => findCategoryIdByKeyword(source, type, categories),
  };
  for (const origin of ORIGINS) {
    const categoryId = await finders[origin]();
    if (categoryId) {
      return {categoryId, origin};
    }
  }
  return null;
};
