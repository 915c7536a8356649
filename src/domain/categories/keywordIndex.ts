import type {CategoryType} from '../ledger/category';
import {ALBANIAN_KEYWORDS} from './keywords/albanian';
import {ENGLISH_KEYWORDS} from './keywords/english';
import {MONTENEGRIN_KEYWORDS} from './keywords/montenegrin';

/** Maps a keyword, in the notation of `KeywordTable`, to its category id. */
type KeywordIndex = Map<string, string>;

const TABLES = [ENGLISH_KEYWORDS, MONTENEGRIN_KEYWORDS, ALBANIAN_KEYWORDS];
const MIN_PREFIX_LENGTH = 4;

const createKeywordIndex = (type: CategoryType): KeywordIndex => {
  const index: KeywordIndex = new Map();
  for (const table of TABLES) {
    const suffixes = ['', ...table.suffixes.split(' ')];
    for (const [categoryId, keywords] of Object.entries(table[type])) {
      for (const keyword of keywords.split(/\s+/)) {
        if (!keyword.endsWith('-')) {
          index.set(keyword, categoryId);
          continue;
        }
        // A generated form never replaces a word that is listed in full.
        for (const suffix of suffixes) {
          const word = keyword.slice(0, -1) + suffix;
          index.set(word, index.get(word) ?? categoryId);
        }
      }
    }
  }
  return index;
};

// Built on first use, to keep it out of the app's startup.
const indexes: Partial<Record<CategoryType, KeywordIndex>> = {};

const getKeywordIndex = (type: CategoryType) =>
  (indexes[type] ??= createKeywordIndex(type));

export const lookUpPhrase = (
  words: readonly string[],
  type: CategoryType,
): string | undefined => getKeywordIndex(type).get(words.join('_'));

/** Looks for the whole `word`, and then for its longest listed prefix. */
export const lookUpWord = (
  word: string,
  type: CategoryType,
): string | undefined => {
  const index = getKeywordIndex(type);
  let categoryId = index.get(word);
  for (let end = word.length; !categoryId && end >= MIN_PREFIX_LENGTH; end--) {
    categoryId = index.get(`${word.slice(0, end)}*`);
  }
  return categoryId;
};
