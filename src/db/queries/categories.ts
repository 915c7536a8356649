import type {Category} from '@domain/ledger/category';
import type {Database} from '@interfaces/database';

export const queryCategories = (database: Database): Promise<Category[]> =>
  database.query(
    'SELECT id, name, type, icon FROM categories ORDER BY sortIndex',
  );
