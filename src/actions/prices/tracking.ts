import {queryMaxId, queryProductsByIdentity} from '@db/queries/prices/products';
import {buildInserts, buildUpdate} from '@db/sql';
import {
  createProductRow,
  draftProduct,
  getIdentityKey,
} from '@domain/prices/product';
import {commitWrite, commitWriteWithResult} from '../commitWrite';
import type {NewProduct} from '../forms/productForms';
import {recordActivity} from '../recordActivity';
import type {Runtime} from '../runtime';
import {requireProductGroup} from './requireProductGroup';

export const trackProduct = async (
  runtime: Runtime,
  productId: number,
): Promise<void> => {
  await commitWrite(runtime, async () => {
    const [root] = await requireProductGroup(runtime.database, productId);
    return [buildUpdate('products', root.id, {isTracked: true})];
  });
  await recordActivity(runtime, 'productTracked');
};

/** Keeps the product's prices, manual ones too. */
export const untrackProduct = (
  runtime: Runtime,
  productId: number,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const products = await requireProductGroup(runtime.database, productId);
    return products.map(({id}) =>
      buildUpdate('products', id, {isTracked: false}),
    );
  });

/** Tracks the product that a scan of this name would give, creating it if needed. Returns its id. */
export const createTrackedProduct = async (
  runtime: Runtime,
  {name, unit, currency}: NewProduct,
): Promise<number> => {
  const {database} = runtime;
  const draft = draftProduct({name, unit, quantity: 1, lineTotal: 0}, currency);
  const productId = await commitWriteWithResult(runtime, async () => {
    const products = await queryProductsByIdentity(database, [draft], currency);
    const storedProduct = products.get(getIdentityKey(draft));
    const id =
      storedProduct?.rootId ?? (await queryMaxId(database, 'products')) + 1;
    return {
      statements: [
        ...(storedProduct
          ? []
          : buildInserts('products', [createProductRow(draft, id)])),
        buildUpdate('products', id, {isTracked: true}),
      ],
      result: id,
    };
  });
  await recordActivity(runtime, 'productTracked');
  return productId;
};
