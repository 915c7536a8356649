const IGNORED_WORDS = new Set(
  'kg gr ml cl dl lt lit kom cope pz pak mm za sa od me per'.split(' '),
);
const MIN_ABBREVIATION_LENGTH = 3;
const MIN_CONSONANT_KEY_LENGTH = 3;
const MIN_LIKELY_SIMILARITY = 0.6;

interface Word {
  text: string;
  /** Equal for "mlijeko" and "mleko", and for "banane" and "banana". */
  consonantKey: string;
}

export interface NameTokens {
  words: Word[];
  /** A fat or cocoa content, which tells otherwise equal names apart. */
  percentage: number | null;
  /** The pieces in a pack, as in `10/1` or `10 kom`. */
  pieceCount: number | null;
}

const matchNumber = (text: string, pattern: RegExp) => {
  const numberText = pattern.exec(text)?.[1];
  return numberText ? Number(numberText.replace(',', '.')) : null;
};

export const tokenizeName = (normalizedName: string): NameTokens => ({
  words: [...new Set(normalizedName.match(/[a-z]{2,}/g))]
    .filter(text => !IGNORED_WORDS.has(text))
    .map(text => ({
      text,
      consonantKey: text[0] + text.slice(1).replace(/[aeiouj]/g, ''),
    })),
  percentage: matchNumber(normalizedName, /(\d+(?:[.,]\d+)?) ?%/),
  pieceCount: matchNumber(normalizedName, /(\d+) ?(?:\/1|kom|cope|pz)\b/),
});

const areCompatible = (left: number | null, right: number | null) =>
  left === null || right === null || left === right;

const isAbbreviation = (shortWord: Word, longWord: Word) =>
  shortWord.text.length >= MIN_ABBREVIATION_LENGTH &&
  longWord.text.startsWith(shortWord.text);

const isSameWord = (left: Word, right: Word) =>
  left.text[0] === right.text[0] &&
  (left.text === right.text ||
    isAbbreviation(left, right) ||
    isAbbreviation(right, left) ||
    (left.consonantKey.length >= MIN_CONSONANT_KEY_LENGTH &&
      left.consonantKey === right.consonantKey));

const countSharedWords = (left: NameTokens, right: NameTokens) =>
  Math.min(
    right.words.length,
    left.words.filter(word =>
      right.words.some(other => isSameWord(word, other)),
    ).length,
  );

/** Returns the Dice coefficient of two names' words, from 0 to 1. */
export const getNameSimilarity = (
  left: NameTokens,
  right: NameTokens,
): number =>
  (2 * countSharedWords(left, right)) /
  Math.max(1, left.words.length + right.words.length);

/**
 * One name may omit words of the other, but a word on each side that the other
 * lacks means two flavours or brands. Within one shop no word may be missing,
 * because its till uses the extra word to tell two products apart.
 */
export const isLikelyMatch = (
  left: NameTokens,
  right: NameTokens,
  isSameShop: boolean,
): boolean =>
  areCompatible(left.percentage, right.percentage) &&
  areCompatible(left.pieceCount, right.pieceCount) &&
  countSharedWords(left, right) ===
    Math.min(left.words.length, right.words.length) &&
  getNameSimilarity(left, right) >= (isSameShop ? 1 : MIN_LIKELY_SIMILARITY);
