import {isLikelyMatch, tokenizeName} from '@domain/prices/nameSimilarity';
import type {ProductDraft} from '@domain/prices/product';
import type {Database, SqlStatement} from '@interfaces/database';
import {buildInserts} from '../../sql';

const PREFIX_LENGTH = 2;
const MAX_PREFIX_COUNT = 8;
const MAX_CANDIDATE_COUNT = 20;

/** Returns an SQL expression: how many word prefixes of `normalizedName` a product's name holds. */
export const buildSharedPrefixCount = (normalizedName: string): string =>
  [
    // ORDER BY would read a bare integer as a column index.
    '0.0',
    // Words consist of the letters a to z only, so they are safe to inline.
    ...tokenizeName(normalizedName)
      .words.slice(0, MAX_PREFIX_COUNT)
      .map(
        ({text}) =>
          `(' ' || normalizedName GLOB '*[^a-z]${text.slice(0, PREFIX_LENGTH)}*')`,
      ),
  ].join(' + ');

const findMatches = async (
  database: Database,
  product: ProductDraft & {id: number},
  shopId: string | null,
) => {
  const candidates = await database.query<{
    id: number;
    normalizedName: string;
    isSameShop: number;
  }>(
    `SELECT id, normalizedName, EXISTS (SELECT 1 FROM price_points
         WHERE productId = candidate.rootId AND shopId = ?) AS isSameShop
     FROM (SELECT id, rootId, normalizedName,
         ${buildSharedPrefixCount(product.normalizedName)} AS sharedCount
       FROM products
       WHERE currency = ? AND unit = ?
         AND ABS(COALESCE(packSize, 0) - CAST(? AS REAL)) < 1e-9
         AND sharedCount > 0
       ORDER BY sharedCount DESC, LENGTH(normalizedName)
       LIMIT ${MAX_CANDIDATE_COUNT}) AS candidate`,
    [shopId, product.currency, product.unit, product.packSize ?? 0],
  );
  const tokens = tokenizeName(product.normalizedName);
  return candidates
    .filter(({normalizedName, isSameShop}) =>
      isLikelyMatch(tokens, tokenizeName(normalizedName), isSameShop === 1),
    )
    .map(candidate => ({productId: product.id, candidateId: candidate.id}));
};

/** Pairs each of `newProducts` with the stored products of its size and a similar name. */
export const prepareMatchInserts = async (
  database: Database,
  newProducts: readonly (ProductDraft & {id: number})[],
  shopId: string | null,
): Promise<SqlStatement[]> => {
  const matches = await Promise.all(
    newProducts.map(product => findMatches(database, product, shopId)),
  );
  return buildInserts('product_matches', matches.flat());
};
