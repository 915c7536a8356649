import {strings} from '@constants/languages';
import {prepareProductChanges} from '@db/queries/prices/productChanges';
import {buildUpdate} from '@db/sql';
import {listMergedIds, type Product} from '@domain/prices/product';
import {ValidationError} from '@domain/ValidationError';
import {commitWrite} from '../commitWrite';
import type {Runtime} from '../runtime';
import {requireProductGroup} from './requireProductGroup';

const {errors} = strings.products;

/** Moves `productId`, with everything merged into it, into `targetRootId` or out on its own. */
const moveProduct = (
  products: Product[],
  productId: number,
  targetRootId: number | null,
) => {
  const movedIds = listMergedIds(products, productId);
  return products.map(product => ({
    before: product,
    after: {
      ...product,
      rootId: movedIds.includes(product.id)
        ? (targetRootId ?? productId)
        : product.rootId,
      mergedIntoId:
        product.id === productId ? targetRootId : product.mergedIntoId,
    },
  }));
};

/** Counts the past and future purchases of `sourceId` as `targetId`. */
export const mergeProducts = (
  runtime: Runtime,
  sourceId: number,
  targetId: number,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const sources = await requireProductGroup(runtime.database, sourceId);
    const targets = await requireProductGroup(runtime.database, targetId);
    const [source] = sources;
    const [target] = targets;
    if (source.id === target.id) {
      throw new ValidationError(errors.alreadyMerged);
    }
    if (source.unit !== target.unit || source.currency !== target.currency) {
      throw new ValidationError(errors.notComparable);
    }
    return prepareProductChanges(
      runtime.database,
      moveProduct([...targets, ...sources], source.id, target.id),
    );
  });

/** Undoes the merge of `productId`. */
export const separateProduct = (
  runtime: Runtime,
  productId: number,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const products = await requireProductGroup(runtime.database, productId);
    return prepareProductChanges(
      runtime.database,
      moveProduct(products, productId, null),
    );
  });

export const setMatchDismissed = (
  runtime: Runtime,
  matchId: number,
  isDismissed: boolean,
): Promise<void> =>
  commitWrite(runtime, async () => [
    buildUpdate('product_matches', matchId, {isDismissed}),
  ]);
