import {normalizeText} from '../text/normalizeText';
import {isCapacity} from './capacity';

export interface PackSize {
  unit: 'kg' | 'l';
  size: number;
}

/** What one piece on the receipt cost, in major units. */
interface PiecePrice {
  price: number;
  currency: string;
}

const UNIT_SPELLINGS: readonly (PackSize & {spellings: string})[] = [
  {spellings: 'kilograma|kilogram|kgr|kg', unit: 'kg', size: 1},
  {spellings: 'dkg|dag', unit: 'kg', size: 0.01},
  {spellings: 'grama|grame|gram|grs|gr|g', unit: 'kg', size: 0.001},
  {spellings: 'litara|litar|liter|litra|litre|litri', unit: 'l', size: 1},
  {spellings: 'lit|ltr|lt|l', unit: 'l', size: 1},
  {spellings: 'dcl|dl', unit: 'l', size: 0.1},
  {spellings: 'cl', unit: 'l', size: 0.01},
  {spellings: 'ml', unit: 'l', size: 0.001},
];
const UNITS = new Map(
  UNIT_SPELLINGS.flatMap(({spellings, ...unit}) =>
    spellings.split('|').map(spelling => [spelling, unit] as const),
  ),
);

const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const PACKAGING = '(?:pet|pvc|tp|tetra|lim)\\b';
const UNIT = `(${[...UNITS.keys()].join('|')})(?=x ?\\d|${PACKAGING}|[^a-z']|$)`;
const NUMBER_THEN_UNIT = new RegExp(`${NUMBER} ?${UNIT}`);
const UNIT_THEN_NUMBER = new RegExp(
  `(?<![a-z\\d/])(kg|gr|lt|cl|ml|[gl](?=\\.))\\.? ?${NUMBER}(?![.,]?\\d| ?%|[a-wyz/])`,
);
const BONUS_SIZE = new RegExp(`^ ?\\+ ?${NUMBER} ?${UNIT}`);
const COUNT_BEFORE = /(?<!\d[.,]?)(\d{1,3}) ?(?:(?:kom ?)?x|pack) ?$/;
const COUNT_AFTER =
  /^\.? ?(?:x ?(\d{1,3})(?![.,]?\d| ?%)|([2-6]) ?(?:cp|cope|pack)\b)/;

const NON_SIZE_PATTERNS = {
  // `4-9kg`, `53-63g`
  weightRange: /(?<![\d.,])(?:\d{1,2}-\d{1,2} ?kg|\d\d-\d\d ?gr?\b)/,
  // `mg/5ml`
  concentration: /mg ?\/ ?[\d.,]* ?(?:ml|g)\b/,
  // `80g/m2`
  paperWeight: /\d+ ?gr?\/m/,
  // `12 g. 0.7l`, where `g.` abbreviates "years"
  drinkAge: /\d+ ?g\.(?=.*\d ?c?l\b)/,
  // The 73 of `penne 73 gr.500`, where the unit belongs to the larger number
  articleNumber:
    /(?<!\d[.,]?)\d{1,2}(?= (?:gr|ml)\.? ?(?:\d{3}|1000)\b(?! ?(?:[%/]|kom|cope|pz)))/,
  // `tipo 00 kg.1`
  flourType: /(?<![\d.,])00?(?= kg)/,
};
const NON_SIZES = new RegExp(
  Object.values(NON_SIZE_PATTERNS)
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

const MIN_PACK_SIZE = 0.0001;
const MAX_PACK_SIZE = 60;
const MIN_CASE_COUNT = 12;
/** Tea bags and sachets are lighter than this, and are not sold one by one. */
const MIN_CASE_ITEM_SIZE = 0.03;
const MIN_CASE_ITEM_PRICES: Record<string, number> = {EUR: 0.25, ALL: 25};

const normalizeSizeText = (name: string) =>
  normalizeText(name)
    .replace(NON_SIZES, ' ')
    // A Cyrillic multiplication sign is transliterated as `h`.
    .replace(/[*×]|(?<=\d ?)h(?= ?\d)/g, 'x')
    .replace(
      /(?<![\d/])([13])\/([248])(?= ?(?:kg|l|lt|lit)\b)/g,
      (_, numerator, denominator) =>
        String(Number(numerator) / Number(denominator)),
    )
    .replace(/(?<![\d.,])0[.,] (?=\d)/g, '0.')
    // `.5l` lacks its zero, and `05l` its decimal mark.
    .replace(/(?<=^| )[.,0](?=\d{1,3} ?(?:kg|l|lt|lit)\b)/g, '0.');

const toPackSize = (numberText: string, unitText: string): PackSize => {
  const {unit, size} = UNITS.get(unitText)!;
  const hasThousandsMark = size < 0.01 && /^[1-9][.,]\d{3}$/.test(numberText);
  const value = Number(numberText.replace(/[.,]/, hasThousandsMark ? '' : '.'));
  return {unit, size: value * size};
};

const findStatedSize = (text: string) => {
  const numberFirst = NUMBER_THEN_UNIT.exec(text);
  const match = numberFirst ?? UNIT_THEN_NUMBER.exec(text);
  if (!match) {
    return null;
  }
  const numberText = match[numberFirst ? 1 : 2]!;
  const unitText = match[numberFirst ? 2 : 1]!;
  return {
    ...toPackSize(numberText, unitText),
    textBefore: text.slice(0, match.index),
    textAfter: text.slice(match.index + match[0].length),
  };
};

/** A large count is the supplier's case, unless the price could pay for all of it. */
const isWholesaleCase = (count: number, size: number, paid?: PiecePrice) => {
  const minItemPrice = paid && MIN_CASE_ITEM_PRICES[paid.currency];
  const isPaidInFull = minItemPrice && paid.price >= count * minItemPrice;
  return count >= MIN_CASE_COUNT && size >= MIN_CASE_ITEM_SIZE && !isPaidInFull;
};

/** Returns the weight or volume of one piece, or null if `name` states none. */
export const parsePackSize = (
  name: string,
  paid?: PiecePrice,
): PackSize | null => {
  const text = normalizeSizeText(name);
  const statedSize = findStatedSize(text);
  if (!statedSize || isCapacity(text, statedSize.unit, statedSize.size)) {
    return null;
  }
  const countMatch =
    COUNT_BEFORE.exec(statedSize.textBefore) ??
    COUNT_AFTER.exec(statedSize.textAfter);
  const count = Number(countMatch?.[1] ?? countMatch?.[2] ?? 1);
  const soldCount = isWholesaleCase(count, statedSize.size, paid) ? 1 : count;
  const bonusMatch = BONUS_SIZE.exec(statedSize.textAfter);
  const bonus = bonusMatch && toPackSize(bonusMatch[1]!, bonusMatch[2]!);
  const size =
    statedSize.size * soldCount +
    (bonus?.unit === statedSize.unit ? bonus.size : 0);
  // Rounding makes `700ml` and `0.7l` the same number.
  return size >= MIN_PACK_SIZE && size <= MAX_PACK_SIZE
    ? {unit: statedSize.unit, size: Number(size.toFixed(7))}
    : null;
};
