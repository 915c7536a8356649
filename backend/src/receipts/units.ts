import type {ResolvedItem, Unit} from '@domain/receipts/resolvedReceipt';
import {normalizeText} from '@domain/text/normalizeText';

interface MeasuredUnit {
  pattern: RegExp;
  unit: Unit;
  divisor: number;
}

// Till spellings, then the UN/ECE code that e-invoices use.
const MEASURED_UNITS: readonly MeasuredUnit[] = [
  {pattern: /^(kg|kgr|kilogram[aei]?|kgm)$/, unit: 'kg', divisor: 1},
  {pattern: /^(g|gr|gram[aei]?|grm)$/, unit: 'kg', divisor: 1000},
  {
    pattern: /^(l|lt|lit|litar|litara|liter|litr[ae]|ltr)$/,
    unit: 'l',
    divisor: 1,
  },
  {pattern: /^(ml|mililit[ae]r|mlt)$/, unit: 'l', divisor: 1000},
];

const PACK_SIZE_PATTERN = /\d ?(m?l|cl|lt|gr?)\b|\d ?x ?\d/i;
const MAX_PACK_COUNT = 24;

interface TillLine {
  name: string;
  /** The till's own unit label, as free text. */
  unit: string;
  quantity: number;
}

const isPackCount = ({name, quantity}: TillLine): boolean =>
  Number.isInteger(quantity) &&
  Math.abs(quantity) <= MAX_PACK_COUNT &&
  PACK_SIZE_PATTERN.test(name);

/** Converts a line's quantity to kg or l. Any other unit counts pieces. */
export const normalizeQuantity = (
  line: TillLine,
): Pick<ResolvedItem, 'quantity' | 'unit'> => {
  const unitText = normalizeText(line.unit).replace(/\.$/, '');
  const measuredUnit = MEASURED_UNITS.find(({pattern}) =>
    pattern.test(unitText),
  );
  // Tills label packaged goods with the unit of their content, so that one
  // `6x50ml` box arrives as 1 L. Kilograms come from a scale and are reliable.
  const isWeighed = measuredUnit?.unit === 'kg' && measuredUnit.divisor === 1;
  if (!measuredUnit || (!isWeighed && isPackCount(line))) {
    return {quantity: line.quantity, unit: 'pcs'};
  }
  return {
    quantity: line.quantity / measuredUnit.divisor,
    unit: measuredUnit.unit,
  };
};
