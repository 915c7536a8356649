export type CategoryType = 'income' | 'expense';

export interface Category {
  id: string;
  name: string;
  type: CategoryType;
  /** A key of the category icon table. */
  icon: string;
}

export const DEBT_PAYMENTS_CATEGORY_ID = 'debtPayments';
