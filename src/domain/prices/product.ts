import type {Day} from '../calendar/day';
import {findCategoryIdByKeyword} from '../categories/findCategoryIdByKeyword';
import {roundAmount} from '../money/money';
import type {ResolvedItem, Unit} from '../receipts/resolvedReceipt';
import {normalizeText} from '../text/normalizeText';
import {parsePackSize} from './packSize';

export interface Product {
  id: number;
  /** The product that holds this one's prices: itself, unless it is merged. */
  rootId: number;
  mergedIntoId: number | null;
  name: string;
  /** The unit that its prices and quantities are measured in. */
  unit: Unit;
  currency: string;
  /** The kilograms or litres in one piece. */
  packSize: number | null;
  categoryId: string | null;
  intervalDays: number | null;
  nextPurchaseDay: Day | null;
}

export type TillItem = Omit<ResolvedItem, 'unitPrice'>;

/** Stored line totals are integers in ten-thousandths of the major unit. */
export const LINE_TOTAL_SCALE = 10_000;

export const scaleLineTotal = (majorAmount: number): number =>
  roundAmount(majorAmount * LINE_TOTAL_SCALE);

/** Returns the columns of the product that `item` would create. */
export const draftProduct = (item: TillItem, currency: string) => {
  const normalizedName = normalizeText(item.name);
  const pack = parsePackSize(item.name, {
    price: item.lineTotal / item.quantity,
    currency,
  });
  const unit = item.unit === 'pcs' && pack ? pack.unit : item.unit;
  return {
    identityName: normalizedName,
    identityUnit: unit,
    currency,
    name: item.name.trim(),
    normalizedName,
    unit,
    packSize: pack?.unit === unit ? pack.size : null,
  };
};

export type ProductDraft = ReturnType<typeof draftProduct>;

export const createProductRow = (draft: ProductDraft, id: number) => ({
  ...draft,
  id,
  rootId: id,
  categoryId: findCategoryIdByKeyword(draft.name, 'expense'),
});

export const getIdentityKey = ({
  identityName,
  identityUnit,
}: Pick<ProductDraft, 'identityName' | 'identityUnit'>): string =>
  `${identityUnit} ${identityName}`;

/** Returns `productId` and every product merged into it, directly or not. */
export const listMergedIds = (
  products: readonly Product[],
  productId: number,
): number[] => [
  productId,
  ...products
    .filter(product => product.mergedIntoId === productId)
    .flatMap(product => listMergedIds(products, product.id)),
];

/** A product sold loose by weight or volume has no pack size to correct. */
export const isSoldLoose = ({unit, packSize}: Product): boolean =>
  unit !== 'pcs' && packSize === null;
