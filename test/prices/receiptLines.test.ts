import {queryLinePrices} from '@db/queries/prices/linePrices';
import {queryReceiptCategoryId} from '@db/queries/receiptItems';
import {createTestRuntime} from '../support/testRuntime';
import {addReceipt, createItem, getProductList, TODAY} from './priceFixtures';

let runtime;

const getLinePrice = async (lineTotal, receiptId = undefined) =>
  (
    await queryLinePrices(
      runtime.database,
      [createItem('Med 500g', lineTotal)],
      'EUR',
      TODAY,
      receiptId,
    )
  )[0];

beforeEach(async () => {
  runtime = await createTestRuntime();
});

test.each([
  [5, [], {kind: 'first'}],
  [5, [4, 5], {kind: 'same'}],
  [5, [6, 4], {kind: 'changed', change: 0.25}],
  [3, [4], {kind: 'changed', change: -0.25}],
  [3, [4, 5, 4], {kind: 'lowest'}],
])('marks a price of %d after %j', async (price, earlierPrices, expected) => {
  for (const earlierPrice of earlierPrices) {
    await addReceipt(runtime, [createItem('Med 500g', earlierPrice)]);
  }

  expect((await getLinePrice(price)).mark).toEqual(expected);
});

test('a saved receipt is not compared with itself or with a later purchase', async () => {
  await addReceipt(runtime, [createItem('Med 500g', 9)], {time: '18:00'});
  const receiptId = await addReceipt(runtime, [createItem('Med 500g', 5)]);

  expect((await getLinePrice(5, receiptId)).mark).toEqual({kind: 'first'});
});

test('a returned item has no price', async () => {
  expect(await getLinePrice(-5)).toBeNull();
});

test('a receipt’s category is the one that it spent most on', async () => {
  const receiptId = await addReceipt(runtime, [
    createItem('Mlijeko 1L', 1),
    createItem('Hljeb', 1),
    createItem('Deterdžent 3l', 9),
  ]);

  expect(await queryReceiptCategoryId(runtime.database, receiptId)).toBe(
    'household',
  );
});

test('stores a receipt with more lines than a statement has parameters', async () => {
  await addReceipt(
    runtime,
    Array.from({length: 1100}, (_, index) => createItem(`Vijak ${index}`, 1)),
  );

  expect((await getProductList(runtime)).totals[0].productCount).toBe(1100);
});
