import {parseFormValues} from '@actions/forms/formSchema';
import {createRateSchema} from '@actions/forms/rateForm';
import {setManualRate, storeRates} from '@actions/rates';
import {
  formatQuote,
  getNaturalBase,
  getQuote,
  getRateOrigin,
  toNaturalQuote,
} from '@domain/money/rateQuote';
import {createConverter} from '@domain/money/rates';
import {createTestRuntime} from '../support/testRuntime';

const parseRate = (runtime, currency, base, rate, homeCurrency = 'EUR') =>
  parseFormValues(runtime, createRateSchema, {
    currency,
    homeCurrency,
    base,
    rate,
  });

const typeRate = (runtime, ...values) =>
  setManualRate(runtime, parseRate(runtime, ...values).data);

const formatStoredRate = ({store}, currency, homeCurrency = 'EUR') =>
  formatQuote(
    toNaturalQuote(
      getQuote(store.getState().converter, homeCurrency, currency),
    ),
    '.',
  );

const createRuntimeWithRates = async () => {
  const runtime = await createTestRuntime();
  await storeRates(runtime, {
    base: 'USD',
    rates: {EUR: 0.8, ALL: 80},
    fetchedAt: '2027-03-28T08:00:00Z',
  });
  return runtime;
};

test.each([
  ['BTC', 'EUR', 'BTC'],
  ['ALL', 'EUR', 'EUR'],
  ['EUR', 'ALL', 'EUR'],
])(
  'without a rate, %s against %s is typed per one %s',
  (currency, homeCurrency, expected) => {
    expect(getNaturalBase(createConverter([]), currency, homeCurrency)).toBe(
      expected,
    );
  },
);

test.each([
  ['57 500', '1 BTC = 57,500 EUR', 'BTC', 'BTC', 'EUR'],
  ['98,5', '1 EUR = 98.5 ALL', 'ALL', 'EUR', 'EUR'],
  ['0.01', '1 EUR = 100 ALL', 'ALL', 'ALL', 'EUR'],
  ['1.08345', '1 EUR = 1.08345 USD', 'USD', 'EUR', 'EUR'],
  ['1,600,000,000', '1 BTC = 1,600,000,000 IDR', 'BTC', 'BTC', 'IDR'],
])(
  'typing %s stores %s',
  async (text, expected, currency, base, homeCurrency) => {
    const runtime = await createTestRuntime();

    await typeRate(runtime, currency, base, text, homeCurrency);

    expect(formatStoredRate(runtime, currency, homeCurrency)).toBe(expected);
  },
);

test.each([
  ['', /Enter a rate\./],
  ['0', /above zero/],
  ['-2', /above zero/],
  ['1e5', /doesn’t read as a rate/],
  ['57,500', /thousands or decimals/],
  ['0.000000001', /at most 8 decimals/],
  ['1000000000000', /too many digits/],
])('the rate "%s" is refused', async (text, message) => {
  const {error} = parseRate(await createTestRuntime(), 'BTC', 'BTC', text);

  expect(error.issues[0].message).toMatch(message);
});

test('a typed rate leaves the other rates unchanged', async () => {
  const runtime = await createRuntimeWithRates();

  await typeRate(runtime, 'ALL', 'ALL', '0.02');

  expect(formatStoredRate(runtime, 'USD')).toBe('1 EUR = 1.25 USD');
});

test.each([
  ['ALL', 'ALL', 'typed'],
  ['ALL', 'USD', 'fetched'],
  ['USD', 'USD', 'typed'],
  ['USD', 'ALL', 'derived'],
])(
  'after typing the %s rate, the %s rate is %s',
  async (typedCurrency, currency, expected) => {
    const runtime = await createRuntimeWithRates();

    await typeRate(runtime, typedCurrency, 'EUR', '2');

    const {latestRates} = runtime.store.getState();
    expect(getRateOrigin(latestRates, currency, 'EUR').type).toBe(expected);
  },
);
