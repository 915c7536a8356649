import {editProduct} from '@actions/prices/editProduct';
import {addManualPrice, deleteManualPrice} from '@actions/prices/manualPrices';
import {
  mergeProducts,
  separateProduct,
  setMatchDismissed,
} from '@actions/prices/merges';
import {
  createTrackedProduct,
  trackProduct,
  untrackProduct,
} from '@actions/prices/tracking';
import {deleteReceipt} from '@actions/receipts/editReceipt';
import {queryLinePrices} from '@db/queries/prices/linePrices';
import {
  queryMergeChoices,
  queryTrackingChoices,
} from '@db/queries/prices/productSearch';
import {
  queryDueProducts,
  queryLikelyMatch,
} from '@db/queries/prices/productSuggestions';
import {queryShopComparison} from '@db/queries/prices/shopComparison';
import {queryShopProducts} from '@db/queries/prices/shopProducts';
import {queryTrackedInflation} from '@db/queries/prices/trackedProducts';
import {
  queryReceiptCategoryId,
  queryReceiptItems,
} from '@db/queries/receiptItems';
import {
  addReceipt,
  createItem,
  getDetail,
  getPersonalInflation,
  getProductList,
  TODAY,
} from '../prices/priceFixtures';
import {openLegacyDatabase} from '../support/legacySqlite';
import {createTestRuntime} from '../support/testRuntime';

const COFFEE = createItem('Kafa mljevena 200g', 3);
const OTHER_SPELLING = createItem('KAFA MLJEV. 200G', 4);
const MILK = createItem('Mlijeko 1l', 1);

const roundNumbers = value =>
  JSON.parse(
    JSON.stringify(value, (_, field) =>
      typeof field === 'number' ? Number(field.toFixed(4)) : field,
    ),
  );

const readScreens = async (runtime, receiptId) => {
  const {database} = runtime;
  const detail = await getDetail(runtime, COFFEE.name);
  return Promise.all([
    detail,
    getProductList(runtime),
    getProductList(runtime, {searchText: 'kafa 200', sort: 'recent'}),
    getPersonalInflation(runtime),
    queryDueProducts(database, TODAY, 3),
    queryLikelyMatch(database),
    queryLinePrices(database, [COFFEE, MILK], 'EUR', TODAY),
    queryMergeChoices(database, detail.product, ''),
    queryReceiptCategoryId(database, receiptId),
    queryReceiptItems(database, receiptId),
    queryShopComparison(database, TODAY),
    queryShopProducts(database, detail.shopPrices[0].shopId, TODAY),
    queryTrackedInflation(database),
    queryTrackingChoices(database, ''),
  ]);
};

const runEveryStatement = async overrides => {
  let idCount = 0;
  const runtime = await createTestRuntime({
    createId: () => `id-${idCount++}`,
    ...overrides,
  });
  const receiptId = await addReceipt(runtime, [COFFEE, MILK], {
    date: '2027-01-01',
  });
  await addReceipt(runtime, [OTHER_SPELLING, MILK], {
    shop: 'Bor',
    date: '2027-02-01',
  });
  await addReceipt(runtime, [COFFEE, OTHER_SPELLING, MILK], {
    date: '2027-03-01',
  });
  await addReceipt(runtime, [createItem(MILK.name, 1.1)], {
    date: '2027-03-01',
    time: '08:00',
  });
  const results = [await readScreens(runtime, receiptId)];

  const {source, target, matchId} = await queryLikelyMatch(runtime.database);
  const [sourceId, targetId] = [source.product.id, target.product.id];
  await addManualPrice(runtime, sourceId, {
    pricePerUnit: 21,
    date: TODAY,
    shopName: 'Bor',
  });
  await mergeProducts(runtime, sourceId, targetId);
  await trackProduct(runtime, targetId);
  await createTrackedProduct(runtime, {
    name: 'Dizel',
    unit: 'l',
    currency: 'EUR',
  });
  await editProduct(runtime, targetId, {
    name: 'Coffee',
    categoryId: null,
    measure: {unit: 'kg', packSize: 0.25},
  });
  results.push(await readScreens(runtime, receiptId));

  await separateProduct(runtime, sourceId);
  await setMatchDismissed(runtime, matchId, true);
  await untrackProduct(runtime, targetId);
  await deleteManualPrice(runtime, 1);
  await deleteReceipt(runtime, receiptId);
  results.push(await readScreens(runtime, receiptId));
  return roundNumbers(results);
};

test('the oldest SQLite gives the same prices as the current one', async () => {
  const expected = await runEveryStatement({});

  expect(await runEveryStatement({openDatabase: openLegacyDatabase})).toEqual(
    expected,
  );
});
