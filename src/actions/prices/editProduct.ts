import {strings} from '@constants/languages';
import {prepareProductChanges} from '@db/queries/prices/productChanges';
import {buildUpdate} from '@db/sql';
import {normalizeText} from '@domain/text/normalizeText';
import {ValidationError} from '@domain/ValidationError';
import {commitWrite} from '../commitWrite';
import type {ProductEdit} from '../forms/productForms';
import type {Runtime} from '../runtime';
import {requireProductGroup} from './requireProductGroup';

/** Changes the root of `productId`. A new pack size also applies to its past purchases. */
export const editProduct = (
  runtime: Runtime,
  productId: number,
  {name, categoryId, measure}: ProductEdit,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const {database} = runtime;
    const [product, ...mergedProducts] = await requireProductGroup(
      database,
      productId,
    );
    const update = buildUpdate('products', product.id, {
      name,
      normalizedName: normalizeText(name),
      categoryId,
    });
    const resizedProduct = {...product, ...measure};
    const isSameUnit = resizedProduct.unit === product.unit;
    if (isSameUnit && resizedProduct.packSize === product.packSize) {
      return [update];
    }
    if (!isSameUnit && mergedProducts.length > 0) {
      throw new ValidationError(strings.products.errors.mergedUnit);
    }
    const changes = [
      {before: product, after: resizedProduct},
      ...mergedProducts.map(merged => ({before: merged, after: merged})),
    ];
    return [update, ...(await prepareProductChanges(database, changes))];
  });
