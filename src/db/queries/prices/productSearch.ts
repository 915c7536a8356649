import {getNameSimilarity, tokenizeName} from '@domain/prices/nameSimilarity';
import type {Product} from '@domain/prices/product';
import {normalizeText} from '@domain/text/normalizeText';
import type {Database, SqlStatement} from '@interfaces/database';
import {buildSharedPrefixCount} from './matchCandidates';
import {
  IS_TRACKED,
  LATEST_PRICE,
  PRODUCT_COLUMNS,
  type PricedProduct,
} from './products';

const MAX_SEARCH_WORD_COUNT = 10;
export const MAX_CHOICE_COUNT = 50;

/** Selects the root products with a name, given or printed, that holds every word. */
export const buildSearchFilter = (
  searchText: string,
): Required<SqlStatement> => {
  const words = normalizeText(searchText)
    .split(' ')
    .filter(word => word !== '')
    .slice(0, MAX_SEARCH_WORD_COUNT);
  const conditions = words.map(
    () => "INSTR(normalizedName || ' ' || identityName, ?)",
  );
  return {
    sql:
      words.length === 0
        ? 'products.id = products.rootId'
        : `products.id IN (SELECT rootId FROM products WHERE ${conditions.join(' AND ')})`,
    params: words,
  };
};

/** Returns the untracked products, most often bought first. */
export const queryTrackingChoices = (
  database: Database,
  searchText: string,
): Promise<PricedProduct[]> => {
  const search = buildSearchFilter(searchText);
  return database.query(
    `SELECT ${PRODUCT_COLUMNS}, ${LATEST_PRICE} FROM products
     WHERE ${search.sql} AND NOT ${IS_TRACKED}
     ORDER BY (SELECT COUNT(*) FROM price_points WHERE productId = products.id) DESC,
       normalizedName
     LIMIT ${MAX_CHOICE_COUNT}`,
    search.params,
  );
};

/** Returns the products that `product` can merge into, most similar first. */
export const queryMergeChoices = async (
  database: Database,
  product: Product,
  searchText: string,
): Promise<PricedProduct[]> => {
  const search = buildSearchFilter(searchText);
  const normalizedName = normalizeText(product.name);
  const choices = await database.query<
    PricedProduct & {normalizedName: string}
  >(
    `SELECT ${PRODUCT_COLUMNS}, normalizedName, ${LATEST_PRICE} FROM products
     WHERE ${search.sql} AND id <> ? AND unit = ? AND currency = ?
     ORDER BY ${buildSharedPrefixCount(normalizedName)} DESC,
       ABS(COALESCE(packSize, 0) - CAST(? AS REAL)), normalizedName
     LIMIT ${MAX_CHOICE_COUNT}`,
    [
      ...search.params,
      product.rootId,
      product.unit,
      product.currency,
      product.packSize ?? 0,
    ],
  );
  const tokens = tokenizeName(normalizedName);
  return choices
    .map(choice => ({
      choice,
      similarity: getNameSimilarity(
        tokens,
        tokenizeName(choice.normalizedName),
      ),
    }))
    .sort((left, right) => right.similarity - left.similarity)
    .map(({choice}) => choice);
};
