import {strings} from '@constants/languages';
import {queryCategories} from '@db/queries/categories';
import {buildInserts, buildUpdate} from '@db/sql';
import type {Category} from '@domain/ledger/category';
import {normalizeText} from '@domain/text/normalizeText';
import {ValidationError} from '@domain/ValidationError';
import {commitWrite} from './commitWrite';
import type {Runtime} from './runtime';

/** Adds a category, or changes the name and icon of `id`. Returns its id. */
export const saveCategory = async (
  runtime: Runtime,
  {name, type, icon}: Omit<Category, 'id'>,
  id: string = runtime.services.createId(),
): Promise<string> => {
  await commitWrite(runtime, async () => {
    const categories = await queryCategories(runtime.database);
    const duplicate = categories.find(
      category =>
        category.id !== id &&
        category.type === type &&
        normalizeText(category.name) === normalizeText(name),
    );
    if (duplicate) {
      throw new ValidationError(
        strings.validation.duplicateCategory(duplicate.name),
        'name',
      );
    }
    const sortIndex = categories.length;
    return categories.some(category => category.id === id)
      ? [buildUpdate('categories', id, {name, icon})]
      : buildInserts('categories', [{id, name, type, icon, sortIndex}]);
  });
  return id;
};
