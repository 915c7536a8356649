import {strings} from '@constants/languages';
import {queryProductGroup} from '@db/queries/prices/products';
import type {Product} from '@domain/prices/product';
import {ValidationError} from '@domain/ValidationError';
import type {Database} from '@interfaces/database';

/** Returns the merge group of `productId`, root first, or refuses the action. */
export const requireProductGroup = async (
  database: Database,
  productId: number,
): Promise<[Product, ...Product[]]> => {
  const [root, ...mergedProducts] = await queryProductGroup(
    database,
    productId,
  );
  if (!root) {
    throw new ValidationError(strings.products.errors.missing);
  }
  return [root, ...mergedProducts];
};
