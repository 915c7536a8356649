import type {CategoryType} from '../../ledger/category';

/**
 * One language's keywords by starter category id, as `normalizeText` returns
 * them and separated by white space:
 *
 * - `word` matches that word only, and `two_words` that phrase only.
 * - `stem-` matches the stem, alone or followed by one of `suffixes`.
 * - `prefix*` matches any word that starts with it, since tills truncate names.
 */
export interface KeywordTable extends Record<
  CategoryType,
  Record<string, string>
> {
  suffixes: string;
}
