import {deleteReceipt} from '@actions/receipts/editReceipt';
import {queryDueProducts} from '@db/queries/prices/productSuggestions';
import {addDays} from '@domain/calendar/day';
import {getPeriodStartDay} from '@domain/prices/period';
import {createTestRuntime} from '../support/testRuntime';
import {
  addReceipt,
  createItem,
  getProductList,
  listProductNames,
  TODAY,
} from './priceFixtures';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  await addReceipt(
    runtime,
    [createItem('Sir 45%', 20, 2, 'kg'), createItem('Med 500g', 4)],
    {date: '2027-01-10'},
  );
  await addReceipt(runtime, [createItem('Med 500g', 5)], {date: '2027-03-20'});
  await addReceipt(runtime, [createItem('Čaj đumbir', 1)]);
});

test('totals cover only the period, by unit', async () => {
  const {totals} = await getProductList(runtime, {
    startDay: getPeriodStartDay('month', TODAY),
  });

  expect(totals).toMatchObject([
    {unit: 'kg', quantity: 0.5, spent: 5},
    {unit: 'pcs', quantity: 1, spent: 1},
  ]);
});

test.each([
  ['spent', 'Sir 45%'],
  ['frequent', 'Med 500g'],
  ['recent', 'Čaj đumbir'],
  ['name', 'Čaj đumbir'],
])('the sort "%s" puts %s first', async (sort, expected) => {
  expect(await listProductNames(runtime, {sort, rowLimit: 1})).toEqual([
    expected,
  ]);
});

test.each([
  ['DJUMBIR  caj', ['Čaj đumbir']],
  ['мед', ['Med 500g']],
  ['%', ['Sir 45%']],
  ["'", []],
])('a search for %s finds %j', async (searchText, expected) => {
  expect(await listProductNames(runtime, {searchText})).toEqual(expected);
});

test('a product is deleted with its last receipt', async () => {
  const receiptId = await addReceipt(runtime, [createItem('Kesa', 0.1)]);

  await deleteReceipt(runtime, receiptId);

  expect(await runtime.database.query('SELECT id FROM products')).toHaveLength(
    3,
  );
});

const listDueOffers = async ages => {
  for (const [index, ageDays] of ages.entries()) {
    await addReceipt(runtime, [createItem('Hljeb', 1 + index)], {
      date: addDays(TODAY, -ageDays),
      shop: index === 0 ? 'Bor' : 'Lipa',
    });
  }
  return (await queryDueProducts(runtime.database, TODAY, 5)).offers;
};

test('a product due this week comes with its cheapest shop', async () => {
  expect(await listDueOffers([25, 15, 5])).toMatchObject([
    {
      product: {name: 'Hljeb', nextPurchaseDay: '2027-04-05'},
      cheapestShop: {shopName: 'Bor'},
    },
  ]);
});

test('a product that is no longer bought is not due', async () => {
  expect(await listDueOffers([70, 60, 50])).toEqual([]);
});
