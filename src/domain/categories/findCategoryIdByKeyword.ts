import type {Category, CategoryType} from '../ledger/category';
import {normalizeText} from '../text/normalizeText';
import {lookUpPhrase, lookUpWord} from './keywordIndex';

const PHRASE_LENGTHS = [3, 2];
const WORD_PATTERN = /[a-z\u00df-\u1fff\u3040-\ud7ff]+/g;
const WEIGHT_PATTERN = /\d ?(g|gr|kg)\b|\bgr\.? ?\d/;

const splitWords = (text: string): string[] =>
  normalizeText(text).match(WORD_PATTERN) ?? [];

/** A phrase takes precedence over a single word, and then the earliest match does. */
const findStarterCategoryId = (words: string[], type: CategoryType) => {
  for (const length of PHRASE_LENGTHS) {
    for (let start = 0; start + length <= words.length; start++) {
      const categoryId = lookUpPhrase(words.slice(start, start + length), type);
      if (categoryId) {
        return categoryId;
      }
    }
  }
  for (const word of words) {
    const categoryId = lookUpWord(word, type);
    if (categoryId) {
      return categoryId;
    }
  }
  return null;
};

/** Drops a plural "s", and the final vowel that most inflections change. */
const toStem = (word: string) =>
  word.replace(/^(.{3,})s$/, '$1').replace(/^(.{4,})[aeiou]$/, '$1');

const joinStems = (words: string[]) => ` ${words.map(toStem).join(' ')} `;

/** Matches the names that the user chose, the longest first. */
const findNamedCategoryId = (words: string[], categories: Category[]) => {
  const stems = categories.length > 0 ? joinStems(words) : '';
  return categories
    .filter(({id, name, type}) => {
      const nameWords = splitWords(name);
      return (
        nameWords.length > 0 &&
        stems.includes(joinStems(nameWords)) &&
        findStarterCategoryId(nameWords, type) !== id
      );
    })
    .sort((left, right) => right.name.length - left.name.length)[0]?.id;
};

/**
 * Returns the category that a note, shop or product name points to, or null.
 * A name that the user gave to one of `categories` overrides the keywords.
 */
export const findCategoryIdByKeyword = (
  text: string,
  type: CategoryType,
  categories: readonly Category[] = [],
): string | null => {
  const words = splitWords(text);
  const namedId = findNamedCategoryId(
    words,
    categories.filter(category => category.type === type),
  );
  if (namedId) {
    return namedId;
  }
  const starterId = findStarterCategoryId(words, type);
  // Coffee or pizza that is sold by weight comes from a shop.
  return starterId === 'eatingOut' && WEIGHT_PATTERN.test(normalizeText(text))
    ? 'groceries'
    : starterId;
};
