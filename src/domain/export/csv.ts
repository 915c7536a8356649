import Papa from 'papaparse';
import {formatAmountInput} from '../money/formatMoney';
import type {Money} from '../money/money';
import type {DecimalMark} from '../money/parseAmount';

export type CsvCell = string | number | Money | null;

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

const LINE_ENDING = '\r\n';
const MAX_DECIMALS = 6;
// Papa's own pattern misses multi-line text, and escapes negative numbers.
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@]|[\t\r])/;
// A spreadsheet may split on any of these, whichever one the file uses.
const DELIMITER_PATTERN = /[,;\t]/;
const NUMBER_PATTERN = /^-?\d+([.,]\d+)?$/;

const formatCell = (cell: CsvCell, decimalMark: DecimalMark) => {
  if (cell === null || typeof cell === 'string') {
    return cell ?? '';
  }
  return typeof cell === 'number'
    ? String(Number(cell.toFixed(MAX_DECIMALS))).replace('.', decimalMark)
    : formatAmountInput(cell, decimalMark);
};

export const toMoneyCell = (
  amount: number | null,
  currency: string | null,
): CsvCell =>
  amount === null || currency === null ? null : {amount, currency};

/** Where the decimal mark is a comma, spreadsheets expect semicolons between cells. */
export const formatCsvRows = (
  rows: readonly CsvCell[][],
  decimalMark: DecimalMark,
): string =>
  rows.length === 0
    ? ''
    : Papa.unparse(
        rows.map(row => row.map(cell => formatCell(cell, decimalMark))),
        {
          delimiter: decimalMark === ',' ? ';' : ',',
          newline: LINE_ENDING,
          escapeFormulae: FORMULA_PATTERN,
          quotes: (text: string) =>
            DELIMITER_PATTERN.test(text) && !NUMBER_PATTERN.test(text),
        },
      ) + LINE_ENDING;
