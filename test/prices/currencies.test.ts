import {storeRates} from '@actions/rates';
import {queryShopComparison} from '@db/queries/prices/shopComparison';
import {createTestRuntime} from '../support/testRuntime';
import {
  addReceipt,
  createItem,
  getPersonalInflation,
  getProductList,
  TODAY,
} from './priceFixtures';

const IN_ALBANIA = {shop: 'Bliri', currency: 'ALL'};
const YEAR_AGO = '2026-03-31';
let runtime;

const addRates = () =>
  storeRates(runtime, {
    base: 'USD',
    rates: {EUR: 1, ALL: 100},
    fetchedAt: `${TODAY}T06:00:00Z`,
  });

beforeEach(async () => {
  runtime = await createTestRuntime();
  await addReceipt(runtime, [createItem('Banane', 10)], {date: YEAR_AGO});
  await addReceipt(runtime, [createItem('Banane', 11), createItem('So', 1)]);
  await addReceipt(runtime, [createItem('Banane', 350)], {
    ...IN_ALBANIA,
    date: YEAR_AGO,
  });
  await addReceipt(runtime, [createItem('Banane', 350)], IN_ALBANIA);
});

test('shops with different currencies share no product or basket', async () => {
  expect(await queryShopComparison(runtime.database, TODAY)).toMatchObject([
    {name: 'Lipa', index: null, productCount: 2},
    {name: 'Bliri', index: null, productCount: 1},
  ]);
});

test('inflation weighs lek spending at its exchange rate', async () => {
  await addRates();

  const {trend} = await getPersonalInflation(runtime);

  expect(trend.annualChange).toBeCloseTo((0.1 * 21) / (21 + 7), 6);
});

test('inflation leaves out, and names, a currency without a rate', async () => {
  expect(await getPersonalInflation(runtime)).toMatchObject({
    trend: {annualChange: expect.closeTo(0.1, 6)},
    excludedCurrencies: ['ALL'],
  });
});

test('products sort by converted spending', async () => {
  await addRates();

  const {products} = await getProductList(runtime);

  expect(products.map(({spent}) => spent)).toEqual([21, 700, 1]);
});
