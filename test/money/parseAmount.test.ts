import fc from 'fast-check';
import {CURRENCIES} from '@data/currencies';
import {formatAmountInput, formatMoney} from '@domain/money/formatMoney';
import {parseAmount, parseMoney} from '@domain/money/parseAmount';

test.each([
  ['12,50', 2, '.', 1250],
  ['3,000', 2, '.', 300_000],
  ['3.000', 2, ',', 300_000],
  ["1'234.5", 2, '.', 123_450],
  ['1\u00a0234,56', 2, '.', 123_456],
  ['1.234.567', 2, '.', 123_456_700],
  ['1,234,567.89', 2, ',', 123_456_789],
  ['1.250', 3, '.', 1250],
  ['0,125', 8, '.', 12_500_000],
  ['5.', 2, '.', 500],
  ['−7', 0, '.', -7],
  ['-0', 2, '.', 0],
])(
  'parses %j with %i decimals and mark %j',
  (text, decimals, decimalMark, amount) => {
    expect(parseAmount(text, decimals, decimalMark)).toEqual({
      isValid: true,
      amount,
    });
  },
);

test.each([
  [' ', 2, 'empty'],
  ['1,2,3', 2, 'malformed'],
  ['12,34.5', 2, 'malformed'],
  ['1.234.56', 2, 'malformed'],
  ['1e5', 2, 'malformed'],
  ['.', 2, 'malformed'],
  ['1,250', 3, 'ambiguous'],
  ['12.345', 2, 'tooManyDecimals'],
  ['10000000000000', 2, 'tooLarge'],
])('refuses %j with %i decimals as %s', (text, decimals, errorCode) => {
  expect(parseAmount(text, decimals, '.')).toEqual({isValid: false, errorCode});
});

test.each([
  ['€12.50', 'EUR', 1250],
  ['12,50 €', 'EUR', 1250],
  ['eur 1,250.40', 'EUR', 125_040],
  ['-$5', 'USD', -500],
  ['$-5', 'USD', -500],
  ['1 500 Lekë', 'ALL', 150_000],
  ['kr. 12', 'DKK', 1200],
  ['\u200f12.50\u00a0\u200f₪', 'ILS', 1250],
])('parses %j in a field of %s', (text, currency, amount) => {
  expect(parseMoney(text, currency, '.')).toEqual({isValid: true, amount});
});

test.each(['$12.50', '12.50 USD', '12€50'])(
  'refuses %j in a field of EUR',
  text => {
    expect(parseMoney(text, 'EUR', '.').errorCode).toBe('malformed');
  },
);

test('a displayed amount parses back to itself', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1 - 1e15, max: 1e15 - 1}),
      fc.constantFrom(...CURRENCIES.map(({code}) => code)),
      fc.constantFrom('.', ','),
      (amount, currency, decimalMark) => {
        const text = formatMoney({amount, currency}, decimalMark);

        expect(parseMoney(text, currency, decimalMark)).toEqual({
          isValid: true,
          amount,
        });
      },
    ),
  );
});

test('a prefilled amount parses back to itself', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1 - 1e15, max: 1e15 - 1}),
      fc.constantFrom('EUR', 'JPY', 'KWD', 'BTC'),
      fc.constantFrom('.', ','),
      (amount, currency, decimalMark) => {
        const text = formatAmountInput({amount, currency}, decimalMark);

        expect(parseMoney(text, currency, decimalMark)).toEqual({
          isValid: true,
          amount,
        });
      },
    ),
  );
});

test.each([
  [-123_456, 'EUR', '.', '−\u2060€1,234.56'],
  [123_456, 'ALL', ',', 'ALL\u00a01.234,56'],
  [1_500, 'JPY', '.', '¥1,500'],
  [-0.2, 'USD', '.', '$0.00'],
])('formats %d %s with mark %j', (amount, currency, decimalMark, expected) => {
  expect(formatMoney({amount, currency}, decimalMark)).toBe(expected);
});
