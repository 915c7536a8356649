import type {Database} from '@interfaces/database';
import {queryMaxId} from './products';

const PRODUCTS_PER_CHUNK = 150;

/**
 * Returns SQL conditions that together select every product. A calculation that
 * awaits one query for each yields to the UI in between.
 */
export const queryProductChunkFilters = async (
  database: Database,
): Promise<string[]> => {
  const maxId = await queryMaxId(database, 'products');
  return Array.from(
    {length: Math.ceil(maxId / PRODUCTS_PER_CHUNK)},
    (_, index) =>
      `products.id BETWEEN ${index * PRODUCTS_PER_CHUNK + 1} AND ${(index + 1) * PRODUCTS_PER_CHUNK}`,
  );
};
